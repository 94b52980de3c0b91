import { parsePageNumber, type FilterOf } from '@/api/pages';

export type PoemFilter = FilterOf<'listPoems'>;

/** A page of a list. A poem's address carries it, so Previous and Next outlive a reload. */
export type ListPlace = { page: number } & (
  | { list: 'listPoems'; filter: PoemFilter }
  | { list: 'listOwnPoems'; filter: FilterOf<'listOwnPoems'> }
);

const filterKeys = [
  'mood',
  'countryCode',
  'language',
  'kind',
  'collection',
  'poetId',
  'q',
] as const satisfies (keyof PoemFilter)[];

export function poemPath(id: string, place: ListPlace | null): string {
  const path = `/poem/${encodeURIComponent(id)}`;
  if (!place) return path;
  const entries = Object.entries<string | undefined>({ ...place.filter, page: String(place.page) });
  const query = entries.flatMap(([key, value]) =>
    value ? [`${key}=${encodeURIComponent(value)}`] : [],
  );
  return `${path}?${query.join('&')}`;
}

/** Reads back what `poemPath` wrote. The server judges the values. */
export function parsePlace(params: Partial<Record<string, string | string[]>>): ListPlace | null {
  if (params.page === undefined) return null;
  const page = parsePageNumber(params.page);
  if (params.status === 'published')
    return { list: 'listOwnPoems', filter: { status: 'published' }, page };
  const given = filterKeys.filter((key) => typeof params[key] === 'string');
  return {
    list: 'listPoems',
    filter: Object.fromEntries(given.map((key) => [key, params[key]])),
    page,
  };
}
