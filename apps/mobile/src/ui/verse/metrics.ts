/** The size of verse at 100%, in points. */
export const verseSize = 18;

// All in em.
export const leading = 1.55;
export const hang = 1.5;
const spaceWidth = 0.25;
const roomForAWord = 5;

const largestGap = 4;
const largestShrinkPercent = 10;
/** Covers the rounding between a measured line and a set one. */
const slack = 1;

/** The space above a stanza, in em. */
export function gapAbove(blankLines: number): number {
  return blankLines === 0 ? 0 : 1 + (Math.min(blankLines, largestGap) - 1) * leading;
}

/**
 * Each line's indent in points. Where the deepest would crowd out the words, shallow indents stay
 * as they are and deep ones are pressed together, so that a staircase is still a staircase.
 */
export function indentsAt(spaces: readonly number[], size: number, width: number): number[] {
  const wanted = spaces.map((count) => count * spaceWidth * size);
  const deepest = wanted.reduce((a, b) => Math.max(a, b), 0);
  const cap = Math.max(0.1 * width, Math.min(0.4 * width, width - (hang + roomForAWord) * size));
  if (deepest <= cap) return wanted;
  const knee = cap / 2;
  return wanted.map((indent) =>
    indent <= knee ? indent : knee + (knee * (indent - knee)) / (deepest - knee),
  );
}

interface Measured {
  /** Each line's leading spaces. */
  spaces: readonly number[];
  /** Each line's width on one row, in em. */
  widths: readonly number[];
}

/** The largest size, at most a tenth smaller, at which the fewest lines wrap. */
export function fittedSize({ spaces, widths }: Measured, size: number, width: number): number {
  const wrapsAt = (trial: number): number =>
    indentsAt(spaces, trial, width).filter(
      (indent, line) => indent + (widths[line] ?? 0) * trial > width - slack,
    ).length;

  let best = { size, wraps: wrapsAt(size) };
  for (let percent = 1; percent <= largestShrinkPercent && best.wraps > 0; percent++) {
    const trial = (size * (100 - percent)) / 100;
    const wraps = wrapsAt(trial);
    if (wraps < best.wraps) best = { size: trial, wraps };
  }
  return best.size;
}
