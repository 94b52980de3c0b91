import { lengthOf, textProblem, type TextRule } from '@caesura/domain';
import { i18n } from '.';
import { strings } from './en/strings';

/** What is wrong with an input by the domain's rule, in words. */
export function describeTextProblem(
  text: string,
  rule: TextRule,
  formatHint?: string,
): string | undefined {
  const problem = textProblem(text, rule);
  if (!problem) return undefined;
  if (text === '') return i18n.t('input.required');
  if (formatHint && rule.pattern) return formatHint;
  return i18n.t(`input.${problem}`, { min: rule.min, max: rule.max, length: lengthOf(text) });
}

interface Failure extends Error {
  code?: string;
  details?: { retryAfter?: number };
}

function hasOwnWords(code: string): code is keyof typeof strings.failures {
  return code in strings.failures;
}

/** A failed request, in words. The server's own messages are for developers. */
export function describeFailure({ code = '', details }: Failure): string {
  if (code === 'rate_limited') {
    const seconds = details?.retryAfter ?? 60;
    return seconds < 60
      ? i18n.t('wait.seconds', { count: seconds })
      : i18n.t('wait.minutes', { count: Math.ceil(seconds / 60) });
  }
  return i18n.t(`failures.${hasOwnWords(code) ? code : 'other'}`);
}
