import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePage } from '@/api/pages';
import { languageName } from '@/i18n/names';
import { Card } from '@/ui/card';
import { PagedList } from '@/ui/paged-list';
import { poemPath, type PoemFilter } from './list-place';
import { usePageNumber } from './use-page-number';

interface PoemListProps {
  filter: PoemFilter;
  header?: ReactNode;
  empty: ReactNode;
}

export function PoemList({ filter, header, empty }: PoemListProps): ReactNode {
  const { t } = useTranslation();
  const { page, onTurn } = usePageNumber();
  return (
    <PagedList
      query={usePage('listPoems', filter, page)}
      page={page}
      onTurn={onTurn}
      header={header}
      empty={empty}
      renderItem={({ id, title, language, poet, moods, thumbnailUrl }) => (
        <Card
          href={poemPath(id, { list: 'listPoems', filter, page })}
          title={title}
          language={language}
          note={t('common.pair', { first: poet.name, second: languageName(language) })}
          pictureUrl={thumbnailUrl}
          mood={moods[0]}
        />
      )}
    />
  );
}
