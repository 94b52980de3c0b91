import { paidPlans } from '@caesura/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';

export function Plans(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.plans}>
      {paidPlans.map((plan) => (
        <View key={plan} style={styles.plan}>
          <Text variant="cardTitle">{t(`plans.${plan}.name`)}</Text>
          <Text variant="note" tone="muted">
            {t(`plans.${plan}.offer`)}
          </Text>
        </View>
      ))}
      <Text variant="note" tone="muted" centered>
        {t('paywall.notOnSale')}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  plans: { gap: space.md },
  plan: {
    gap: 2,
    padding: space.lg,
    borderRadius: radius.small,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.background,
  },
}));
