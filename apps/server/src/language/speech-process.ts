import { espeakVoice } from './espeak/voice';
import type { LanguageResult, Speech, SpeechRequest } from './language-service';
import { recite } from './recite';

/** The entry of the child process that speaks. */
export default async function speak({
  body,
  language,
}: SpeechRequest): Promise<LanguageResult<Speech>> {
  const voice = await espeakVoice(language);
  return voice
    ? { status: 'succeeded', output: await recite(body, voice) }
    : { status: 'unsupported' };
}
