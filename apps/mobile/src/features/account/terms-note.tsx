import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';

export function TermsNote({ children }: { children: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <Text variant="note" tone="muted" centered>
        {children}
      </Text>
      <Button label={t('signIn.readTerms')} href="/terms" />
    </View>
  );
}
