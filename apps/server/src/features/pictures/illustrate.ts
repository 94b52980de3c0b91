import { sql } from 'kysely';
import type { Queries } from '../../platform/database/database';
import { isListed } from '../poems/visibility';

/**
 * Gives a library picture, by season or mood, to one published poem or to all that have none.
 * The pictures that suit take turns, so that neighbours in a list differ. The choice is stored,
 * so it stays when the library grows.
 */
export async function illustrate(db: Queries, poemId?: string): Promise<void> {
  await sql`
    with bare as (
      select id, position, coalesce(season, moods[1]) as theme from poems
      where picture_id is null and ${isListed} and ${poemId ? sql`id = ${poemId}` : sql`true`}
    ), turns as (
      select id, theme, abs(min(position) over same_theme) + row_number() over same_theme as turn
      from bare window same_theme as (partition by theme order by position)
    )
    update poems set picture_id = suited.ids[1 + turn % cardinality(suited.ids)]
    from turns, lateral (
      select coalesce(
        array_agg(id order by id) filter (where theme = any(themes)),
        array_agg(id order by id)
      ) as ids from pictures
    ) as suited
    where poems.id = turns.id and suited.ids is not null`.execute(db);
}
