import { plans } from '@caesura/domain';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { prefer, usePreferences } from '@/features/preferences/preferences';
import { Button } from '@/ui/button';
import { Picture } from '@/ui/picture';
import { Screen, Scroll } from '@/ui/screen';
import { Text, Title } from '@/ui/text';
import { radius, space } from '@/ui/theme';
import { SignInButtons } from './sign-in-buttons';

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  if (usePreferences(({ hasBeenWelcomed }) => hasBeenWelcomed)) return <Redirect href="/" />;
  return (
    <Screen title={t('common.appName')} bar="none">
      <Scroll isNarrow>
        <View style={styles.page}>
          <Picture mood="night" style={styles.picture} />
          <View style={styles.group}>
            <Title>{t('common.appName')}</Title>
            <Text variant="byline" tone="accent">
              {t('welcome.pitch')}
            </Text>
            <Text tone="muted">{t('welcome.details', { count: plans.free.readsPerDay ?? 0 })}</Text>
          </View>
          <View style={styles.group}>
            <SignInButtons />
            <Button
              label={t('welcome.lookAround')}
              onPress={() => prefer({ hasBeenWelcomed: true })}
            />
          </View>
        </View>
      </Scroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', gap: space.xl, paddingTop: space.xl },
  picture: { flexGrow: 1, minHeight: 120, maxHeight: 380, borderRadius: radius.large },
  group: { gap: space.sm },
});
