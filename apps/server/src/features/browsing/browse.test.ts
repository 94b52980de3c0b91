import { expect, test } from 'vitest';
import { classics, poemOf } from '../../testing';
import { serve } from '../../testing/serve';

const fillers = Array.from({ length: 45 }, (_, n) =>
  poemOf(`Rain ${n}`, 'rain on rain', { moods: ['grief'] }),
);
const server = await serve({ classics: [...classics, ...fillers] });
const list = async (query) => (await server.guest.listPoems({ query })).body;
const titles = async (query) => (await list(query)).items.map(({ title }) => title).sort();

test.each([
  [{ mood: 'hope' }, ['Die Straße im Schnee', 'Orchard Ladder']],
  [{ mood: 'home' }, ['Small Hours', '渡口']],
  [{ mood: 'hope', language: 'de' }, ['Die Straße im Schnee']],
  [{ countryCode: 'pl', mood: '', cursor: '' }, ['Łódka']],
  [{ collection: 'seasonal' }, ['Die Straße im Schnee', 'First Frost', 'Ёлка у окна', '窓の雪']],
  [{ mood: 'hope', kind: 'contemporary' }, []],
])('%j', async (query, expected) => {
  expect(await titles(query)).toEqual(expected);
});

test('pages hold twenty cards, and publishing meanwhile neither repeats nor skips one', async () => {
  const first = await list({ mood: 'grief' });
  const added = await (await server.register()).publish({ moods: ['grief'] });
  const second = await list({ mood: 'grief', cursor: first.nextCursor });
  const third = await list({ mood: 'grief', cursor: second.nextCursor });
  expect([first, second, third].map(({ items }) => items.length)).toEqual([20, 20, 5]);
  expect(third.nextCursor).toBeNull();
  expect(
    new Set([first, second, third].flatMap(({ items }) => items.map(({ id }) => id))).size,
  ).toBe(45);

  expect((await list({ mood: 'grief' })).items[0]).toMatchObject({
    id: added.id,
    kind: 'contemporary',
  });
  expect((await list({ mood: 'grief', kind: 'classic' })).items).toEqual(first.items);
  expect((await list({ mood: 'grief', kind: 'contemporary' })).items).toHaveLength(1);
});

test("a classic poet's page has the years and the poems", async () => {
  const [{ poet }] = (await list({ countryCode: 'US' })).items;
  expect((await server.guest.getPoet({ params: { id: poet.id } })).body).toMatchObject({
    kind: 'classic',
    penName: 'Test Poet',
    country: 'US',
    birthYear: 1800,
    deathYear: 1870,
  });
  expect(await titles({ poetId: poet.id })).toEqual(['Orchard Ladder']);
});

test('a card has a picture that suits its mood or season', async () => {
  const creditOf = async (title) =>
    (await server.guest.getPoem({ params: { id: await server.idOf(title) } })).body.picture.credit;
  expect([await creditOf('Moth Weather'), await creditOf('First Frost')]).toEqual([
    'Dusk, CC0',
    'Frost, CC0',
  ]);
  const thumbnail = await fetch((await list({})).items[0].thumbnailUrl);
  expect(thumbnail.headers.get('content-type')).toBe('image/webp');
  expect(thumbnail.headers.get('cache-control')).toContain('immutable');
});

test("Home's counts follow publishing, moving country and unpublishing", async () => {
  const catalogue = async () => (await server.guest.getCatalogue()).body;
  const nordic = async () =>
    (await catalogue()).countries.filter(({ code }) => ['IS', 'FO'].includes(code));
  expect(await catalogue()).toMatchObject({
    classics: 56,
    seasonal: { poems: 4, languages: ['de', 'en', 'ja', 'ru'] },
  });

  const poet = await server.register();
  await poet.savePoet({ body: { penName: 'House Poet', country: 'IS' } });
  const [{ id }] = await Promise.all([poet.publish(), poet.publish()]);
  expect(await nordic()).toEqual([{ code: 'IS', poems: 2 }]);
  await poet.savePoet({ body: { penName: 'House Poet', country: 'FO' } });
  expect(await titles({ countryCode: 'FO' })).toHaveLength(2);
  await poet.updatePoem({ params: { id }, body: { status: 'unpublished' } });
  expect(await nordic()).toEqual([{ code: 'FO', poems: 1 }]);
});
