import type { Poet } from '@caesura/contract';
import { useLocalSearchParams } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApiQuery } from '@/api/queries';
import { PoemList } from '@/features/browse/poem-list';
import { countryName } from '@/i18n/names';
import { Screen, Scroll } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Loaded, Notice } from '@/ui/states';
import { Text, Title } from '@/ui/text';
import { space } from '@/ui/theme';

function lifeOf({ birthYear: born, deathYear: died }: Poet, t: TFunction): string | null {
  if (born !== null && died !== null) return t('poet.years', { born, died });
  if (born !== null) return t('poet.born', { born });
  return died === null ? null : t('poet.died', { died });
}

function Introduction({ poet }: { poet: Poet }): ReactNode {
  const { t } = useTranslation();
  const country = countryName(poet.country);
  const life = lifeOf(poet, t);
  return (
    <View>
      <Title>{poet.penName}</Title>
      <Text variant="byline" tone="muted">
        {life ? t('common.pair', { first: country, second: life }) : country}
      </Text>
      {poet.bio !== '' && (
        <Text variant="prose" style={styles.bio}>
          {poet.bio}
        </Text>
      )}
      <Section title={t('poet.poems')} />
    </View>
  );
}

export function PoetScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery('getPoet', { params: { id } });
  const poet = query.data;
  return (
    <Screen title={poet?.penName ?? t('poet.title')}>
      {poet ? (
        <PoemList
          filter={{ poetId: id }}
          header={<Introduction poet={poet} />}
          empty={<Notice title={t('browse.empty')} />}
        />
      ) : (
        <Scroll>
          <Loaded query={query}>{() => null}</Loaded>
        </Scroll>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ bio: { marginTop: space.lg } });
