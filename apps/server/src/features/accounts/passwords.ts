import { hash, verify } from '@node-rs/argon2';
import { randomToken } from '../../platform/keys';

let decoy: Promise<string> | undefined;

/** Argon2id. Normalised first, since keyboards differ in how they type one accented letter. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

/** Takes as long without a stored hash as with one, so that timing reveals no account. */
export async function passwordMatches(
  password: string,
  storedHash: string | null | undefined,
): Promise<boolean> {
  decoy ??= hashPassword(randomToken());
  return verify(storedHash ?? (await decoy), password.normalize('NFKC'));
}
