import { textRules } from '@caesura/domain';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeTextProblem } from '@/i18n/problems';
import { SearchInput } from '@/ui/input';
import { Screen, Scroll } from '@/ui/screen';
import { Notice } from '@/ui/states';
import { Problem } from '@/ui/text';
import { layout, space } from '@/ui/theme';
import { PoemList } from './poem-list';

const typingPause = 300;

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<{ setParams(params: object): void }>();
  const { q = '' } = useLocalSearchParams<{ q?: string }>();
  const [typed, setTyped] = useState(q);
  const problem = describeTextProblem(typed, textRules.search);
  const wanted = problem ? q : typed.trim();

  useEffect(() => {
    if (wanted === q) return;
    // Not `router.setParams`: by then a poem may have been opened on top.
    const pause = setTimeout(
      () => navigation.setParams({ q: wanted || undefined, page: undefined }),
      typingPause,
    );
    return () => clearTimeout(pause);
  }, [wanted, q, navigation]);

  return (
    <Screen title={t('search.title')}>
      <View style={[layout.column, styles.field]}>
        <SearchInput
          label={t('search.placeholder')}
          autoFocus={q === ''}
          value={typed}
          onChangeText={setTyped}
        />
        <Problem>{problem}</Problem>
      </View>
      {q ? (
        <PoemList
          filter={{ q }}
          empty={<Notice title={t('search.emptyTitle')} body={t('search.emptyBody')} />}
        />
      ) : (
        <Scroll>
          <Notice title={t('search.promptTitle')} body={t('search.promptBody')} />
        </Scroll>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs, paddingBottom: space.sm } });
