import load, { type Synthesizer } from '@echogarden/espeak-ng-emscripten';
import type { Voice } from '../recite';
import { kanaSpeller } from './kana';

const wordsPerMinute = 150;
const silenceBelow = 0.002;

let loading: Promise<Synthesizer> | undefined;

function bestVoice(synthesizer: Synthesizer, language: string): string | undefined {
  return synthesizer
    .list_voices()
    .flatMap(({ identifier, languages }) =>
      languages
        .filter(({ name }) => name === language)
        .map(({ priority }) => ({ identifier, priority })),
    )
    .sort((a, b) => a.priority - b.priority)[0]?.identifier;
}

/** eSpeak takes control characters for commands, `<…>` for markup and `[[…]]` for phonemes. */
function asPlainText(line: string): string {
  return line.replace(/[\p{Cc}<>[\]*_]/gu, ' ');
}

function trimmedSamples(chunks: Int16Array[]): Float32Array {
  const samples = new Float32Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let filled = 0;
  for (const chunk of chunks) for (const sample of chunk) samples[filled++] = sample / 32_768;
  const isSound = (sample: number): boolean => Math.abs(sample) > silenceBelow;
  return samples.subarray(
    Math.max(0, samples.findIndex(isSound)),
    samples.findLastIndex(isSound) + 1,
  );
}

/** The bundled voice of a language, or null: a poem is never read in another language's voice. */
export async function espeakVoice(language: string): Promise<Voice | null> {
  const synthesizer = await (loading ??= load().then((engine) => new engine.eSpeakNGWorker()));
  const identifier = bestVoice(synthesizer, language);
  if (!identifier || synthesizer.set_voice(identifier) !== 0) return null;
  synthesizer.set_rate(wordsPerMinute);
  const spell = language === 'ja' ? await kanaSpeller() : String;
  return {
    sampleRate: synthesizer.get_samplerate(),
    say(line) {
      const chunks: Int16Array[] = [];
      synthesizer.synthesize(spell(asPlainText(line)), (samples) => {
        chunks.push(samples);
        return false;
      });
      return trimmedSamples(chunks);
    },
  };
}
