import { randomUUID } from 'node:crypto';
import type { Poem } from '@caesura/contract';
import { minute } from '../../platform/clock';
import type { InTransaction } from '../../platform/database/database';
import { ApiError } from '../../platform/http/api-error';
import type { Caller, Handler } from '../../platform/http/handler';
import type { Needs } from '../../platform/services';
import type { RateLimit } from '../../platform/throttle';
import { lockUser } from '../accounts/users';
import { queueIfPending } from '../listening/speech-state';
import { noSuchPoem, presentPoem, visiblePoem } from '../poems/poem-view';
import { applyEdit, lockManuscript, type Manuscript } from './manuscripts';

type Services = Needs<'db' | 'jobs' | 'throttle'>;

const savesByAccount: RateLimit = { name: 'saves', times: 600, per: 10 * minute };

async function save(
  { db, jobs, throttle }: Services,
  { caller, origin }: { caller: Caller; origin: string },
  write: (trx: InTransaction) => Promise<Manuscript>,
): Promise<Poem> {
  await throttle.spend(savesByAccount, caller.id);
  const { manuscript, poem } = await db.transaction().execute(async (trx) => {
    // A change of pen name or country must not pass a poem that is being published.
    await lockUser(trx, 'id', caller.id);
    const manuscript = await write(trx);
    return {
      manuscript,
      poem: await visiblePoem(trx, manuscript.id, caller.id).executeTakeFirstOrThrow(),
    };
  });
  queueIfPending(jobs, manuscript);
  return presentPoem(poem, { caller, origin, mayRead: true });
}

export function createPoem(services: Services): Handler<'createPoem'> {
  return ({ body: { id = randomUUID(), ...edit }, caller, origin, now }) =>
    save(services, { caller, origin }, async (trx) => {
      // A new poem is an edit of a blank page at revision 0, so one path checks and stores both.
      await trx
        .insertInto('poems')
        .values({
          id,
          author_id: caller.id,
          title: '',
          body: '',
          moods: [],
          status: 'draft',
          revision: 0,
          updated_at: now,
        })
        .onConflict((conflict) => conflict.column('id').doNothing())
        .execute();
      const stored = await lockManuscript(trx, id, caller.id);
      if (!stored)
        throw new ApiError('invalid_request', 'id is taken. Choose another.', { field: 'id' });
      // A retry may carry newer words. It may replace the first save, but not a later edit.
      return applyEdit(trx, stored, { ...edit, revision: Math.min(stored.revision, 1) }, now);
    });
}

export function updatePoem(services: Services): Handler<'updatePoem'> {
  return ({ params: { id }, body, caller, origin, now }) =>
    save(services, { caller, origin }, async (trx) => {
      const stored = await lockManuscript(trx, id, caller.id);
      if (stored) return applyEdit(trx, stored, body, now);
      await visiblePoem(trx, id, caller.id).executeTakeFirstOrThrow(noSuchPoem);
      throw new ApiError('not_yours', 'Only its poet can change a poem.');
    });
}
