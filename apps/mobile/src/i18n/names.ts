import { i18n } from '.';

function nameOf(kind: 'countries' | 'languages', code: string): string {
  const name: unknown = i18n.getResource(i18n.language, 'names', `${kind}.${code}`);
  return typeof name === 'string' ? name : code;
}

export const countryName = (code: string): string => nameOf('countries', code);
export const languageName = (code: string): string => nameOf('languages', code);

export interface Named {
  code: string;
  name: string;
}

/** In alphabetical order, after the likeliest one. */
export function byName(
  codes: readonly string[],
  name: (code: string) => string,
  likeliest?: string | null,
): Named[] {
  const { compare } = new Intl.Collator(i18n.language);
  return codes
    .map((code) => ({ code, name: name(code) }))
    .sort(
      (a, b) =>
        Number(b.code === likeliest) - Number(a.code === likeliest) || compare(a.name, b.name),
    );
}
