import { changeZone, type Calendar } from '@caesura/domain/local-day';
import type { Selectable } from 'kysely';
import type { InTransaction } from '../../platform/database/database';
import type { Tables } from '../../platform/database/tables';
import { ApiError } from '../../platform/http/api-error';

export type User = Selectable<Tables['users']>;

export function calendarOf(user: Pick<User, 'time_zone' | 'held_day' | 'held_until'>): Calendar {
  const { time_zone: timeZone, held_day: date, held_until: endsAt } = user;
  return { timeZone, heldDay: date && endsAt ? { date, endsAt } : null };
}

/** Changes to one account take turns. Rows that only refer to it are not held up. */
export function lockUser(trx: InTransaction, by: 'id' | 'email', value: string): Promise<User> {
  return trx
    .selectFrom('users')
    .selectAll()
    .where(by, '=', value)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new ApiError('no_account', 'This address has no account.'));
}

/** Returns nothing if the address already has an account. */
export function insertUser(
  trx: InTransaction,
  account: { email: string; timeZone?: string; passwordHash?: string },
  now: Date,
): Promise<User | undefined> {
  const { email, timeZone = 'UTC', passwordHash } = account;
  return trx
    .insertInto('users')
    .values({ email, time_zone: timeZone, password_hash: passwordHash, created_at: now })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
}

/** `user` must be locked. */
export async function moveToZone(
  trx: InTransaction,
  user: User,
  zone: string | undefined,
  now: Date,
): Promise<void> {
  if (zone === undefined || zone === user.time_zone) return;
  const { timeZone, heldDay } = changeZone(calendarOf(user), zone, now);
  await trx
    .updateTable('users')
    .set({ time_zone: timeZone, held_day: heldDay?.date, held_until: heldDay?.endsAt })
    .where('id', '=', user.id)
    .execute();
}
