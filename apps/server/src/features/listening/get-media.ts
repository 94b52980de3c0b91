import { ApiError } from '../../platform/http/api-error';
import type { Handler } from '../../platform/http/handler';
import type { Needs } from '../../platform/services';
import { redeemTicket } from '../../platform/signed-urls';

export function getMedia({ keys, media }: Needs<'keys' | 'media'>): Handler<'getMedia'> {
  return ({ params, now }) => {
    const key = redeemTicket(keys, params.ticket, now);
    if (!key?.endsWith(`/${params.file}`)) {
      throw new ApiError(
        'link_expired',
        'This address has expired or was changed. Ask for a new one.',
      );
    }
    return Promise.resolve(media.reply(key, 'private, no-cache'));
  };
}
