// Words are cut and folded here and handed to PostgreSQL ready-made, so that search behaves the
// same in every script, whatever locale the database was made with.

/** Letters that Unicode does not take apart into a plain letter and an accent. */
const plainLetters: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ς: 'σ',
  ѣ: 'е',
  ي: 'ی',
  ى: 'ی',
  ك: 'ک',
  ة: 'ه',
  ـ: '',
};
const specialLetter = new RegExp(`[${Object.keys(plainLetters).join('')}]`, 'gu');

// Accents, and the vowel points of Arabic and Hebrew. In the scripts of India and South-East Asia
// the marks are the vowels themselves, and stay.
const accent = /(?![\u0900-\u109F\u1780-\u17FF])[\p{M}\p{Cf}]/gu;
const unspaced = String.raw`\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}`;
/** In scripts written without spaces, each character is a word. */
const word = new RegExp(
  String.raw`[${unspaced}]|(?:(?![${unspaced}])[\p{L}\p{N}\p{M}]){1,60}`,
  'gu',
);

function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .toUpperCase() // On the way back, ß has become ss and ı has become i.
    .toLowerCase()
    .replace(accent, '')
    .replace(specialLetter, (letter) => plainLetters[letter] ?? letter)
    .replace(/[ァ-ヶ]/g, (katakana) => String.fromCharCode(katakana.charCodeAt(0) - 0x60))
    .replace(/ʼ/g, "'")
    .normalize('NFC');
}

/** Only letters, digits and marks remain, so a word is safe between quotes in a tsquery. */
export function wordsOf(text: string): string[] {
  return fold(text).match(word) ?? [];
}

const lastPosition = 16_383;
const innerApostrophe = /(?<=\p{L})['’‘`´ʼ](?=\p{L})/gu;

/** A tsvector literal. "o'er" is found both as typed and as "oer". */
export function indexedWords(text: string): string {
  const words = wordsOf(text);
  const known = new Set(words);
  const joined = wordsOf(text.replace(innerApostrophe, '')).filter((each) => !known.has(each));
  return [...words, ...joined]
    .map((each, index) => `'${each}':${Math.min(index + 1, lastPosition)}`)
    .join(' ');
}

export function headingWords(title: string, poetName: string): string {
  return indexedWords(`${title} ${poetName}`);
}
