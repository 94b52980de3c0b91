import type { InputOf } from '@caesura/contract';
import { sql, type RawBuilder, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Queries } from '../../platform/database/database';
import type { Tables } from '../../platform/database/tables';
import { rowsPerPage } from '../../platform/http/paging';
import { cardColumns, type CardRow } from './cards';
import type { Span } from './position';
import { isListed } from './visibility';

type StoredPoem = Selectable<Tables['poems']>;

export type Filters = Omit<InputOf<'listPoems'>['query'], 'q' | 'cursor'>;
export type Bounds = Span & Pick<Filters, 'countryCode' | 'language' | 'poetId'>;
export type ListedRow = CardRow & { position: string };

/** The poems of a list. `filters` decide the statement; `bounds` are its values or placeholders. */
export function listedPoems(
  db: Queries,
  filters: Filters,
  bounds: { [Name in keyof Bounds]: Bounds[Name] | RawBuilder<Bounds[Name]> },
): SelectQueryBuilder<Tables, 'poems', StoredPoem> {
  const conditions = [
    isListed,
    sql<boolean>`position > ${bounds.above} and position < ${bounds.below}`,
    // Written out, so that the planner can match the mood's own index.
    filters.mood && sql<boolean>`${sql.lit(filters.mood)} = any(moods)`,
    filters.collection && sql<boolean>`season is not null`,
    filters.countryCode && sql<boolean>`country_code = ${bounds.countryCode}`,
    filters.language && sql<boolean>`language = ${bounds.language}`,
    filters.poetId && sql<boolean>`poet_id = ${bounds.poetId}`,
  ].filter((condition) => typeof condition === 'object');
  return db
    .selectFrom('poems')
    .selectAll()
    .where((eb) => eb.and(conditions));
}

/** Filters with the same shape share one statement. */
export function shapeOf({ mood, collection, countryCode, language, poetId }: Filters): string {
  return [mood, collection, !countryCode, !language, !poetId].join();
}

/** The cards of a list's first page. Poets are joined last, to those few rows alone. */
export function cardsOf(
  db: Queries,
  list: SelectQueryBuilder<Tables, 'poems', StoredPoem>,
  order: RawBuilder<unknown> = sql`position`,
): SelectQueryBuilder<Tables, 'poems', ListedRow> {
  const page = list.orderBy(order, 'desc').limit(sql.lit(rowsPerPage));
  return db
    .selectFrom(page.as('poems'))
    .innerJoin('poets', 'poets.id', 'poems.poet_id')
    .select([...cardColumns, 'poems.position'])
    .orderBy('poems.position', 'desc')
    .$castTo<ListedRow>();
}
