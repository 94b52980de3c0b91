import { sql } from 'kysely';
import type { Queries } from '../../platform/database/database';
import { isListed } from '../poems/visibility';

/**
 * Gives a library picture, by season or mood, to one published poem or to all that have none.
 * The choice is stored, so it stays when the library grows.
 */
export async function illustrate(db: Queries, poemId?: string): Promise<void> {
  let poems = db
    .updateTable('poems')
    .set({
      picture_id: sql`(
        select pictures.id from pictures
        order by coalesce(poems.season, poems.moods[1]) = any(themes) desc, md5(pictures.id || poems.id)
        limit 1
      )`,
    })
    .where('picture_id', 'is', null)
    .where(isListed)
    .where(sql<boolean>`exists (select from pictures)`);
  if (poemId) poems = poems.where('id', '=', poemId);
  await poems.execute();
}
