import {
  appLanguages,
  countryCodes,
  maxMoodsPerPoem,
  moods as allMoods,
  normalizeLineEnds,
  poemLanguages,
  textProblem,
  textRules,
  type TextProblem,
  type TextRule,
} from '@caesura/domain';
import { canonicalTimeZone } from '@caesura/domain/local-day';
import Joi, { type CustomHelpers, type ErrorReport, type Schema, type StringSchema } from 'joi';

// No message repeats the value: it may be a password or a line of a poem.
const textMessages: Record<`text.${TextProblem}`, string> = {
  'text.too_short': '{#label} must have at least {#min} characters',
  'text.too_long': '{#label} must have at most {#max} characters',
  'text.bad_character': '{#label} holds a NUL or half a surrogate pair, which cannot be stored',
  'text.line_break': '{#label} must be a single line',
  'text.bad_format': '{#label} is not in a valid format',
};

interface RuledString extends StringSchema {
  follows(rule: TextRule): StringSchema;
}

// joi's own min and max count UTF-16 units and let NUL through.
const ruled = Joi.extend({
  type: 'string',
  base: Joi.string(),
  messages: textMessages,
  rules: {
    follows: {
      method(this: Joi.SchemaInternals, rule: TextRule) {
        return this.$_addRule({ name: 'follows', args: { rule } });
      },
      validate(value: string, helpers: CustomHelpers, { rule }: { rule: TextRule }) {
        const problem = textProblem(value, rule);
        return problem ? helpers.error(`text.${problem}`, { ...rule }) : value;
      },
      jsonSchema({ args: { rule } }: { args: { rule: TextRule } }, schema: object) {
        return { ...schema, minLength: rule.min, maxLength: rule.max };
      },
    },
  },
} as Joi.Extension) as { string(): RuledString };

export function text(rule: TextRule): StringSchema {
  const start = rule.multiline ? ruled.string().custom(normalizeLineEnds) : ruled.string();
  const schema = start.follows(rule);
  return rule.min === 0 ? schema.allow('') : schema;
}

export function nullable(schema: Schema): Schema {
  return Joi.alternatives(schema, Joi.valid(null));
}

function matching(pattern: RegExp, kind: string): StringSchema {
  return Joi.string().pattern(pattern).message(`{#label} must be ${kind}`);
}

/** A string that `read` turns into its standard form, or refuses with null. */
function readAs(kind: string, read: (value: string) => string | null): StringSchema {
  return Joi.string()
    .custom(
      (value: string, helpers): string | ErrorReport =>
        read(value) ?? helpers.message({ custom: `{#label} must be ${kind}` }),
    )
    .description(kind);
}

const languageNames = new Intl.DisplayNames('en', { type: 'language', fallback: 'none' });
const isLanguage = (code: string): boolean =>
  poemLanguages.includes(code) || (/^[a-z]{3}$/.test(code) && languageNames.of(code) !== undefined);

export const id = matching(/^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'a UUID').lowercase();
export const byId = Joi.object({ id: id.required() });
export const count = Joi.number().integer().min(0);
export const revision = Joi.number()
  .integer()
  .min(1)
  .max(2 ** 31 - 1);
export const instant = Joi.string().isoDate();
export const cursor = Joi.string()
  .max(200)
  .empty('')
  .description('`nextCursor` of the page before');

export const email = text(textRules.email).trim().lowercase().normalize();
export const password = text(textRules.password);
export const code = text(textRules.code).replace(/\s/g, '');
export const timeZone = readAs('an IANA time zone, such as Europe/Berlin', canonicalTimeZone);
export const displayLanguage = Joi.string().valid(...appLanguages);

export const title = text(textRules.title).trim();
export const body = text(textRules.body);
export const mood = Joi.string().valid(...allMoods);
export const moods = Joi.array().items(mood).max(maxMoodsPerPoem).unique();
export const language = readAs('an ISO 639 language code, such as en', (value) =>
  isLanguage(value) ? value : null,
).lowercase();
export const country = readAs('an ISO 3166 country code, such as DE', (value) =>
  countryCodes.includes(value) ? value : null,
).uppercase();
export const webAddress = readAs('an http or https address', (value) => {
  const url = URL.parse(value);
  return url && /^https?:$/.test(url.protocol) ? url.href : null;
}).max(2000);
