import type { Me, ReadDecision } from '@caesura/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { keyOf, queryClient } from '@/api/cache';
import { call } from '@/api/client';
import { onlyOnce, useApiQuery } from '@/api/queries';

/** Opening may spend a read, so it happens once, and only for the screen in front of the reader. */
export function useOpening(poemId: string): UseQueryResult<ReadDecision> {
  const input = { body: { poemId, kind: 'read' } } as const;
  return useApiQuery('recordRead', input, {
    ...onlyOnce,
    enabled: useIsFocused(),
    async queryFn() {
      const meKey = keyOf('getMe', {});
      const decision = await call('recordRead', input);
      queryClient.setQueryData<Me>(
        meKey,
        (me) =>
          me && { ...me, readsRemaining: decision.remaining, readsResetAt: decision.resetsAt },
      );
      return decision;
    },
  });
}
