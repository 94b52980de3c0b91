import { parseVerse } from '@caesura/domain';
import { createMp3Encoder } from 'wasm-media-encoders';
import type { Speech } from './language-service';

export interface Voice {
  sampleRate: number;
  /** One line as samples from -1 to 1, with no silence at either end. */
  say(line: string): Float32Array;
}

const pauses = { opening: 0.15, line: 0.25, stanza: 0.85, closing: 0.4 };

/** A line, or a piece of a very long one: a prose poem may be a single line. */
const phrase = /.{1,300}(?:[\s。、，]|$)|.{1,300}/gu;

/** Speaks a poem line by line into an MP3. Only one phrase's samples are in memory at a time. */
export async function recite(body: string, voice: Voice): Promise<Speech> {
  const { sampleRate } = voice;
  const encoder = await createMp3Encoder();
  // A constant rate, so that players can seek exactly without an index.
  encoder.configure({ sampleRate, channels: 1, bitrate: 48 });
  const frames: Uint8Array[] = [];
  let samplesSoFar = 0;

  /** Returns the time at which the samples end. */
  function append(samples: Float32Array): number {
    frames.push(encoder.encode([samples]).slice());
    samplesSoFar += samples.length;
    return Math.round((samplesSoFar / sampleRate) * 1000) / 1000;
  }
  const rest = (seconds: number): number =>
    append(new Float32Array(Math.round(seconds * sampleRate)));

  const lines = parseVerse(body).flatMap((stanza) =>
    stanza.lines.map(({ text, index }, place) => {
      const start = rest(index === 0 ? pauses.opening : place === 0 ? pauses.stanza : pauses.line);
      let end = start;
      for (const [words] of text.matchAll(phrase)) {
        // A row of stars or dashes is a pause, not a word.
        if (/[\p{L}\p{N}]/u.test(words)) end = append(voice.say(words));
      }
      return { start, end };
    }),
  );
  rest(pauses.closing);
  return { mp3: Buffer.concat([...frames, encoder.finalize()]), lines };
}
