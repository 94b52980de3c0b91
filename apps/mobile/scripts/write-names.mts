// Hermes has no Intl.DisplayNames, so the names of countries and languages ship as data.
import { writeFileSync } from 'node:fs';
import { countryCodes, poemLanguages } from '@caesura/domain';

const locales = ['en'];

function namesOf(
  codes: readonly string[],
  locale: string,
  type: Intl.DisplayNamesType,
): Record<string, string> {
  const names = new Intl.DisplayNames(locale, { type });
  return Object.fromEntries(codes.map((code) => [code, names.of(code) ?? code]));
}

for (const locale of locales) {
  const names = {
    countries: namesOf(countryCodes, locale, 'region'),
    languages: namesOf(poemLanguages, locale, 'language'),
  };
  const file = new URL(`../src/i18n/${locale}/names.json`, import.meta.url);
  writeFileSync(file, `${JSON.stringify(names, null, 2)}\n`);
}
