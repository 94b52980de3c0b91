export interface TextRule {
  min: number;
  max: number;
  multiline?: boolean;
  pattern?: RegExp;
}

/** Each input's rule, once, for the app's forms and the server's schemas. */
export const textRules = {
  email: {
    min: 3,
    max: 254,
    pattern: /^[^\s@<>()[\]\\,;:"]+@(?:[\p{L}\p{N}-]+\.)+[\p{L}\p{N}-]{2,}$/u,
  },
  password: { min: 8, max: 256 },
  code: { min: 6, max: 6, pattern: /^\d+$/ },
  penName: { min: 2, max: 60 },
  bio: { min: 0, max: 1000, multiline: true },
  linkLabel: { min: 1, max: 60 },
  title: { min: 0, max: 120 },
  body: { min: 0, max: 20_000, multiline: true },
  search: { min: 0, max: 200, multiline: true },
} as const satisfies Record<string, TextRule>;

export type TextProblem = 'too_short' | 'too_long' | 'bad_character' | 'line_break' | 'bad_format';

/** Lengths count code points, so that an emoji or a rare Han character is one. */
export function lengthOf(text: string): number {
  return text.length - (text.match(/[\u{10000}-\u{10FFFF}]/gu)?.length ?? 0);
}

/** NUL and half a surrogate pair cannot be stored as text. */
const unstorable = /[\0\uD800-\uDFFF]/u;

export function textProblem(text: string, rule: TextRule): TextProblem | null {
  const length = lengthOf(text);
  if (length > rule.max) return 'too_long';
  if (unstorable.test(text)) return 'bad_character';
  if (!rule.multiline && /[\n\r\u0085\u2028\u2029]/.test(text)) return 'line_break';
  if (length < rule.min) return 'too_short';
  return rule.pattern && !rule.pattern.test(text) ? 'bad_format' : null;
}
