import type { Me } from '@caesura/contract';
import { readsRemaining } from '@caesura/domain';
import { currentDay } from '@caesura/domain/local-day';
import type { Database } from '../../platform/database/database';
import type { Caller, Handler } from '../../platform/http/handler';
import type { Needs } from '../../platform/services';
import { findPoet } from '../poets/poets';
import { readsSpent } from '../reading/reads-today';
import { calendarOf, lockUser, moveToZone } from './users';

async function describeAccount(db: Database, caller: Caller, now: Date): Promise<Me> {
  const { readerTier, poetTier, premiumUntil, entitlements } = caller.membership;
  const [user, poet] = await Promise.all([
    db
      .selectFrom('users')
      .selectAll()
      .select(readsSpent({ userId: caller.id, date: caller.today.date }).as('reads_spent'))
      .where('id', '=', caller.id)
      .executeTakeFirstOrThrow(),
    findPoet(db, 'user_id', caller.id),
  ]);
  return {
    id: user.id,
    email: user.email,
    emailProven: user.email_proven_at !== null,
    hasPassword: user.password_hash !== null,
    timeZone: user.time_zone,
    displayLanguage: user.display_language,
    readerTier,
    poetTier,
    premiumUntil: premiumUntil?.toISOString() ?? null,
    entitlements,
    readsRemaining: readsRemaining(entitlements, user.reads_spent),
    readsResetAt: currentDay(calendarOf(user), now).endsAt.toISOString(),
    poet,
  };
}

export function getMe({ db }: Needs<'db'>): Handler<'getMe'> {
  return ({ caller, now }) => describeAccount(db, caller, now);
}

export function updateMe({ db }: Needs<'db'>): Handler<'updateMe'> {
  return async ({ body: { timeZone, displayLanguage }, caller, now }) => {
    await db.transaction().execute(async (trx) => {
      await moveToZone(trx, await lockUser(trx, 'id', caller.id), timeZone, now);
      if (!displayLanguage) return;
      await trx
        .updateTable('users')
        .set({ display_language: displayLanguage })
        .where('id', '=', caller.id)
        .execute();
    });
    return describeAccount(db, caller, now);
  };
}
