import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import type { BundledPoem } from '../features/catalogue/bundle';

// These verses were written for the tests. They stand in for classics and are on no Wikisource.

export function poemOf(title: string, text: string, rest: Partial<BundledPoem> = {}): BundledPoem {
  return {
    title,
    text,
    revid: null,
    sourceUrl: `https://wikisource.org/wiki/Test_fixture/${encodeURIComponent(title)}`,
    sourceTitle: `Test fixture/${title}`,
    language: 'en',
    poet: { name: 'Anonymous', country: 'GB', birthYear: null, deathYear: null },
    moods: ['night'],
    season: null,
    ...rest,
  };
}

const poet = (name: string, country: string): BundledPoem['poet'] => ({
  name,
  country,
  birthYear: null,
  deathYear: null,
});

export const classics = [
  poemOf(
    'The Ferry Lamp',
    'The ferry keeps one lamp alight\nfor no one on the stair;\n\nthe river takes it, coin by coin,\n  and spends it everywhere.',
  ),
  poemOf('Small Hours', 'The kettle ticks itself to sleep.\nThe house lets out its seams.', {
    moods: ['night', 'home'],
  }),
  poemOf('Moth Weather', 'All evening at the pantry glass\na soft knock, and no name.'),
  poemOf('First Frost', "Someone has been o'er the field\nand ironed every blade.", {
    moods: ['nature'],
    season: 'winter',
  }),
  poemOf('Orchard Ladder', 'We left the ladder in the pears.\nBy June it had a nest.', {
    moods: ['hope'],
    poet: { name: 'Test Poet', country: 'US', birthYear: 1800, deathYear: 1870 },
  }),
  poemOf(
    'Die Straße im Schnee',
    'Über Nacht wird die Straße weiß,\nund keiner will der Erste sein.',
    {
      language: 'de',
      poet: poet('Unbekannt', 'DE'),
      moods: ['hope'],
      season: 'advent',
    },
  ),
  poemOf('Fenêtre d’été', 'Le cœur a laissé sa fenêtre\nouverte tout l’été.', {
    language: 'fr',
    poet: poet('Anonyme', 'FR'),
    moods: ['love'],
  }),
  poemOf('Łódka', 'Mała łódka śpi przy brzegu,\nżuraw liczy fale.', {
    language: 'pl',
    poet: poet('Anonim', 'PL'),
    moods: ['longing'],
  }),
  poemOf('Ёлка у окна', 'Зелёный свет на потолке,\nи снег идёт домой.', {
    language: 'ru',
    poet: poet('Аноним', 'RU'),
    moods: ['joy'],
    season: 'christmas',
  }),
  poemOf('渡口', '小船睡在渡口\n月亮替它看門', {
    language: 'zh',
    poet: poet('佚名', 'CN'),
    moods: ['home'],
  }),
  poemOf('窓の雪', '窓の雪\nランプを消して\n朝を待つ', {
    language: 'ja',
    poet: poet('作者不詳', 'JP'),
    moods: ['nature'],
    season: 'winter',
  }),
];

const washes = [
  { title: 'Dusk', tags: ['night'], background: '#2c3554' },
  { title: 'Frost', tags: ['winter', 'snow'], background: '#7f9bb0' },
  { title: 'Meadow', tags: ['meadow', 'flowers'], background: '#7d9162' },
];

/** A picture pack of plain colours. */
export async function writePicturePack(folder: string): Promise<void> {
  await mkdir(folder, { recursive: true });
  for (const { title, background } of washes) {
    await sharp({ create: { width: 640, height: 400, channels: 3, background } }).toFile(
      join(folder, `${title}.png`),
    );
  }
  const index = washes.map(({ title, tags }) => ({
    title,
    tags,
    file: `${title}.png`,
    credit: `${title}, CC0`,
  }));
  await writeFile(join(folder, 'index.json'), JSON.stringify(index));
}
