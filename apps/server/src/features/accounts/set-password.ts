import { ApiError } from '../../platform/http/api-error';
import type { Handler } from '../../platform/http/handler';
import type { Needs } from '../../platform/services';
import { limits } from './limits';
import { hashPassword } from './passwords';

export function setPassword({ db, throttle }: Needs<'db' | 'throttle'>): Handler<'setPassword'> {
  return async ({ body, caller, ip }) => {
    await throttle.spend(limits.signInsByAddress, ip);
    const updated = await db
      .updateTable('users')
      .set({ password_hash: await hashPassword(body.password) })
      .where('id', '=', caller.id)
      .where('password_hash', 'is', null)
      .returning('id')
      .executeTakeFirst();
    if (!updated) {
      throw new ApiError(
        'password_already_set',
        'This account has a password. Reset it with a code.',
      );
    }
  };
}
