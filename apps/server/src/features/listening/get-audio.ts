import { mayListen } from '@caesura/domain';
import { ApiError } from '../../platform/http/api-error';
import type { Handler } from '../../platform/http/handler';
import type { Needs } from '../../platform/services';
import { signedMediaUrl } from '../../platform/signed-urls';
import { noSuchPoem } from '../poems/poem-view';
import { isVisibleTo } from '../poems/visibility';
import { queueIfPending, speechKey } from './speech-state';

/** Classics and drafts get their audio when someone first asks for it. */
export function getAudio({
  db,
  jobs,
  keys,
  media,
}: Needs<'db' | 'jobs' | 'keys' | 'media'>): Handler<'getAudio'> {
  return async ({ params, caller, origin, now }) => {
    const poem = await db
      .selectFrom('poems')
      .select(['id', 'author_id', 'body', 'language', 'revision', 'tts_status', 'tts_lines'])
      .where('id', '=', params.id)
      .where(isVisibleTo(caller.id))
      .executeTakeFirstOrThrow(noSuchPoem);
    if (!mayListen(caller.membership.entitlements, poem.author_id === caller.id)) {
      throw new ApiError('premium_required', "Listening to other poets' poems needs Premium.");
    }
    if (poem.language === null) {
      throw new ApiError('incomplete_poem', 'A poem needs a language to be read aloud.', {
        missing: ['language'],
      });
    }

    const key = speechKey(poem);
    if (poem.tts_status === 'failed') return { status: 'failed', url: null, lines: [] };
    if (poem.tts_status === 'ready' && media.has(key)) {
      return {
        status: 'ready',
        url: signedMediaUrl(keys, origin, key, now),
        lines: poem.tts_lines,
      };
    }
    const pending = { tts_status: 'pending', tts_key: key } as const;
    if (poem.tts_status !== 'pending') {
      await db
        .updateTable('poems')
        .set(pending)
        .where('id', '=', poem.id)
        .where('revision', '=', poem.revision)
        .execute();
    }
    queueIfPending(jobs, { id: poem.id, ...pending });
    return { status: 'pending', url: null, lines: [] };
  };
}
