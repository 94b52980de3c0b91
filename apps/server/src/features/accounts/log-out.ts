import type { Handler } from '../../platform/http/handler';
import type { Needs } from '../../platform/services';
import { digest } from '../../platform/keys';

export function logOut({ db }: Needs<'db'>): Handler<'logOut'> {
  return async ({ body }) => {
    const session = db
      .selectFrom('refresh_tokens')
      .select('session_id')
      .where('hash', '=', digest(body.refreshToken));
    await db.deleteFrom('sessions').where('id', '=', session).execute();
  };
}
