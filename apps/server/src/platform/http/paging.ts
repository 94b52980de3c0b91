import { ApiError } from './api-error';

export const pageSize = 20;
/** One row past the page tells whether there is another. */
export const rowsPerPage = pageSize + 1;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function toPage<Row, Item>(
  rows: Row[],
  present: (row: Row) => Item,
  placeOf: (row: Row) => string,
): Page<Item> {
  const last = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return {
    items: rows.slice(0, pageSize).map(present),
    nextCursor: last ? Buffer.from(placeOf(last)).toString('base64url') : null,
  };
}

/** The groups of `shape` in the place that a cursor stands for. */
export function readCursor(cursor: string, shape: RegExp): string[] {
  const match = shape.exec(Buffer.from(cursor, 'base64url').toString());
  if (!match) throw new ApiError('invalid_cursor', 'cursor must be a nextCursor of this list.');
  return match.slice(1);
}
