import type { Me } from '@caesura/contract';
import type { Plan } from '@caesura/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Plans } from '@/features/paywall/plans';
import { formatDate } from '@/i18n/format';
import { Icon } from '@/ui/icon';
import { Row, Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

function planOf({ poetTier, readerTier }: Me): Plan {
  if (poetTier === 'premium') return 'poet';
  return readerTier === 'premium' ? 'reader' : 'free';
}

export function PlanSection({ me }: { me: Me }): ReactNode {
  const { t } = useTranslation();
  const [showsPlans, setShowsPlans] = useState(false);
  return (
    <Section title={t('you.plan')}>
      <Text variant="cardTitle">{t(`plans.${planOf(me)}.name`)}</Text>
      <Text variant="note" tone="muted">
        {me.premiumUntil
          ? t('you.until', { date: formatDate(me.premiumUntil) })
          : t('home.readsLeftLabel', {
              remaining: me.readsRemaining ?? 0,
              limit: me.entitlements.readsPerDay ?? 0,
            })}
      </Text>
      <Row
        label={t('you.seePlans')}
        end={<Icon name="forward" size={16} tone="muted" />}
        onPress={() => setShowsPlans(true)}
      />
      {showsPlans && (
        <Sheet title={t('paywall.plansTitle')} onClose={() => setShowsPlans(false)}>
          <Plans />
        </Sheet>
      )}
    </Section>
  );
}
