import type { Selectable } from 'kysely';
import type { Tables } from '../../platform/database/tables';
import { digest } from '../../platform/keys';
import type { JobQueue } from '../../platform/queue';

type Poem = Selectable<Tables['poems']>;
type SpeechState = Pick<Poem, 'tts_key' | 'tts_status'>;

/** Named by text and language, so that audio of an earlier wording is never taken for this one. */
export function speechKey(poem: Pick<Poem, 'id' | 'author_id' | 'body' | 'language'>): string {
  const owner = poem.author_id === null ? 'classics' : `users/${poem.author_id}/poems`;
  return `${owner}/${poem.id}/speech/${digest(`${poem.language}\n${poem.body}`).slice(0, 32)}.mp3`;
}

/** Audio outlives an edit that leaves the words alone. Publishing always asks for it. */
export function speechAfterEdit(
  poem: Pick<Poem, 'id' | 'author_id' | 'body' | 'language' | 'status'> & SpeechState,
): SpeechState {
  const key = speechKey(poem);
  if (key === poem.tts_key) return { tts_key: key, tts_status: poem.tts_status };
  return poem.status === 'published'
    ? { tts_key: key, tts_status: 'pending' }
    : { tts_key: null, tts_status: null };
}

/** Call after the pending state is committed. */
export function queueIfPending(jobs: JobQueue, poem: Pick<Poem, 'id'> & SpeechState): void {
  if (poem.tts_status !== 'pending' || poem.tts_key === null) return;
  jobs.request('speak', `speak-${digest(poem.tts_key)}`, {
    poemId: poem.id,
    mediaKey: poem.tts_key,
  });
}
