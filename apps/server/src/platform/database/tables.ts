import type { PoetLink } from '@caesura/contract';
import type { AppLanguage, Mood, PaidPlan, PoemStatus, Season } from '@caesura/domain';
import type { ColumnType, Generated } from 'kysely';

/** Read as its value, written as JSON text. */
type Json<Value> = ColumnType<Value, string | undefined, string>;

export interface Tables {
  users: {
    id: Generated<string>;
    auth_subject: Generated<string>;
    email: string;
    email_proven_at: Date | null;
    password_hash: string | null;
    time_zone: string;
    held_day: string | null;
    held_until: Date | null;
    display_language: Generated<AppLanguage>;
    /** Also when the terms were accepted. */
    created_at: Date;
  };
  sessions: { id: Generated<string>; user_id: string; expires_at: Date };
  refresh_tokens: { hash: string; session_id: string; used_at: Date | null };
  one_time_codes: { email: string; hash: string; attempts: number; expires_at: Date };
  subscriptions: {
    id: Generated<string>;
    user_id: string;
    plan: PaidPlan;
    source: 'grant';
    paid_through: Date;
  };
  pictures: { id: string; title: string; credit: string; themes: (Mood | Season)[] };
  poets: {
    id: Generated<string>;
    /** Null for a classic poet. */
    user_id: string | null;
    name: string;
    country: string;
    bio: Generated<string>;
    links: Json<PoetLink[]>;
    birth_year: number | null;
    death_year: number | null;
  };
  poems: {
    id: string;
    /** Null for a classic. */
    author_id: string | null;
    /** Null until the poem is first published. */
    poet_id: string | null;
    title: string;
    body: string;
    language: string | null;
    moods: Mood[];
    season: Season | null;
    country_code: string | null;
    picture_id: string | null;
    status: PoemStatus;
    revision: Generated<number>;
    /** Lists run from the highest down: see features/poems/position.ts. */
    position: string | null;
    published_at: Date | null;
    updated_at: Date;
    source_title: string | null;
    source_url: string | null;
    source_revision: number | null;
    import_hash: string | null;
    heading_words: Generated<string>;
    body_words: Generated<string>;
    tts_status: 'pending' | 'ready' | 'failed' | null;
    tts_key: string | null;
    tts_lines: Json<{ start: number; end: number }[]>;
  };
  poem_tallies: {
    country_code: string;
    language: string;
    is_classic: boolean;
    is_seasonal: boolean;
    poems: number;
  };
  read_events: {
    user_id: string;
    local_day: string;
    kind: 'read' | 'listen';
    poem_id: string | null;
    /** Which of the day's limited reads this spent, from 1. Null if it spent none. */
    slot: number | null;
    at: Date;
  };
}
