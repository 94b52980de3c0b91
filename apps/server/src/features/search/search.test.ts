import fc from 'fast-check';
import { expect, test } from 'vitest';
import { classics, poemOf } from '../../testing';
import { serve } from '../../testing/serve';

const many = (count, make) => Array.from({ length: count }, (_, n) => make(n));
const server = await serve({
  classics: [
    ...classics,
    poemOf('Greek', 'ο δρόμος της θάλασσας', { language: 'el' }),
    poemOf('Arabic', 'جاءَ اللَّيْلُ إلى البيت', { language: 'ar' }),
    poemOf('Hebrew', 'שָׁלוֹם לַיָּם', { language: 'he' }),
    poemOf('Hindi', 'नदी किनारे दीया', { language: 'hi' }),
    poemOf('Thai', 'ฝนตกที่บ้าน', { language: 'th' }),
    poemOf('Korean', '바다에서 온 편지', { language: 'ko' }),
    poemOf('Turkish', 'IŞIK İçinde', { language: 'tr' }),
    poemOf('Danish', 'søen og træet', { language: 'da' }),
    ...many(15, (n) => poemOf(`Green gate ${n}`, 'shut')),
    ...many(15, (n) => poemOf(`In a row ${n}`, 'by the green\ngate we stood')),
    ...many(15, (n) => poemOf(`Apart ${n}`, 'a gate, once green')),
  ],
});
const search = async (q, more) => (await server.guest.listPoems({ query: { q, ...more } })).body;
const titles = async (q, more) => (await search(q, more)).items.map(({ title }) => title);

test.each([
  ['FERRY lamp', 'The Ferry Lamp'],
  ['test poet', 'Orchard Ladder'],
  ['anonyme fenetre', 'Fenêtre d’été'],
  ['coin by coin and spends', 'The Ferry Lamp'],
  ['kettle tic', 'Small Hours'],
  ['o’er the field', 'First Frost'],
  ['oer the field', 'First Frost'],
  ['STRASSE weiss', 'Die Straße im Schnee'],
  ['uber nacht', 'Die Straße im Schnee'],
  ['le coeur a laisse', 'Fenêtre d’été'],
  ["l'ete", 'Fenêtre d’été'],
  ['mala lodka', 'Łódka'],
  ['ЕЛКА', 'Ёлка у окна'],
  ['снег идет', 'Ёлка у окна'],
  ['月亮', '渡口'],
  ['船', '渡口'],
  ['らんぷ', '窓の雪'],
  ['ﾗﾝﾌﾟ', '窓の雪'],
  ['ΔΡΟΜΟΣ', 'Greek'],
  ['الليل الى', 'Arabic'],
  ['שלום', 'Hebrew'],
  ['किनारे', 'Hindi'],
  ['บ้าน', 'Thai'],
  ['바다', 'Korean'],
  ['ışık icinde', 'Turkish'],
  ['soen og traeet', 'Danish'],
])('%s finds %s', async (q, title) => {
  expect(await titles(q)).toEqual([title]);
});

test('titles come first, then the words in a row, then apart, across pages', async () => {
  const found = [];
  let cursor;
  do {
    const page = await search('green gate', { cursor });
    found.push(...page.items.map(({ title }) => title));
    cursor = page.nextCursor;
  } while (cursor);
  expect(new Set(found).size).toBe(45);
  expect(found.map((title) => title.split(' ')[0])).toEqual(
    ['Green', 'In', 'Apart'].flatMap((word) => Array(15).fill(word)),
  );
});

test('filters narrow a search, and signs alone find nothing', async () => {
  expect(await titles('anonymous', { language: 'da' })).toEqual(['Danish']);
  expect(await titles("%_' & !:* \\")).toEqual([]);
});

test('search follows edits and a new pen name, and never finds a draft', async () => {
  const poet = await server.register();
  await poet.createPoem({ body: { title: 'Sealed', body: 'bladderwrack' } });
  const { id } = await poet.publish({ title: 'Strand', body: 'samphire' });
  await poet.updatePoem({ params: { id }, body: { body: 'bladderwrack' } });
  await poet.savePoet({ body: { penName: 'Night Porter', country: 'IE' } });
  expect(await titles('samphire')).toEqual([]);
  expect(await titles('house poet')).toEqual([]);
  expect(await titles('bladderwrack')).toEqual(['Strand']);
  expect(await titles('night porter')).toEqual(['Strand']);
});

test('any text can be searched for', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme', maxLength: 30 }), async (q) => {
      expect((await server.guest.listPoems({ query: { q } })).status).toBe(200);
    }),
    { seed: 5 },
  );
});
