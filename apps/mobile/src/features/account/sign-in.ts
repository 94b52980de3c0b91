import type { InputOf, Operations, Tokens } from '@caesura/contract';
import { failedWith } from '@/api/api-error';
import { invalidate } from '@/api/cache';
import { call } from '@/api/client';
import { currentTokens, renewed, setSession } from '@/api/session';
import { deviceTimeZone } from '@/device/locale';
import { prefer } from '@/features/preferences/preferences';

type WayIn = 'register' | 'logIn' | 'verifyCode';

async function begin(tokens: Tokens): Promise<Tokens> {
  await setSession(tokens);
  prefer({ hasBeenWelcomed: true });
  invalidate('getMe');
  return tokens;
}

export async function signIn<Name extends WayIn>(
  name: Name,
  body: Operations[Name]['body'],
): Promise<Tokens> {
  const ask = (timeZone?: string): Promise<Tokens> =>
    call<WayIn>(name, { body: { ...body, timeZone } });
  try {
    return await begin(await ask(deviceTimeZone()));
  } catch (error) {
    // A zone that the server does not know must not lock anyone out.
    if (failedWith(error, 'invalid_request') && error.details.field === 'timeZone')
      return begin(await ask());
    throw error;
  }
}

export async function resetPassword(body: InputOf<'resetPassword'>['body']): Promise<Tokens> {
  return begin(await call('resetPassword', { body }));
}

/** Sent as the signed-in device, which tells the server to keep the password. */
export async function confirmAddress(body: InputOf<'verifyCode'>['body']): Promise<Tokens> {
  const tokens = currentTokens();
  if (tokens) await renewed(tokens);
  return signIn('verifyCode', body);
}
