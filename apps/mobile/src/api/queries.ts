import type { InputOf, OperationName, ReplyOf } from '@caesura/contract';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { keyOf } from './cache';
import { call } from './client';
import { useAccountId } from './session';

export type QueryOptions<Data> = Omit<UseQueryOptions<Data>, 'queryKey'>;

/** For what is asked once, because the user asked, and is forgotten with its screen. */
export const onlyOnce = {
  staleTime: Infinity,
  gcTime: 0,
  retry: false,
  refetchOnWindowFocus: false,
  refetchOnReconnect: false,
} as const;

export function useApiQuery<Name extends OperationName>(
  name: Name,
  input: InputOf<Name>,
  options?: QueryOptions<ReplyOf<Name>>,
): UseQueryResult<ReplyOf<Name>> {
  // A change of account changes the key.
  useAccountId();
  return useQuery({ queryKey: keyOf(name, input), queryFn: () => call(name, input), ...options });
}
