import { sql, type RawBuilder } from 'kysely';

/** The poems that anyone may see. The list indexes are built on this very condition. */
export const isListed = sql<boolean>`poems.status = 'published'`;

export function isVisibleTo(viewerId: RawBuilder<string | null> | string): RawBuilder<boolean> {
  return sql`(${isListed} or poems.author_id = ${viewerId})`;
}
