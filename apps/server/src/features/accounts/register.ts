import { ApiError } from '../../platform/http/api-error';
import type { Handler } from '../../platform/http/handler';
import type { Needs } from '../../platform/services';
import { limits } from './limits';
import { hashPassword } from './passwords';
import { startSession } from './sessions';
import { insertUser } from './users';

export function register({
  db,
  keys,
  throttle,
}: Needs<'db' | 'keys' | 'throttle'>): Handler<'register'> {
  return async ({ body: { email, password, timeZone }, ip, now }) => {
    await throttle.spend(limits.signInsByAddress, ip);
    const passwordHash = await hashPassword(password);
    return db.transaction().execute(async (trx) => {
      const user = await insertUser(trx, { email, timeZone, passwordHash }, now);
      if (!user)
        throw new ApiError('email_taken', 'This address already has an account. Sign in instead.');
      return startSession(trx, keys, user, now);
    });
  };
}
