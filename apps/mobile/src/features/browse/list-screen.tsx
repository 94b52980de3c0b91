import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/ui/button';
import { ChipChoice } from '@/ui/chip';
import { Screen } from '@/ui/screen';
import { Notice } from '@/ui/states';
import { Title } from '@/ui/text';
import { layout, space } from '@/ui/theme';
import { LanguageFilter } from './language-filter';
import type { PoemFilter } from './list-place';
import { PoemList } from './poem-list';

const kinds = ['all', 'classic', 'contemporary'] as const;

function narrow(change: Pick<PoemFilter, 'kind' | 'language'>): void {
  router.setParams({ ...change, page: undefined });
}

/** The poems of one subject, which the reader can narrow by language and by age. */
export function ListScreen({ title, subject }: { title: string; subject: PoemFilter }): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ kind?: string; language?: string }>();
  const kind =
    params.kind === 'classic' || params.kind === 'contemporary' ? params.kind : undefined;
  const { language } = params;
  const isSeasonal = subject.collection === 'seasonal';

  const header = (
    <View style={styles.header}>
      <Title>{title}</Title>
      <View style={layout.wrap}>
        {!isSeasonal && (
          <ChipChoice
            label={t('browse.kind')}
            options={kinds}
            value={kind ?? 'all'}
            labelOf={(option) => t(`browse.${option}`)}
            onChange={(option) => narrow({ kind: option === 'all' ? undefined : option })}
          />
        )}
        {!subject.language && (
          <LanguageFilter
            isSeasonal={isSeasonal}
            language={language}
            onChange={(code) => narrow({ language: code })}
          />
        )}
      </View>
    </View>
  );

  const empty =
    (kind ?? language) ? (
      <Notice title={t('browse.empty')} body={t('browse.emptyFilteredBody')}>
        <Button
          kind="outlined"
          label={t('browse.clearFilters')}
          onPress={() => narrow({ kind: undefined, language: undefined })}
        />
      </Notice>
    ) : (
      <Notice title={t('browse.empty')} body={t('browse.emptyBody')} />
    );

  return (
    <Screen
      title={title}
      action={
        <IconButton icon="search" label={t('search.title')} href="/search" style={styles.search} />
      }
    >
      <PoemList filter={{ kind, language, ...subject }} header={header} empty={empty} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.xs },
  search: { marginRight: -space.md },
});
