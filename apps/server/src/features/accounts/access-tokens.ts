import { errors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { after, minute, second } from '../../platform/clock';
import type { Keys } from '../../platform/keys';

export interface AccessClaims {
  sub: string;
  /** The sign-in that the token belongs to. */
  sid: string;
  exp: number;
}

const lifetime = 15 * minute;
const issuer = 'caesura';

export async function issueAccessToken(
  keys: Keys,
  { sub, sid }: Omit<AccessClaims, 'exp'>,
  now: Date,
): Promise<{ accessToken: string; accessExpiresAt: string }> {
  const expiry = after(now, lifetime);
  const accessToken = await new SignJWT({ sub, sid })
    .setProtectedHeader({ alg: 'HS256' })
    .setIssuer(issuer)
    .setIssuedAt(now)
    .setExpirationTime(expiry)
    .sign(keys.accessToken);
  return { accessToken, accessExpiresAt: expiry.toISOString() };
}

/** Returns a function that gives a token's claims, or null if it is forged or has expired. */
export function accessTokenReader(
  keys: Keys,
): (token: string, now: Date) => Promise<AccessClaims | null> {
  // Checking a signature costs more than the query behind it, and its result never changes.
  const verified = new LRUCache<string, AccessClaims>({ max: 10_000 });
  return async (token, now) => {
    const known = verified.get(token);
    if (known) return now.getTime() < known.exp * second ? known : null;
    try {
      const { payload } = await jwtVerify<AccessClaims>(token, keys.accessToken, {
        algorithms: ['HS256'],
        issuer,
        currentDate: now,
      });
      verified.set(token, payload);
      return payload;
    } catch (error) {
      if (error instanceof errors.JOSEError) return null;
      throw error;
    }
  };
}
