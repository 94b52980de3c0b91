import { after, second } from '../../platform/clock';
import type { InTransaction } from '../../platform/database/database';
import { ApiError } from '../../platform/http/api-error';
import type { Handler } from '../../platform/http/handler';
import type { Needs } from '../../platform/services';
import { digest, sign, type Keys } from '../../platform/keys';
import { endSession, sessionExpiry, storeRefreshToken, tokensFor, type SignIn } from './sessions';

/** A token used again within this time lost a race or a reply. Later, it was stolen. */
const grace = 30 * second;

async function usedAt(trx: InTransaction, token: string): Promise<Date | null> {
  const stored = await trx
    .selectFrom('refresh_tokens')
    .select('used_at')
    .where('hash', '=', digest(token))
    .executeTakeFirst();
  return stored?.used_at ?? null;
}

async function rotate(
  trx: InTransaction,
  keys: Keys,
  token: string,
  now: Date,
): Promise<SignIn | null> {
  // Extending the session also locks it, so that racing refreshes take turns.
  const session = await trx
    .updateTable('sessions')
    .set({ expires_at: sessionExpiry(now) })
    .from(['refresh_tokens', 'users'])
    .whereRef('refresh_tokens.session_id', '=', 'sessions.id')
    .whereRef('users.id', '=', 'sessions.user_id')
    .where('refresh_tokens.hash', '=', digest(token))
    .where('sessions.expires_at', '>', now)
    .returning(['sessions.id as sessionId', 'users.id', 'users.auth_subject'])
    .executeTakeFirst();
  if (!session) return null;
  const { sessionId, ...user } = session;

  // Each token's successor is derived from it, so racers get the same one and none is stored.
  let refreshToken = sign(keys.refreshToken, token);
  const firstUse = await usedAt(trx, token);
  if (!firstUse) {
    await trx
      .updateTable('refresh_tokens')
      .set({ used_at: now })
      .where('hash', '=', digest(token))
      .execute();
    await storeRefreshToken(trx, { sessionId, refreshToken });
  } else if (now < after(firstUse, grace)) {
    while (await usedAt(trx, refreshToken)) refreshToken = sign(keys.refreshToken, refreshToken);
  } else {
    await endSession(trx, sessionId);
    return null;
  }
  return { sessionId, user, refreshToken };
}

export function refresh({ db, keys }: Needs<'db' | 'keys'>): Handler<'refresh'> {
  return async ({ body, now }) => {
    const signIn = await db
      .transaction()
      .execute((trx) => rotate(trx, keys, body.refreshToken, now));
    if (!signIn) throw new ApiError('session_ended', 'This sign-in has ended. Sign in again.');
    return tokensFor(keys, signIn, now);
  };
}
