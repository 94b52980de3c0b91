import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { queryClient } from '@/api/cache';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/states';
import { layout, useColors } from '@/ui/theme';
import { Themed } from './themed';

function Apology({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const { background } = useColors();
  const startOver = (): void => {
    // The cause may be a cached reply.
    queryClient.clear();
    void retry();
  };
  return (
    <View style={[styles.screen, { backgroundColor: background }]}>
      <View style={layout.column}>
        <Notice title={t('crash.title')} body={t('crash.body')}>
          <Button kind="filled" label={t('common.retry')} onPress={startOver} />
        </Notice>
      </View>
    </View>
  );
}

/** Stands in for the whole app, so it brings its own theme. */
export function CrashScreen(props: ErrorBoundaryProps): ReactNode {
  return (
    <Themed>
      <Apology {...props} />
    </Themed>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, justifyContent: 'center' } });
