import type { PoemCard } from '@caesura/contract';
import type { Mood } from '@caesura/domain';
import { thumbnailUrl } from '../pictures/addresses';

/** A published poem, whose poet and language are never null. */
export interface CardRow {
  id: string;
  title: string;
  language: string;
  moods: Mood[];
  author_id: string | null;
  poet_id: string;
  poet_name: string;
  picture_id: string | null;
}

export const cardColumns = [
  'poems.id',
  'poems.title',
  'poems.language',
  'poems.moods',
  'poems.author_id',
  'poems.poet_id',
  'poets.name as poet_name',
  'poems.picture_id',
] as const;

export function kindOf(poem: Pick<CardRow, 'author_id'>): PoemCard['kind'] {
  return poem.author_id === null ? 'classic' : 'contemporary';
}

export function presentCard(row: CardRow, origin: string): PoemCard {
  return {
    id: row.id,
    title: row.title,
    language: row.language,
    moods: row.moods,
    kind: kindOf(row),
    poet: { id: row.poet_id, name: row.poet_name },
    thumbnailUrl: thumbnailUrl(origin, row.picture_id),
  };
}
