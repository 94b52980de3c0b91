import type { Handler } from '../../platform/http/handler';
import type { Needs } from '../../platform/services';
import { markAddressProven, redeemCode } from './codes';
import { limits } from './limits';
import { hashPassword } from './passwords';
import { replaceCredentials, startSession } from './sessions';
import { lockUser } from './users';

export function resetPassword(
  services: Needs<'db' | 'keys' | 'throttle'>,
): Handler<'resetPassword'> {
  return async ({ body, ip, now }) => {
    await services.throttle.spend(limits.signInsByAddress, ip);
    const passwordHash = await hashPassword(body.password);
    return redeemCode(services, body, now, async (trx) => {
      const user = await lockUser(trx, 'email', body.email);
      await replaceCredentials(trx, user.id, passwordHash);
      await markAddressProven(trx, user.id, now);
      return startSession(trx, services.keys, user, now);
    });
  };
}
