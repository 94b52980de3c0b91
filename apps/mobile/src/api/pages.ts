import type { InputOf, Operations } from '@caesura/contract';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { keyOf, queryClient } from './cache';
import { call } from './client';
import type { QueryOptions } from './queries';
import { useAccountId } from './session';

type ListName = 'listPoems' | 'listOwnPoems';

export type FilterOf<Name extends ListName> = Omit<Operations[Name]['query'], 'cursor'>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type PageOf<Name extends ListName> = Page<Operations[Name]['reply']['items'][number]>;

/** More than anyone turns by hand. It bounds the walk below for a made-up address. */
const lastPageNumber = 200;

export function parsePageNumber(param: unknown): number {
  const number = Number(param);
  return Number.isInteger(number) && number > 0 ? Math.min(number, lastPageNumber) : 1;
}

/**
 * Cursors only lead forward, so a page takes its cursor from the page before, which is cached
 * unless the app was reloaded. An address then needs nothing but the page's number.
 */
function pageQuery<Name extends ListName>(
  name: Name,
  filter: FilterOf<Name>,
  number: number,
): UseQueryOptions<PageOf<Name>> {
  return {
    queryKey: keyOf(name, filter, number),
    async queryFn(): Promise<PageOf<Name>> {
      const before =
        number > 1 ? await queryClient.ensureQueryData(pageQuery(name, filter, number - 1)) : null;
      if (before?.nextCursor === null) return { items: [], nextCursor: null };
      const input = { query: { ...filter, cursor: before?.nextCursor } } as InputOf<ListName>;
      return call<ListName>(name, input);
    },
  };
}

export function usePage<Name extends ListName>(
  name: Name,
  filter: FilterOf<Name>,
  number: number,
  options?: QueryOptions<PageOf<Name>>,
): UseQueryResult<PageOf<Name>> {
  useAccountId();
  return useQuery({ ...pageQuery(name, filter, number), ...options });
}
