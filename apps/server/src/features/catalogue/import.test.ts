import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { classics, poemOf } from '../../testing';
import { writePicturePack } from '../../testing/fixtures';
import { serve } from '../../testing/serve';
import { importPicturePack } from '../pictures/import-pack';
import { importClassics } from './import-classics';

// The tests of this file follow one catalogue from empty to corrected.
const server = await serve({ classics: null, pictures: false });
const path = join(server.storage.folder, 'bundle.json');
const cards = async () => (await server.guest.listPoems()).body.items;

async function load(content) {
  await writeFile(path, Array.isArray(content) ? JSON.stringify(content) : content);
  return importClassics(server.services, path);
}

test('without a bundle the server runs, and says that no classics are loaded', async () => {
  expect((await server.guest.getCatalogue()).body).toMatchObject({
    classics: 0,
    countries: [],
    seasonal: { picture: null },
  });
  expect(server.logLines.join()).toContain('No classics are loaded');
});

test.each([
  ['cut short', '[{"title": "a"', /Cannot use .*bundle\.json: .*JSON/],
  [
    'not UTF-8',
    Buffer.from(JSON.stringify(classics.slice(0, 7)), 'latin1'),
    /not valid for encoding utf-8/,
  ],
  [
    'with an unknown mood',
    [classics[0], poemOf('B', 'b', { moods: ['cosy'] })],
    /\[1\]\.moods\[0\]" must be one of/,
  ],
  [
    'from another site',
    [poemOf('B', 'b', { sourceUrl: 'https://example.test/b' })],
    /must be a page of Wikisource/,
  ],
  [
    'with one poem twice',
    [classics[0], classics[1], classics[0]],
    /\[0\] and \[2\] are both "The Ferry Lamp"/,
  ],
])('a bundle %s is refused whole, with the cause', async (_, content, message) => {
  await expect(load(content)).rejects.toThrow(message);
  expect(await cards()).toEqual([]);
});

test('importing again changes nothing, however the file was saved', async () => {
  expect(await load(classics)).toEqual({ total: 11, changed: 11 });
  const before = await cards();
  const fromWindows = classics
    .toReversed()
    .map((poem) => ({ ...poem, text: poem.text.replaceAll('\n', '\r\n') }));
  expect(await load(`\ufeff${JSON.stringify(fromWindows, null, 2)}`)).toEqual({
    total: 11,
    changed: 0,
  });
  expect(await cards()).toEqual(before);
});

test('pictures that come later reach every card, and stay', async () => {
  const pack = join(server.storage.folder, 'pack');
  expect((await cards()).map(({ thumbnailUrl }) => thumbnailUrl)).toEqual(Array(11).fill(null));
  await writePicturePack(pack);
  await importPicturePack(server.services, pack);
  const illustrated = await cards();
  expect(illustrated.every(({ thumbnailUrl }) => thumbnailUrl)).toBe(true);
  await importPicturePack(server.services, pack);
  expect(await cards()).toEqual(illustrated);

  await writeFile(join(pack, 'Dusk.png'), 'not a picture');
  await expect(importPicturePack(server.services, pack)).rejects.toThrow(
    /Cannot use the picture .*Dusk\.png/,
  );
});

test('a corrected poem keeps its id and gets new audio', async () => {
  const reader = await server.register({ plan: 'reader' });
  const params = { id: await server.idOf(classics[0].title) };
  // Stored data depends on how ids are made.
  expect(params.id).toBe('c017070b-921f-592b-8559-11c88e23232e');
  const spokenLines = async () => (await reader.getAudio({ params })).body.lines.length;
  await expect.poll(spokenLines).toBe(4);
  expect(
    await load([{ ...classics[0], title: 'The\u00a0ferry-lamp.', text: 'one lamp', revid: 7 }]),
  ).toEqual({
    total: 1,
    changed: 1,
  });
  expect((await reader.getPoem({ params })).body).toMatchObject({
    body: 'one lamp',
    sourceRevision: 7,
  });
  await expect.poll(spokenLines).toBe(1);
  expect((await server.guest.getCatalogue()).body.classics).toBe(11);
});
