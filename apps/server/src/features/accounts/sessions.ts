import type { Tokens } from '@caesura/contract';
import { after, day } from '../../platform/clock';
import type { InTransaction } from '../../platform/database/database';
import { digest, randomToken, type Keys } from '../../platform/keys';
import { issueAccessToken } from './access-tokens';
import type { User } from './users';

export interface SignIn {
  sessionId: string;
  user: Pick<User, 'id' | 'auth_subject'>;
  refreshToken: string;
}

/** A sign-in ends after this long without a refresh. */
export function sessionExpiry(now: Date): Date {
  return after(now, 60 * day);
}

export async function storeRefreshToken(
  trx: InTransaction,
  { sessionId, refreshToken }: Omit<SignIn, 'user'>,
): Promise<void> {
  await trx
    .insertInto('refresh_tokens')
    .values({ hash: digest(refreshToken), session_id: sessionId })
    .execute();
}

export async function tokensFor(
  keys: Keys,
  { sessionId, user, refreshToken }: SignIn,
  now: Date,
): Promise<Tokens> {
  return {
    accountId: user.id,
    ...(await issueAccessToken(keys, { sub: user.auth_subject, sid: sessionId }, now)),
    refreshToken,
    refreshExpiresAt: sessionExpiry(now).toISOString(),
  };
}

export async function startSession(
  trx: InTransaction,
  keys: Keys,
  user: User,
  now: Date,
): Promise<Tokens> {
  const session = await trx
    .insertInto('sessions')
    .values({ user_id: user.id, expires_at: sessionExpiry(now) })
    .returning('id')
    .executeTakeFirstOrThrow();
  const signIn = { sessionId: session.id, user, refreshToken: randomToken() };
  await storeRefreshToken(trx, signIn);
  return tokensFor(keys, signIn, now);
}

export async function endSession(trx: InTransaction, sessionId: string): Promise<void> {
  await trx.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

/** Replaces or removes the password, and ends every sign-in that the old one may have opened. */
export async function replaceCredentials(
  trx: InTransaction,
  userId: string,
  passwordHash: string | null,
): Promise<void> {
  await trx
    .updateTable('users')
    .set({ password_hash: passwordHash })
    .where('id', '=', userId)
    .execute();
  await trx.deleteFrom('sessions').where('user_id', '=', userId).execute();
}
