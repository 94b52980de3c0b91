import { QueryClientProvider } from '@tanstack/react-query';
import { SplashScreen, Stack } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { queryClient } from '@/api/cache';
import { restoreSession } from '@/api/session';
import { fonts } from '@/device/fonts';
import { useTimeZoneSync } from '@/features/account/me';
import { restorePreferences } from '@/features/preferences/preferences';
import '@/i18n';
import { Themed } from './themed';

void SplashScreen.preventAutoHideAsync();

export function RootLayout(): ReactNode {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    // The app opens even if a font or the stored choices cannot be read.
    void Promise.allSettled([restoreSession(), restorePreferences(), fonts.load()]).then(() => {
      setIsReady(true);
      SplashScreen.hide();
    });
  }, []);

  if (!isReady) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <Themed>
        <TimeZoneSync />
        <ScreenStack />
      </Themed>
    </QueryClientProvider>
  );
}

function TimeZoneSync(): ReactNode {
  useTimeZoneSync();
  return null;
}

/** Each screen draws its own top bar. */
export function ScreenStack(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
