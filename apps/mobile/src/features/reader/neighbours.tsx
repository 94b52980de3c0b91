import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePage } from '@/api/pages';
import { poemPath, type ListPlace } from '@/features/browse/list-place';
import { Button } from '@/ui/button';
import { layout } from '@/ui/theme';

/** Previous and Next in the list that the poem was opened from. Only cards are fetched ahead. */
export function Neighbours({ poemId, place }: { poemId: string; place: ListPlace }): ReactNode {
  const { t } = useTranslation();
  const { list, filter, page } = place;
  // The order stays as the reader saw it.
  const asSeen = { staleTime: Infinity };

  const here = usePage(list, filter, page, asSeen).data;
  const items = here?.items ?? [];
  const index = items.findIndex(({ id }) => id === poemId);
  const opensPage = index === 0 && page > 1;
  const closesPage = index === items.length - 1 && Boolean(here?.nextCursor);
  const before = usePage(list, filter, page - 1, { ...asSeen, enabled: opensPage }).data;
  const after = usePage(list, filter, page + 1, { ...asSeen, enabled: closesPage }).data;
  if (index < 0) return null;

  const pathTo = (poem: { id: string } | undefined, onPage: number): string | undefined =>
    poem && poemPath(poem.id, { ...place, page: onPage });
  const previous = opensPage
    ? pathTo(before?.items.at(-1), page - 1)
    : pathTo(items[index - 1], page);
  const next = closesPage ? pathTo(after?.items[0], page + 1) : pathTo(items[index + 1], page);

  return (
    <View style={layout.spread}>
      <View>
        {previous && <Button icon="back" label={t('reader.previous')} href={previous} replace />}
      </View>
      {next && <Button iconAfter="forward" label={t('reader.next')} href={next} replace />}
    </View>
  );
}
