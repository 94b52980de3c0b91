import * as Speech from 'expo-speech';

/** A device with no speech engine never answers. */
const voiceListTimeout = 3000;

export type Voice = Pick<Speech.Voice, 'identifier' | 'language'>;

/** The best voice of exactly this language, since a foreign voice garbles a poem. */
export async function findVoice(language: string): Promise<Voice | null> {
  const voices = await Promise.race([
    Speech.getAvailableVoicesAsync().catch(() => []),
    new Promise<Speech.Voice[]>((resolve) => setTimeout(() => resolve([]), voiceListTimeout)),
  ]);
  const native = voices.filter(
    (voice) => voice.language.toLowerCase().split(/[-_]/)[0] === language,
  );
  return (
    native.find((voice) => voice.quality === Speech.VoiceQuality.Enhanced) ?? native[0] ?? null
  );
}

interface Outcomes {
  onDone: () => void;
  onError: () => void;
}

/** Speaks one line. Returns a way to fall silent, after which neither outcome is reported. */
export function speak(text: string, voice: Voice, { onDone, onError }: Outcomes): () => void {
  let isSpeaking = true;
  const endWith = (outcome: () => void) => (): void => {
    if (!isSpeaking) return;
    isSpeaking = false;
    outcome();
  };
  Speech.speak(text, {
    voice: voice.identifier,
    language: voice.language,
    onDone: endWith(onDone),
    onError: endWith(onError),
  });
  return endWith(() => void Speech.stop());
}
