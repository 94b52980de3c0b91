import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import kuromoji, { type IpadicFeatures, type Tokenizer } from 'kuromoji';

let loading: Promise<Tokenizer<IpadicFeatures>> | undefined;

function loadTokenizer(): Promise<Tokenizer<IpadicFeatures>> {
  const dicPath = join(
    dirname(createRequire(import.meta.url).resolve('kuromoji/package.json')),
    'dict',
  );
  const builder = kuromoji.builder({ dicPath });
  return promisify(builder.build.bind(builder))();
}

/** Older verse writes a repeated kana as ゝ, or as ゞ when the repeat is voiced. */
function writeOutRepeats(line: string): string {
  return line
    .replace(/(.)[ゝヽ]/gu, '$1$1')
    .replace(/(.)[ゞヾ]/gu, '$1$1\u3099')
    .normalize();
}

/** eSpeak skips kanji, so Japanese is spelled out in kana first. */
export async function kanaSpeller(): Promise<(line: string) => string> {
  const tokenizer = await (loading ??= loadTokenizer());
  return (line) =>
    tokenizer
      .tokenize(writeOutRepeats(line))
      .map((word) => word.pronunciation ?? word.surface_form)
      .join('');
}
