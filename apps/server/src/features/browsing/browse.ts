import type { Database } from '../../platform/database/database';
import { prepare, type Placeholders, type PreparedQuery } from '../../platform/database/prepared';
import type { Handler } from '../../platform/http/handler';
import { readCursor, toPage } from '../../platform/http/paging';
import { presentCard } from '../poems/cards';
import {
  cardsOf,
  listedPoems,
  shapeOf,
  type Bounds,
  type Filters,
  type ListedRow,
} from '../poems/lists';
import { spanOf } from '../poems/position';

export function browse(db: Database): Handler<'listPoems'> {
  const statements = new Map<string, PreparedQuery<Bounds, ListedRow>>();

  function statementFor(filters: Filters): PreparedQuery<Bounds, ListedRow> {
    const shape = shapeOf(filters);
    const statement =
      statements.get(shape) ??
      prepare(db, (bounds: Placeholders<Bounds>) => cardsOf(db, listedPoems(db, filters, bounds)));
    statements.set(shape, statement);
    return statement;
  }

  return async ({ query, origin }) => {
    const [below] = query.cursor ? readCursor(query.cursor, /^(-?\d{1,15})$/).map(Number) : [];
    const rows = await statementFor(query)({ ...query, ...spanOf(query.kind, below) });
    return toPage(
      rows,
      (row) => presentCard(row, origin),
      (row) => row.position,
    );
  };
}
