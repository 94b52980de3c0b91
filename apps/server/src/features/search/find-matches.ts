import { sql } from 'kysely';
import type { Queries } from '../../platform/database/database';
import { pageSize } from '../../platform/http/paging';
import { cardsOf, listedPoems, type Filters, type ListedRow } from '../poems/lists';
import type { Span } from '../poems/position';
import type { Match } from './matches';

const newestTried = 200;

/**
 * A page of one kind of match. A common word fills it from the newest few hundred poems, and a
 * rare one is quick in the word index. The planner cannot tell the two apart, and walks the whole
 * catalogue when it guesses wrong, so they are tried in turn.
 */
export async function findMatches(
  db: Queries,
  match: Match,
  list: Filters & Span,
): Promise<ListedRow[]> {
  const listed = listedPoems(db, list, list);
  if (match.mayBeCommon) {
    const newest = listed.orderBy('position', 'desc').limit(newestTried).as('poems');
    const found = await cardsOf(
      db,
      db.selectFrom(newest).selectAll().where(match.condition),
    ).execute();
    if (found.length > pageSize) return found;
  }
  // Adding 0 keeps the planner from walking the index on position.
  return cardsOf(db, listed.where(match.condition), sql`position + 0`).execute();
}
