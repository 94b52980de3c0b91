import { membershipAt } from '@caesura/domain';
import { currentDay } from '@caesura/domain/local-day';
import { prepare, type Placeholders } from '../../platform/database/prepared';
import { ApiError } from '../../platform/http/api-error';
import type { Authenticate } from '../../platform/http/handler';
import type { Needs } from '../../platform/services';
import { paidThrough } from '../plans/paid-through';
import { accessTokenReader, type AccessClaims } from './access-tokens';
import { calendarOf } from './users';

/** Each request looks its sign-in up, so that signing out and a new plan take effect at once. */
export function authenticate({ db, keys }: Needs<'db' | 'keys'>): Authenticate {
  const readToken = accessTokenReader(keys);
  const findAccount = prepare(db, ({ sid, sub }: Placeholders<AccessClaims>) =>
    db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.user_id')
      .where('sessions.id', '=', sid)
      .where('users.auth_subject', '=', sub)
      .select([
        'users.id',
        'time_zone',
        'held_day',
        'held_until',
        paidThrough('reader'),
        paidThrough('poet'),
      ]),
  );

  return async (token, now) => {
    const claims = await readToken(token, now);
    const [account] = claims ? await findAccount(claims) : [];
    if (!claims || !account) {
      throw new ApiError('unauthenticated', 'The access token is not valid, or has expired.');
    }
    return {
      id: account.id,
      sessionId: claims.sid,
      membership: membershipAt(account, now),
      today: currentDay(calendarOf(account), now),
    };
  };
}
