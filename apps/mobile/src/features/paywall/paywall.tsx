import { plans } from '@caesura/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatWhen } from '@/i18n/format';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';
import { Plans } from './plans';

/** Lies where the poem's text would be, so that Back, Previous and Next stay in reach. */
export function ReadingPaywall({ resetsAt }: { resetsAt: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View testID="paywall" style={styles.sheet}>
      <Text role="heading" aria-level={2} variant="heading">
        {t('paywall.readsTitle', { count: plans.free.readsPerDay ?? 0 })}
      </Text>
      <Text tone="muted">{t('paywall.readsBody', { when: formatWhen(resetsAt) })}</Text>
      <Plans />
    </View>
  );
}

export function ListeningPaywall({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('paywall.listenTitle')} onClose={onClose}>
      <Text tone="muted">{t('paywall.listenBody')}</Text>
      <Plans />
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  sheet: { gap: space.lg, padding: 20, borderRadius: radius.large, backgroundColor: colors.card },
}));
