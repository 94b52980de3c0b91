import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Scroll } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text, Title } from '@/ui/text';

const parts = ['poems', 'conduct', 'data', 'classics'] as const;

export function TermsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('terms.title')}>
      <Scroll>
        <Title>{t('terms.title')}</Title>
        {parts.map((part) => (
          <Section key={part} title={t(`terms.${part}.title`)}>
            <Text variant="prose">{t(`terms.${part}.body`)}</Text>
          </Section>
        ))}
      </Scroll>
    </Screen>
  );
}
