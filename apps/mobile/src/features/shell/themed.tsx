import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { paintChrome } from '@/device/chrome';
import { usePreferences } from '@/features/preferences/preferences';
import { ThemeContext, themes } from '@/ui/theme';

const schemes = { system: null, paper: 'light', night: 'dark' } as const;

export function Themed({ children }: { children: ReactNode }): ReactNode {
  const scheme = schemes[usePreferences(({ theme }) => theme)];
  const deviceScheme = useColorScheme();
  const isDark = (scheme ?? deviceScheme) === 'dark';
  const name = isDark ? 'night' : 'paper';
  const { background, accent } = themes[name];

  useEffect(() => paintChrome({ scheme, background, accent }), [scheme, background, accent]);

  const navigationTheme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background } };
  }, [isDark, background]);

  return (
    <ThemeContext value={name}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
    </ThemeContext>
  );
}
