import type { Handler } from '../../platform/http/handler';
import type { Needs } from '../../platform/services';
import { markAddressProven, redeemCode } from './codes';
import { limits } from './limits';
import { endSession, replaceCredentials, startSession } from './sessions';
import { insertUser, lockUser, moveToZone } from './users';

export function verifyCode(services: Needs<'db' | 'keys' | 'throttle'>): Handler<'verifyCode'> {
  return async ({ body, caller, ip, now }) => {
    await services.throttle.spend(limits.signInsByAddress, ip);
    return redeemCode(services, body, now, async (trx) => {
      await insertUser(trx, body, now);
      const user = await lockUser(trx, 'email', body.email);
      const isSignedIn = caller?.id === user.id;
      // Until the address is proven, a stranger may have registered it.
      const distrustsEarlier = !isSignedIn && user.email_proven_at === null;
      if (distrustsEarlier) await replaceCredentials(trx, user.id, null);
      if (isSignedIn) await endSession(trx, caller.sessionId);
      await markAddressProven(trx, user.id, now);
      await moveToZone(trx, user, body.timeZone, now);
      return {
        ...(await startSession(trx, services.keys, user, now)),
        offerNewPassword: distrustsEarlier && user.password_hash !== null,
      };
    });
  };
}
