import type { PoetKind } from '@caesura/contract';
import { sql } from 'kysely';

// Lists run from the highest position down. Contemporary poems count up from 1 as they are first
// published. Classics lie below 0 in a fixed shuffle, which mixes poets and languages. So one
// number is the order, the cursor and the classic or contemporary filter.

const limit = Number.MAX_SAFE_INTEGER;

export const nextContemporaryPosition = sql<string>`nextval('poem_positions')`;

export function classicPosition(poemId: string): string {
  return String(-1 - Number.parseInt(poemId.slice(-12), 16));
}

/** The positions that lie strictly between the two. */
export interface Span {
  above: number;
  below: number;
}

export function spanOf(kind: PoetKind | undefined, below = limit): Span {
  return {
    above: kind === 'contemporary' ? 0 : -limit,
    below: kind === 'classic' ? Math.min(below, 0) : below,
  };
}
