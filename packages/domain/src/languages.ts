/** The languages of the app and of the seasonal collection. */
export const appLanguages = ['en', 'de', 'fr', 'es', 'it', 'pl', 'ru', 'sv', 'da'] as const;
export type AppLanguage = (typeof appLanguages)[number];

/** What the editor offers: ISO 639-1, then written languages that only have a three-letter code. */
export const poemLanguages: readonly string[] = `
  aa ab ae af ak am an ar as av ay az ba be bg bi bm bn bo br bs ca ce ch co cr cs cu cv cy da de
  dv dz ee el en eo es et eu fa ff fi fj fo fr fy ga gd gl gn gu gv ha he hi ho hr ht hu hy hz ia
  id ie ig ii ik io is it iu ja jv ka kg ki kj kk kl km kn ko kr ks ku kv kw ky la lb lg li ln lo
  lt lu lv mg mh mi mk ml mn mr ms mt my na nb nd ne ng nl nn no nr nv ny oc oj om or os pa pi pl
  ps pt qu rm rn ro ru rw sa sc sd se sg si sk sl sm sn so sq sr ss st su sv sw ta te tg th ti tk
  tl tn to tr ts tt ty ug uk ur uz ve vi vo wa wo xh yi yo za zh zu
  ast ceb ckb fur grc gsw haw kab lad nap nds sco scn syr yue
`
  .trim()
  .split(/\s+/);

const rightToLeftLanguages = new Set(
  'ar arc arz azb bal ckb dv fa he ks lrc mzn nqo pnb prs ps sd syr ug ur yi'.split(' '),
);

export type Direction = 'ltr' | 'rtl';

/** A poem's direction comes from its language, never from the app's. */
export function directionOf(language: string): Direction {
  return rightToLeftLanguages.has(language) ? 'rtl' : 'ltr';
}
