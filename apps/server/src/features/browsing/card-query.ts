import type { InputOf } from '@caesura/contract';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Queries } from '../../platform/database/database';
import type { Tables } from '../../platform/database/tables';
import { rowsPerPage } from '../../platform/http/paging';
import { cardColumns, type CardRow } from '../poems/cards';
import type { Span } from '../poems/position';
import { isListed } from '../poems/visibility';

export type Filters = Omit<InputOf<'listPoems'>['query'], 'q' | 'cursor'>;
export type ListedRow = CardRow & { position: string };
export type Bounds = Span & Pick<Filters, 'countryCode' | 'language' | 'poetId'>;

/** A page of cards. `filters` decide the statement; `bounds` are its values or placeholders. */
export function cardQuery(
  db: Queries,
  filters: Filters,
  bounds: { [Name in keyof Bounds]: Bounds[Name] | RawBuilder<Bounds[Name]> },
): SelectQueryBuilder<Tables, 'poems' | 'poets', ListedRow> {
  const conditions = [
    isListed,
    sql<boolean>`poems.position > ${bounds.above} and poems.position < ${bounds.below}`,
    // Written out, so that the planner can match the mood's own index.
    filters.mood && sql<boolean>`${sql.lit(filters.mood)} = any(poems.moods)`,
    filters.collection && sql<boolean>`poems.season is not null`,
    filters.countryCode && sql<boolean>`poems.country_code = ${bounds.countryCode}`,
    filters.language && sql<boolean>`poems.language = ${bounds.language}`,
    filters.poetId && sql<boolean>`poems.poet_id = ${bounds.poetId}`,
  ].filter((condition) => typeof condition === 'object');
  return db
    .selectFrom('poems')
    .innerJoin('poets', 'poets.id', 'poems.poet_id')
    .select([...cardColumns, 'poems.position'])
    .where((eb) => eb.and(conditions))
    .orderBy('poems.position', 'desc')
    .limit(sql.lit(rowsPerPage))
    .$castTo<ListedRow>();
}

/** Filters with the same shape share one statement. */
export function shapeOf({ mood, collection, countryCode, language, poetId }: Filters): string {
  return [mood, collection, !countryCode, !language, !poetId].join();
}
