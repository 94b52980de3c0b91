import type { LanguageService, Speech } from '../../language/language-service';
import type { JobHandler, JobPayloads } from '../../platform/queue';
import type { Needs } from '../../platform/services';
import { sql, type RawBuilder } from 'kysely';

type Task = JobPayloads['speak'];

/** False once the poem is edited or its audio is made, which makes the job safe to repeat. */
function isWanted({ poemId, mediaKey }: Task): RawBuilder<boolean> {
  return sql`id = ${poemId} and tts_key = ${mediaKey} and tts_status = 'pending'`;
}

export function speakJob(
  { db, media }: Needs<'db' | 'media'>,
  languages: LanguageService,
): JobHandler<'speak'> {
  // The row stays locked while the file is written, so a stale job cannot touch a newer one's file.
  function keep(task: Task, { mp3, lines }: Speech): Promise<void> {
    return db.transaction().execute(async (trx) => {
      const wanted = await trx
        .updateTable('poems')
        .set({ tts_status: 'ready', tts_lines: JSON.stringify(lines) })
        .where(isWanted(task))
        .returning('id')
        .executeTakeFirst();
      if (!wanted) return;
      await media.write(task.mediaKey, mp3);
      await media.removeSiblings(task.mediaKey);
    });
  }

  async function giveUp(task: Task): Promise<void> {
    await db.updateTable('poems').set({ tts_status: 'failed' }).where(isWanted(task)).execute();
  }

  return async (task, { isLast }) => {
    const poem = await db
      .selectFrom('poems')
      .select(['body', 'language'])
      .where(isWanted(task))
      .executeTakeFirst();
    if (!poem?.language) return;
    try {
      const result = await languages.speak({ body: poem.body, language: poem.language });
      await (result.status === 'succeeded' ? keep(task, result.output) : giveUp(task));
    } catch (error) {
      if (isLast) await giveUp(task);
      throw error;
    }
  };
}
