import { sql, type RawBuilder } from 'kysely';
import { wordsOf } from './words';

export interface Match {
  condition: RawBuilder<boolean>;
  /** Whether a good share of all poems could meet it. */
  mayBeCommon: boolean;
}

const heading = sql`poems.heading_words`;
const everything = sql`(poems.heading_words || poems.body_words)`;

/** `@@` as a function, which is checked row by row and never sent to an index. */
function fits(words: RawBuilder<unknown>, query: string): RawBuilder<boolean> {
  return sql`ts_match_vq(${words}, ${query}::tsquery)`;
}

/** A prefix is slow to look up, so the index is spared it where whole words narrow things enough. */
function holdsAll(words: RawBuilder<unknown>, terms: string[]): RawBuilder<boolean> {
  const lookUp = (some: string[]): RawBuilder<boolean> =>
    sql`${words} @@ ${some.join(' & ')}::tsquery`;
  return terms.length > 3
    ? sql`${lookUp(terms.slice(0, -1))} and ${fits(words, terms.join(' & '))}`
    : lookUp(terms);
}

/**
 * Conditions on `poems` from the best kind of match to the loosest, each leaving out the ones
 * before it: title and poet, then the words in a row, then the words anywhere.
 */
export function matchesFor(search: string): Match[] {
  const words = wordsOf(search);
  // The last word may still be being typed. A single letter would begin too many.
  const terms = words.map((word, index) =>
    index === words.length - 1 && word.length > 1 ? `'${word}':*` : `'${word}'`,
  );
  if (terms.length === 0) return [];

  const inHeading = holdsAll(heading, terms);
  const anywhere = holdsAll(everything, terms);
  const inARow = fits(everything, terms.join(' <-> '));
  const inBody = sql<boolean>`${anywhere} and not ${fits(heading, terms.join(' & '))}`;
  const conditions: RawBuilder<boolean>[] =
    terms.length === 1
      ? [inHeading, inBody]
      : [inHeading, sql`${inBody} and ${inARow}`, sql`${inBody} and not ${inARow}`];
  return conditions.map((condition) => ({ condition, mayBeCommon: terms.length <= 3 }));
}
