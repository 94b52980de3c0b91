import { ApiError } from '../../platform/http/api-error';
import type { Handler } from '../../platform/http/handler';
import type { Needs } from '../../platform/services';
import { limits } from './limits';
import { passwordMatches } from './passwords';
import { startSession } from './sessions';
import { lockUser, moveToZone } from './users';

const wrongCredentials = (): ApiError =>
  new ApiError('wrong_credentials', 'The address or the password is wrong.');

export function logIn({ db, keys, throttle }: Needs<'db' | 'keys' | 'throttle'>): Handler<'logIn'> {
  return async ({ body: { email, password, timeZone }, ip, now }) => {
    const guesser = `${email} ${ip}`;
    await throttle.spend(limits.signInsByAddress, ip);
    await throttle.spend(limits.guessesByAccountAndAddress, guesser);
    await throttle.spend(limits.guessesByAccount, email);

    const known = await db
      .selectFrom('users')
      .select('password_hash')
      .where('email', '=', email)
      .executeTakeFirst();
    if (!(await passwordMatches(password, known?.password_hash))) throw wrongCredentials();
    await throttle.forgive(limits.guessesByAccountAndAddress, guesser);

    return db.transaction().execute(async (trx) => {
      const user = await lockUser(trx, 'email', email);
      // The password may have been ended while it was being checked.
      if (user.password_hash !== known?.password_hash) throw wrongCredentials();
      await moveToZone(trx, user, timeZone, now);
      return startSession(trx, keys, user, now);
    });
  };
}
