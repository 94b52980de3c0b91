import type { OperationName } from '@caesura/contract';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { watchNetwork } from '@/device/network';
import { isOutage } from './api-error';
import { currentTokens, useSession } from './session';

export const queryClient = new QueryClient({
  defaultOptions: {
    // Offline, a request should fail and say so, not wait unseen.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: 30_000,
      retry: (failures, error) => failures < 1 && isOutage(error),
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Every key starts with the account, so that one account never sees what another fetched. */
export function keyOf(name: OperationName, ...details: unknown[]): unknown[] {
  return [currentTokens()?.accountId ?? null, name, ...details];
}

export function invalidate(...names: OperationName[]): void {
  for (const name of names) void queryClient.invalidateQueries({ queryKey: keyOf(name) });
}

useSession.subscribe(({ tokens }, before) => {
  if (tokens?.accountId !== before.tokens?.accountId) queryClient.clear();
});

onlineManager.setEventListener(watchNetwork);

focusManager.setEventListener((setFocused) => {
  const listener = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
  return () => listener.remove();
});
