import type { Poet } from '@caesura/contract';
import type { Selectable } from 'kysely';
import type { Queries } from '../../platform/database/database';
import type { Tables } from '../../platform/database/tables';

export function presentPoet(poet: Selectable<Tables['poets']>): Poet {
  return {
    id: poet.id,
    kind: poet.user_id === null ? 'classic' : 'contemporary',
    penName: poet.name,
    country: poet.country,
    bio: poet.bio,
    links: poet.links,
    birthYear: poet.birth_year,
    deathYear: poet.death_year,
  };
}

export async function findPoet(
  db: Queries,
  by: 'id' | 'user_id',
  value: string,
): Promise<Poet | null> {
  const poet = await db.selectFrom('poets').selectAll().where(by, '=', value).executeTakeFirst();
  return poet ? presentPoet(poet) : null;
}
