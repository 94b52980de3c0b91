import fc from 'fast-check';
import { expect, test } from 'vitest';
import { lengthOf, textProblem, textRules } from './text-rules';

test('length counts code points', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(lengthOf(text)).toBe([...text].length);
    }),
    { seed: 2 },
  );
});

test.each([
  ['🌙'.repeat(120), 'title', null],
  ['🌙'.repeat(121), 'title', 'too_long'],
  ['two\nlines', 'title', 'line_break'],
  ['🌙', 'penName', 'too_short'],
  ['a\0b', 'body', 'bad_character'],
  ['half \ud83c', 'body', 'bad_character'],
  ['\ta\u200cb\n\n', 'body', null],
  ["o'neill+verse@mail.example.test", 'email', null],
  ['zoë@bücher.test', 'email', null],
  ['one@example.test,two@example.test', 'email', 'bad_format'],
  ['no-domain@here', 'email', 'bad_format'],
])('%j as a %s: %s', (text, rule, problem) => {
  expect(textProblem(text, textRules[rule])).toBe(problem);
});
