import type { Tokens } from '@caesura/contract';
import { create } from 'zustand';
import { vault } from '@/device/vault';
import { ApiError, failedWith } from './api-error';
import { send } from './transport';

/** A token this close to its end might expire on the way. */
const expiryMargin = 10_000;

export const useSession = create<{ tokens: Tokens | null }>(() => ({ tokens: null }));

export function useAccountId(): string | null {
  return useSession(({ tokens }) => tokens?.accountId ?? null);
}

export function currentTokens(): Tokens | null {
  return useSession.getState().tokens;
}

function isAhead(instant: string, margin = 0): boolean {
  return Date.parse(instant) > Date.now() + margin;
}

function parseLiving(stored: string | null): Tokens | null {
  try {
    const tokens = JSON.parse(stored ?? 'null') as Tokens | null;
    return tokens && isAhead(tokens.refreshExpiresAt) ? tokens : null;
  } catch {
    return null;
  }
}

async function readStored(): Promise<Tokens | null> {
  try {
    return parseLiving(await vault.read());
  } catch {
    return null;
  }
}

export async function setSession(tokens: Tokens | null): Promise<void> {
  useSession.setState({ tokens });
  try {
    await vault.write(tokens && JSON.stringify(tokens));
  } catch {
    // Where storage is refused, the session lasts until the app closes.
  }
}

export async function restoreSession(): Promise<void> {
  useSession.setState({ tokens: await readStored() });
  vault.watch((stored) => useSession.setState({ tokens: parseLiving(stored) }));
}

/** Signs out here at once. The server is told if it can be reached. */
export async function signOut(): Promise<void> {
  const tokens = currentTokens();
  await setSession(null);
  if (tokens)
    await send('logOut', { body: { refreshToken: tokens.refreshToken } }).catch(() => undefined);
}

/** Null means that the sign-in has ended. Any other failure leaves it standing. */
async function trade({ refreshToken, refreshExpiresAt }: Tokens): Promise<Tokens | null> {
  if (!isAhead(refreshExpiresAt)) return null;
  try {
    return await send('refresh', { body: { refreshToken } });
  } catch (error) {
    if (failedWith(error, 'session_ended')) return null;
    throw error;
  }
}

async function renew(stale: Tokens): Promise<void> {
  const stored = await readStored();
  const isRenewedByAnotherTab = stored !== null && stored.accessExpiresAt > stale.accessExpiresAt;
  const next = isRenewedByAnotherTab ? stored : await trade(stale);
  // A late answer must not undo a sign-out or a new sign-in.
  if (currentTokens()?.refreshToken === stale.refreshToken) await setSession(next);
}

let renewal: Promise<void> | null = null;

/** Newer tokens of the same account. All who ask at once share one refresh. */
export async function renewed(stale: Tokens): Promise<Tokens> {
  if (currentTokens()?.accessToken === stale.accessToken) {
    renewal ??= vault.exclusively(() => renew(stale)).finally(() => (renewal = null));
    await renewal;
  }
  const tokens = currentTokens();
  if (tokens?.accountId !== stale.accountId) throw new ApiError('session_ended');
  return tokens;
}

export async function unexpired(tokens: Tokens): Promise<Tokens> {
  return isAhead(tokens.accessExpiresAt, expiryMargin) ? tokens : renewed(tokens);
}
