import type { Catalogue } from '@caesura/contract';
import { moods } from '@caesura/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { countryName, languageName } from '@/i18n/names';
import { Row, Section } from '@/ui/section';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { layout, radius, space, themedStyles } from '@/ui/theme';

export function Moods(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Section title={t('browse.byMood')}>
      <View style={layout.wrap}>
        {moods.map((mood) => (
          <Tappable key={mood} href={`/mood/${mood}`} style={styles.mood}>
            <View style={styles.pill}>
              <Text variant="prose" style={styles.name}>
                {t(`moods.${mood}`)}
              </Text>
            </View>
          </Tappable>
        ))}
      </View>
    </Section>
  );
}

type Counts = Catalogue['countries'];

interface CountListProps {
  title: string;
  counts: Counts;
  path: '/country' | '/language';
  nameOf: (code: string) => string;
}

function CountList({ title, counts, path, nameOf }: CountListProps): ReactNode {
  const { t } = useTranslation();
  if (counts.length === 0) return null;
  return (
    <Section title={title}>
      {counts.map(({ code, poems }) => (
        <Row
          key={code}
          href={`${path}/${code}`}
          label={nameOf(code)}
          aria-label={t('browse.countLabel', { name: nameOf(code), count: poems })}
          end={
            <Text variant="note" tone="muted">
              {t('common.number', { number: poems })}
            </Text>
          }
        />
      ))}
    </Section>
  );
}

export function Countries({ counts }: { counts: Counts }): ReactNode {
  const { t } = useTranslation();
  return (
    <CountList title={t('browse.byCountry')} counts={counts} path="/country" nameOf={countryName} />
  );
}

export function Languages({ counts }: { counts: Counts }): ReactNode {
  const { t } = useTranslation();
  return (
    <CountList
      title={t('browse.byLanguage')}
      counts={counts}
      path="/language"
      nameOf={languageName}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  mood: { paddingVertical: space.xs },
  pill: {
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  name: { fontSize: 15 },
}));
