import { sql, type Kysely } from 'kysely';

const accounts = `
  create table users (
    id uuid primary key default gen_random_uuid(),
    auth_subject uuid not null default gen_random_uuid(),
    email text not null unique,
    email_proven_at timestamptz,
    password_hash text,
    time_zone text not null,
    held_day date,
    held_until timestamptz,
    display_language text not null default 'en',
    created_at timestamptz not null
  );
  create table sessions (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    expires_at timestamptz not null
  );
  create index on sessions (user_id);
  create table refresh_tokens (
    hash text primary key,
    session_id uuid not null references sessions on delete cascade,
    used_at timestamptz
  );
  create index on refresh_tokens (session_id);
  create table one_time_codes (
    email text primary key,
    hash text not null,
    attempts integer not null,
    expires_at timestamptz not null
  );
  create table subscriptions (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    plan text not null check (plan in ('reader', 'poet')),
    source text not null,
    paid_through timestamptz not null
  );
  create index on subscriptions (user_id);
  create unique index one_grant_per_plan on subscriptions (user_id, plan) where source = 'grant';
`;

const poems = `
  create table pictures (
    id text primary key,
    title text not null,
    credit text not null,
    themes text[] not null
  );
  create table poets (
    id uuid primary key default gen_random_uuid(),
    user_id uuid unique references users on delete cascade,
    name text not null,
    country text not null,
    bio text not null default '',
    links jsonb not null default '[]',
    birth_year integer,
    death_year integer
  );
  create sequence poem_positions;
  create table poems (
    id uuid primary key,
    author_id uuid references users on delete cascade,
    poet_id uuid references poets on delete cascade,
    position bigint check ((position < 0) = (author_id is null)),
    status text not null check (status in ('draft', 'published', 'unpublished')),
    title text not null,
    language text,
    moods text[] not null,
    season text,
    country_code text,
    picture_id text references pictures,
    revision integer not null default 1,
    published_at timestamptz,
    updated_at timestamptz not null,
    source_title text,
    source_url text,
    source_revision integer,
    import_hash text,
    tts_status text check (tts_status in ('pending', 'ready', 'failed')),
    tts_key text,
    tts_lines jsonb not null default '[]',
    body text not null,
    heading_words tsvector not null default '',
    body_words tsvector not null default '',
    constraint published_is_complete check (
      status <> 'published' or num_nulls(poet_id, position, language, country_code) = 0
    )
  );
  create index on poems (author_id, (status = 'published'), updated_at, id) where author_id is not null;
  create index on poems (poet_id, position);
  create index on poems (updated_at) where tts_status = 'pending';
  create unique index on poems (position) where status = 'published';
  create index on poems (country_code, position) where status = 'published';
  create index on poems (language, position) where status = 'published';
  create index on poems (position) where status = 'published' and season is not null;
  create index on poems using gin (heading_words) where status = 'published';
  create index on poems using gin ((heading_words || body_words)) where status = 'published';
`;

// An index on the array could not give a mood's poems in order.
const moodIndexes =
  'love friendship grief hope philosophy night nature joy longing faith home freedom'
    .split(' ')
    .map(
      (mood) =>
        `create index poems_${mood} on poems (position) where status = 'published' and '${mood}' = any(moods);`,
    )
    .join('\n');

const tallies = `
  create table poem_tallies (
    country_code text,
    language text,
    is_classic boolean,
    is_seasonal boolean,
    poems integer not null,
    primary key (country_code, language, is_classic, is_seasonal)
  );
  create function tally_poems() returns trigger language plpgsql as $$
  begin
    if old.status = 'published' or new.status = 'published' then
      -- One writer at a time: two poems swapping tallies would otherwise deadlock.
      perform pg_advisory_xact_lock(hashtext('poem_tallies'));
      insert into poem_tallies
      select country_code, language, author_id is null, season is not null, sum(change)
      from (values
        (old.status, old.country_code, old.language, old.author_id, old.season, -1),
        (new.status, new.country_code, new.language, new.author_id, new.season, 1)
      ) as sides (status, country_code, language, author_id, season, change)
      where status = 'published'
      group by 1, 2, 3, 4
      having sum(change) <> 0
      on conflict on constraint poem_tallies_pkey do update set poems = poem_tallies.poems + excluded.poems;
    end if;
    return null;
  end $$;
  create trigger tally_poems
    after insert or delete or update of status, country_code, language, season on poems
    for each row execute function tally_poems();
`;

const reads = `
  create table read_events (
    user_id uuid not null references users on delete cascade,
    local_day date not null,
    kind text not null check (kind in ('read', 'listen')),
    -- A read stays spent when its poem is deleted.
    poem_id uuid references poems on delete set null,
    slot smallint,
    at timestamptz not null,
    unique (poem_id, local_day, user_id, kind)
  );
  create unique index one_read_per_slot on read_events (user_id, local_day, slot);
`;

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql.raw([accounts, poems, moodIndexes, tallies, reads].join('\n')).execute(db);
}
