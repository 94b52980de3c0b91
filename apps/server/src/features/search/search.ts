import { minute } from '../../platform/clock';
import type { Handler } from '../../platform/http/handler';
import type { Needs } from '../../platform/services';
import { pageSize, readCursor, toPage } from '../../platform/http/paging';
import type { RateLimit } from '../../platform/throttle';
import { presentCard } from '../poems/cards';
import type { ListedRow } from '../poems/lists';
import { spanOf } from '../poems/position';
import { findMatches } from './find-matches';
import { matchesFor } from './matches';

const searchesByAddress: RateLimit = {
  name: 'searches',
  times: 600,
  per: minute,
  perProcess: true,
};

/** Fills a page from the best kind of match down. The results are cards, with no excerpt. */
export function search({ db, throttle }: Needs<'db' | 'throttle'>): Handler<'listPoems'> {
  return async ({ query, origin, ip }) => {
    await throttle.spend(searchesByAddress, ip);
    const [firstRank = 0, below] = query.cursor
      ? readCursor(query.cursor, /^([0-2]):(-?\d{1,15})$/).map(Number)
      : [];
    const rows: (ListedRow & { rank: number })[] = [];
    for (const [rank, match] of matchesFor(query.q ?? '').entries()) {
      if (rank < firstRank || rows.length > pageSize) continue;
      const span = spanOf(query.kind, rank === firstRank ? below : undefined);
      const found = await findMatches(db, match, { ...query, ...span });
      rows.push(...found.map((row) => ({ ...row, rank })));
    }
    return toPage(
      rows,
      (row) => presentCard(row, origin),
      (row) => `${row.rank}:${row.position}`,
    );
  };
}
