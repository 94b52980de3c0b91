import { fittedSize, hang, indentsAt } from './metrics';

describe('indents', () => {
  test('are a quarter of an em for each space where there is room', () => {
    expect(indentsAt([0, 2, 12], 20, 600)).toEqual([0, 10, 60]);
  });

  test('keep their order and leave room for a word where there is not', () => {
    const indents = indentsAt([0, 2, 12, 40, 80], 36, 272);
    indents.slice(1).forEach((indent, line) => expect(indent).toBeGreaterThan(indents[line]));
    expect(272 - indents[4] - hang * 36).toBeGreaterThanOrEqual(5 * 36);
  });

  test('stay as written when shallow, beside one that is very deep', () => {
    expect(indentsAt([2, 200], 18, 342)[0]).toBe(9);
  });
});

describe('fit', () => {
  const fit = (widths: number[], spaces = widths.map(() => 0)) =>
    fittedSize({ widths, spaces }, 20, 301);

  test('leaves the size alone when nothing wraps', () => expect(fit([10, 15])).toBe(20));
  test('shrinks no more than it must', () => expect(fit([10, 15.5])).toBe(19.2));
  test('does not shrink for a line that would wrap anyway', () => expect(fit([10, 17])).toBe(20));
  test('saves the lines that it can', () => expect(fit([15.5, 30])).toBe(19.2));
  test('goes down to nine tenths', () => expect(fit([16.6])).toBe(18));
  test('counts the indent', () => expect(fit([14.5], [4])).toBe(19.2));
});
