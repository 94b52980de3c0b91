import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from './text';
import { space, themedStyles } from './theme';

const watch = (onChange: () => void): (() => void) => onlineManager.subscribe(onChange);

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useSyncExternalStore(watch, () => onlineManager.isOnline());
  if (isOnline) return null;
  return (
    <Text
      role="status"
      aria-live="polite"
      variant="note"
      tone="background"
      centered
      style={styles.banner}
    >
      {t('common.offline')}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: { backgroundColor: colors.ink, padding: space.xs },
}));
