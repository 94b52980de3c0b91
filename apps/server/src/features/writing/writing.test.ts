import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { serve } from '../../testing/serve';

const server = await serve({ classics: null, roles: ['api'] });
const ownTitles = async (poet, status) =>
  (await poet.listOwnPoems({ query: { status } })).body.items.map(({ title }) => title);

test('a draft needs nothing, is listed under Drafts, and is hidden from others until published', async () => {
  const [poet, other] = [await server.register(), await server.register()];
  const { body: draft } = await poet.createPoem({ body: { body: '\n  first words\nmore' } });
  const params = { id: draft.id };
  expect((await poet.listOwnPoems({ query: { status: 'draft' } })).body.items).toMatchObject([
    { id: draft.id, title: '', firstLine: 'first words' },
  ]);
  expect((await other.getPoem({ params })).status).toBe(404);

  const refused = await poet.updatePoem({ params, body: { status: 'published' } });
  expect(refused.error).toMatchObject({
    code: 'incomplete_poem',
    missing: ['title', 'language', 'moods', 'penName'],
  });

  await poet.savePoet({ body: { penName: 'House Poet', country: 'IE' } });
  await poet.updatePoem({
    params,
    body: { title: 'Opening', language: 'en', moods: ['joy'], status: 'published' },
  });
  expect((await other.listPoems({ query: { mood: 'joy' } })).body.items).toMatchObject([
    { id: draft.id, title: 'Opening', poet: { name: 'House Poet' } },
  ]);
  expect([await ownTitles(poet, 'draft'), await ownTitles(poet, 'published')]).toEqual([
    [],
    ['Opening'],
  ]);
});

test('a refused write changes nothing', async () => {
  const poet = await server.register();
  expect((await poet.createPoem({ body: { title: 'Half', status: 'published' } })).status).toBe(
    422,
  );
  expect(await ownTitles(poet, 'draft')).toEqual([]);
  const { id } = await poet.publish({ title: 'Whole' });
  expect((await poet.updatePoem({ params: { id }, body: { title: ' ' } })).error?.missing).toEqual([
    'title',
  ]);
  expect(await ownTitles(poet, 'published')).toEqual(['Whole']);
});

test('any body is published and read exactly as written', async () => {
  const [poet, reader] = [await server.register(), await server.register({ plan: 'reader' })];
  const pieces = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 8 }),
    fc.constantFrom(
      '\n',
      '\n\n\n',
      '  ',
      '\t',
      '\u200d',
      '\u00a0',
      '\ufeff',
      'e\u0301',
      '<b>',
      "'",
      '\\',
      '$1',
    ),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(pieces), fc.array(pieces), async (before, after) => {
      const body = [...before, 'word', ...after].join('');
      const { id } = await poet.publish({ body });
      expect((await reader.recordRead({ body: { poemId: id, kind: 'read' } })).body.poem.body).toBe(
        body,
      );
    }),
    { seed: 6, numRuns: 40 },
  );
});

test('only line ends are changed', async () => {
  expect((await (await server.register()).publish({ body: 'ash\r\n \r\nember\r' })).body).toBe(
    'ash\n \nember\n',
  );
});

test.each([
  ['moons', '🌙'],
  ['Han characters', '雪'],
  ['ligatures that unfold to many words', 'ﷺ'],
  ['letters in one word', 'a'],
])('a body holds 20,000 %s and no more', async (_, character) => {
  const poet = await server.register();
  const body = character.repeat(20_000);
  expect((await poet.publish({ body })).body).toBe(body);
  expect((await poet.createPoem({ body: { body: body + character } })).error).toMatchObject({
    field: 'body',
    message: 'body must have at most 20000 characters.',
  });
});

test('a repeated request makes one poem, and cannot undo a later edit', async () => {
  const poet = await server.register();
  const body = { id: randomUUID(), title: 'Once' };
  const replies = await Promise.all([1, 2, 3].map(() => poet.createPoem({ body })));
  expect(replies.map((reply) => reply.body.revision)).toEqual([1, 1, 1]);
  await poet.updatePoem({ params: { id: body.id }, body: { title: 'Later' } });
  expect((await poet.createPoem({ body })).error?.code).toBe('revision_conflict');
  expect(await ownTitles(poet, 'draft')).toEqual(['Later']);
});

test('of two edits to one revision, one is saved and the other is told', async () => {
  const poet = await server.register();
  const { id, revision } = (await poet.createPoem({ body: { body: 'mist' } })).body;
  const edit = (body) => poet.updatePoem({ params: { id }, body: { body, revision } });
  const replies = await Promise.all([edit('frost'), edit('fog')]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  const saved = replies.find(({ status }) => status === 200).body;
  expect((await edit(saved.body)).body).toEqual(saved);
});

test('publishing again keeps the first date and picture', async () => {
  const poet = await server.register();
  const { id, publishedAt, picture } = await poet.publish();
  await poet.updatePoem({ params: { id }, body: { status: 'unpublished' } });
  expect((await server.guest.getPoem({ params: { id } })).status).toBe(404);
  const again = await poet.updatePoem({
    params: { id },
    body: { status: 'published', moods: ['night'] },
  });
  expect(again.body).toMatchObject({ publishedAt, picture });
});

test('drafts are paged, the last edited first', async () => {
  const poet = await server.register();
  for (let n = 0; n < 23; n++) {
    server.clock.advance(10);
    await poet.createPoem({ body: { title: String(n) } });
  }
  const { body: first } = await poet.listOwnPoems({ query: { status: 'draft' } });
  const { body: second } = await poet.listOwnPoems({
    query: { status: 'draft', cursor: first.nextCursor },
  });
  expect(first.items[0].title).toBe('22');
  expect(second.items.map(({ title }) => title)).toEqual(['2', '1', '0']);
});

test('a poet page takes web links only, one website, and keeps what is left out', async () => {
  const poet = await server.register();
  const save = (more) => poet.savePoet({ body: { penName: 'House Poet', country: 'IE', ...more } });
  const site = { label: 'Home', url: 'https://example.test/', kind: 'website' };
  expect((await save({ links: [{ ...site, url: 'javascript:alert(1)' }] })).error?.field).toBe(
    'links.0.url',
  );
  expect((await save({ links: [site, site] })).error?.message).toContain('only one website');
  await save({ bio: 'Writes at night.', links: [site] });
  expect((await save({})).body).toMatchObject({ bio: 'Writes at night.', links: [site] });
});
