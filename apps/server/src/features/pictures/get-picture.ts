import type { Handler } from '../../platform/http/handler';
import type { Needs } from '../../platform/services';
import { libraryKey } from './addresses';

/** The library is free to all and its files are named by content, so they need no signature. */
export function getPicture({ media }: Needs<'media'>): Handler<'getPicture'> {
  return ({ params }) =>
    Promise.resolve(media.reply(libraryKey(params.file), 'public, max-age=31536000, immutable'));
}
