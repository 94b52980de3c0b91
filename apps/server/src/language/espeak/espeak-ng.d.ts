declare module '@echogarden/espeak-ng-emscripten' {
  export interface Synthesizer {
    list_voices(): { identifier: string; languages: { name: string; priority: number }[] }[];
    set_voice(identifier: string): number;
    set_rate(wordsPerMinute: number): void;
    get_samplerate(): number;
    /** The callback stops the speech by returning true. */
    synthesize(text: string, onSamples: (samples: Int16Array) => boolean): void;
  }

  export default function load(): Promise<{ eSpeakNGWorker: new () => Synthesizer }>;
}
