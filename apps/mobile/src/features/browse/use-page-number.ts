import { router, useLocalSearchParams } from 'expo-router';
import { parsePageNumber } from '@/api/pages';

/** The open page of a list is part of the screen's address. */
export function usePageNumber(): { page: number; onTurn: (page: number) => void } {
  const { page } = useLocalSearchParams<{ page?: string }>();
  return {
    page: parsePageNumber(page),
    onTurn: (to) => router.setParams({ page: to > 1 ? String(to) : undefined }),
  };
}
