import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFreshMe } from '@/features/account/me';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';

export function ReadsBadge(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: me } = useFreshMe();
  const limit = me?.entitlements.readsPerDay ?? null;
  const remaining = me?.readsRemaining ?? null;
  if (limit === null || remaining === null) return null;
  return (
    <View
      accessible
      role="status"
      aria-label={t('home.readsLeftLabel', { remaining, limit })}
      style={styles.badge}
    >
      {Array.from({ length: limit }, (_, read) => (
        <View key={read} style={[styles.dot, read < remaining && styles.unspent]} />
      ))}
      <Text variant="note" tone="muted" maxFontSizeMultiplier={1.4} style={styles.words}>
        {t('home.readsLeft', { remaining, limit })}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  dot: {
    width: 7,
    height: 7,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.muted,
  },
  unspent: { backgroundColor: colors.accent, borderColor: colors.accent },
  words: { marginLeft: space.xs },
}));
