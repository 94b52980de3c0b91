import { sql } from 'kysely';
import type { InTransaction } from '../../platform/database/database';
import { digest } from '../../platform/keys';
import type { Needs } from '../../platform/services';
import { illustrate } from '../pictures/illustrate';
import { classicPosition } from '../poems/position';
import { headingWords, indexedWords } from '../search/words';
import { readBundle, type Classic } from './bundle';

const hashOf = (classic: Classic): string => digest(JSON.stringify(classic));

async function storePoet(trx: InTransaction, { poetId, poet }: Classic): Promise<void> {
  const facts = {
    name: poet.name,
    country: poet.country,
    birth_year: poet.birthYear,
    death_year: poet.deathYear,
  };
  await trx
    .insertInto('poets')
    .values({ id: poetId, ...facts })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(facts))
    .execute();
}

async function storePoem(trx: InTransaction, classic: Classic, now: Date): Promise<void> {
  const poem = {
    poet_id: classic.poetId,
    title: classic.title,
    body: classic.text,
    language: classic.language,
    moods: classic.moods,
    season: classic.season,
    country_code: classic.poet.country,
    source_title: classic.sourceTitle,
    source_url: classic.sourceUrl,
    source_revision: classic.revid,
    import_hash: hashOf(classic),
    heading_words: headingWords(classic.title, classic.poet.name),
    body_words: indexedWords(classic.text),
    updated_at: now,
  };
  await trx
    .insertInto('poems')
    .values({
      ...poem,
      id: classic.id,
      status: 'published',
      position: classicPosition(classic.id),
      published_at: now,
    })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet({
        ...poem,
        revision: sql`poems.revision + 1`,
        tts_status: sql`case when poems.body = excluded.body then poems.tts_status end`,
      }),
    )
    .execute();
}

/** Loads the bundle whole or not at all, and writes only what has changed. Nothing is removed. */
export async function importClassics(
  { db, clock }: Needs<'db' | 'clock'>,
  path: string,
): Promise<{ total: number; changed: number }> {
  const classics = await readBundle(path);
  return db.transaction().execute(async (trx) => {
    // Processes that start together take turns.
    await sql`select pg_advisory_xact_lock(hashtext('import classics'))`.execute(trx);
    const stored = await trx
      .selectFrom('poems')
      .select('import_hash')
      .where('id', '=', sql<string>`any(${classics.map(({ id }) => id)}::uuid[])`)
      .execute();
    const unchanged = new Set(stored.map((poem) => poem.import_hash));
    const changed = classics.filter((classic) => !unchanged.has(hashOf(classic)));
    const poets = new Map(changed.map((classic) => [classic.poetId, classic]));
    for (const classic of poets.values()) await storePoet(trx, classic);
    for (const classic of changed) await storePoem(trx, classic, clock());
    if (changed.length > 0) await illustrate(trx);
    return { total: classics.length, changed: changed.length };
  });
}
