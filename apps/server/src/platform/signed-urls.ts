import { basename } from 'node:path';
import { minute } from './clock';
import { isSameSecret, sign, type Keys } from './keys';

const lifetime = 15 * minute;

export function signedMediaUrl(keys: Keys, origin: string, mediaKey: string, now: Date): string {
  const grant = `${Buffer.from(mediaKey).toString('base64url')}.${now.getTime() + lifetime}`;
  // Phone players choose their decoder by the file's ending.
  return `${origin}/media/${grant}.${sign(keys.media, grant)}/${basename(mediaKey)}`;
}

/** The media key that a ticket opens, or null if it is forged or has run out. */
export function redeemTicket(keys: Keys, ticket: string, now: Date): string | null {
  const [encodedKey = '', expiry = '', signature = ''] = ticket.split('.');
  const isValid =
    isSameSecret(signature, sign(keys.media, `${encodedKey}.${expiry}`)) &&
    now.getTime() < Number(expiry);
  return isValid ? Buffer.from(encodedKey, 'base64url').toString() : null;
}
