import regularLatin from '@fontsource/literata/files/literata-latin-400-normal.woff2';
import regularLatinExt from '@fontsource/literata/files/literata-latin-ext-400-normal.woff2';
import regularCyrillic from '@fontsource/literata/files/literata-cyrillic-400-normal.woff2';
import regularGreek from '@fontsource/literata/files/literata-greek-400-normal.woff2';
import regularVietnamese from '@fontsource/literata/files/literata-vietnamese-400-normal.woff2';
import italicLatin from '@fontsource/literata/files/literata-latin-400-italic.woff2';
import italicLatinExt from '@fontsource/literata/files/literata-latin-ext-400-italic.woff2';
import italicCyrillic from '@fontsource/literata/files/literata-cyrillic-400-italic.woff2';
import italicGreek from '@fontsource/literata/files/literata-greek-400-italic.woff2';
import italicVietnamese from '@fontsource/literata/files/literata-vietnamese-400-italic.woff2';
import mediumLatin from '@fontsource/literata/files/literata-latin-500-normal.woff2';
import mediumLatinExt from '@fontsource/literata/files/literata-latin-ext-500-normal.woff2';
import mediumCyrillic from '@fontsource/literata/files/literata-cyrillic-500-normal.woff2';
import mediumGreek from '@fontsource/literata/files/literata-greek-500-normal.woff2';
import mediumVietnamese from '@fontsource/literata/files/literata-vietnamese-500-normal.woff2';
import ranges from '@fontsource/literata/unicode.json';
import type { FontName, Fonts } from './types';

const scripts = [
  ranges.latin,
  ranges['latin-ext'],
  ranges.cyrillic,
  ranges.greek,
  ranges.vietnamese,
];

/** One file for each of `scripts`. The browser fetches only those that a page needs. */
const files: Record<FontName, string[]> = {
  Literata_400Regular: [
    regularLatin,
    regularLatinExt,
    regularCyrillic,
    regularGreek,
    regularVietnamese,
  ],
  Literata_400Regular_Italic: [
    italicLatin,
    italicLatinExt,
    italicCyrillic,
    italicGreek,
    italicVietnamese,
  ],
  Literata_500Medium: [mediumLatin, mediumLatinExt, mediumCyrillic, mediumGreek, mediumVietnamese],
};

export const fonts: Fonts = {
  load() {
    for (const [name, urls] of Object.entries(files)) {
      urls.forEach((url, place) => {
        const options = { unicodeRange: scripts[place], display: 'swap' } as const;
        document.fonts.add(new FontFace(name, `url("${url}")`, options));
      });
    }
    return Promise.resolve();
  },
  family: (name) => `${name}, Georgia, serif`,
};
