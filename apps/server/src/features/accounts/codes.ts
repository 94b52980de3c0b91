import { randomInt } from 'node:crypto';
import { textRules } from '@caesura/domain';
import { after, minute } from '../../platform/clock';
import { ApiError } from '../../platform/http/api-error';
import { isSameSecret, sign } from '../../platform/keys';
import type { Needs } from '../../platform/services';
import type { InTransaction } from '../../platform/database/database';

export const codeMinutes = 10;
const maxAttempts = 5;

interface Proof {
  email: string;
  code: string;
}

export function newCode(): string {
  const digits = textRules.code.max;
  return String(randomInt(10 ** digits)).padStart(digits, '0');
}

// Keyed, because a plain hash of six digits is undone in a moment.
function hashOf({ keys }: Needs<'keys'>, { email, code }: Proof): string {
  return sign(keys.code, `${email} ${code}`);
}

/** An address has one code at a time. */
export async function storeCode(
  services: Needs<'db' | 'keys'>,
  proof: Proof,
  now: Date,
): Promise<void> {
  const code = {
    hash: hashOf(services, proof),
    attempts: 0,
    expires_at: after(now, codeMinutes * minute),
  };
  await services.db
    .insertInto('one_time_codes')
    .values({ email: proof.email, ...code })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(code))
    .execute();
}

/** Runs `proven` in the transaction that uses the code up, so that a failure does not waste it. */
export async function redeemCode<Result extends object>(
  services: Needs<'db' | 'keys'>,
  proof: Proof,
  now: Date,
  proven: (trx: InTransaction) => Promise<Result>,
): Promise<Result> {
  const result = await services.db.transaction().execute(async (trx) => {
    const stored = await trx
      .updateTable('one_time_codes')
      .set((eb) => ({ attempts: eb('attempts', '+', 1) }))
      .where('email', '=', proof.email)
      .where('attempts', '<', maxAttempts)
      .where('expires_at', '>', now)
      .returning('hash')
      .executeTakeFirst();
    // Returning commits the attempt; throwing would take it back.
    if (!stored || !isSameSecret(hashOf(services, proof), stored.hash)) return null;
    await trx.deleteFrom('one_time_codes').where('email', '=', proof.email).execute();
    return proven(trx);
  });
  if (!result)
    throw new ApiError(
      'wrong_code',
      'The code is wrong or has expired. Check it, or ask for a new one.',
    );
  return result;
}

export async function markAddressProven(
  trx: InTransaction,
  userId: string,
  now: Date,
): Promise<void> {
  await trx
    .updateTable('users')
    .set({ email_proven_at: now })
    .where('id', '=', userId)
    .where('email_proven_at', 'is', null)
    .execute();
}
