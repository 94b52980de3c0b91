import { sql, type RawBuilder } from 'kysely';
import { wordsOf } from './words';

const heading = sql`poems.heading_words`;
const everything = sql`(poems.heading_words || poems.body_words)`;

/**
 * Conditions on `poems` from the best kind of match to the loosest, each leaving out the ones
 * before it: title and poet, then the words in a row, then the words anywhere.
 */
export function matchesFor(search: string): RawBuilder<boolean>[] {
  const words = wordsOf(search);
  // The last word may still be being typed. A single letter would begin too many.
  const terms = words.map((word, index) =>
    index === words.length - 1 && word.length > 1 ? `'${word}':*` : `'${word}'`,
  );
  if (terms.length === 0) return [];

  const all = terms.join(' & ');
  const inHeading = sql<boolean>`${heading} @@ ${all}::tsquery`;
  const inARow = sql<boolean>`${everything} @@ ${terms.join(' <-> ')}::tsquery`;
  const anywhere = sql<boolean>`${everything} @@ ${all}::tsquery`;
  const matches = [inHeading, sql<boolean>`${inARow} and not ${inHeading}`];
  return terms.length === 1
    ? matches
    : [...matches, sql`${anywhere} and not ${inARow} and not ${inHeading}`];
}
