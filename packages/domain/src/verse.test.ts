import fc from 'fast-check';
import { expect, test } from 'vitest';
import { directionOf } from './languages';
import { normalizeLineEnds, parseVerse } from './verse';

const texts = (body) => parseVerse(body).map(({ lines }) => lines.map(({ text }) => text));
const indents = (body) =>
  parseVerse(body).flatMap(({ lines }) => lines.map(({ indent }) => indent));

test('a single break ends a line and a blank line ends a stanza', () => {
  expect(texts('salt\nwind\n\nhome')).toEqual([['salt', 'wind'], ['home']]);
});

test('two blank lines make a larger gap than one', () => {
  expect(parseVerse('one\n\n\ntwo\n\nthree').map(({ gap }) => gap)).toEqual([0, 2, 1]);
});

test('a line of spaces between Windows line ends is a stanza break', () => {
  expect(texts('ash\r\n \r\nember')).toEqual([['ash'], ['ember']]);
});

test("indents are measured, the first line's too, and inner spaces stay", () => {
  expect(indents('  a\n\tb\n \tc\n\u00a0\u00a0d\n\u3000e')).toEqual([2, 4, 4, 2, 4]);
  expect(texts('far     apart ')).toEqual([['far     apart']]);
});

test('blank lines around a poem make no stanzas', () => {
  expect(parseVerse('\n\nonly\n\n')).toEqual([
    { gap: 0, lines: [{ index: 0, text: 'only', indent: 0 }] },
  ]);
  expect(parseVerse(' \n')).toEqual([]);
});

test.each(['fa', 'ar', 'he', 'ur', 'ps', 'sd'])('%s runs from the right', (language) => {
  expect(directionOf(language)).toBe('rtl');
  expect(indents('شب آمد!\n  ماه')).toEqual([0, 2]);
});

test('any layout is read back exactly, whatever the line ends', () => {
  const line = fc.record({
    indent: fc.nat(12),
    text: fc.stringMatching(/^[a-zé雪-]([a-z ,]{0,9}[a-z!])?$/),
  });
  const stanza = fc.record({
    gap: fc.integer({ min: 1, max: 4 }),
    lines: fc.array(line, { minLength: 1 }),
  });
  fc.assert(
    fc.property(fc.array(stanza), fc.constantFrom('\n', '\r\n', '\r', '\u2028'), (stanzas, end) => {
      const rows = stanzas.flatMap(({ gap, lines }) => [
        ...Array(gap).fill(''),
        ...lines.map(({ indent, text }) => ' '.repeat(indent) + text),
      ]);
      expect(normalizeLineEnds(rows.join(end))).toBe(rows.join('\n'));
      expect(parseVerse(rows.join(end))).toMatchObject(
        stanzas.map(({ gap, lines }, place) => ({ gap: place === 0 ? 0 : gap, lines })),
      );
    }),
    { seed: 1 },
  );
});
