import { sql } from 'kysely';
import type { Needs } from '../../platform/services';
import { queueIfPending } from './speech-state';

/** Queues the longest-waiting audio again, so that a lost queue loses nothing. */
export async function sweepSpeech({ db, jobs }: Needs<'db' | 'jobs'>): Promise<void> {
  const pending = await db
    .selectFrom('poems')
    .select(['id', 'tts_key', 'tts_status'])
    .where('tts_status', '=', sql.lit('pending'))
    .orderBy('updated_at')
    .limit(500)
    .execute();
  for (const poem of pending) queueIfPending(jobs, poem);
}
