import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBrowserExitGuard } from '@/device/browser-exit';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

/** Asks before any way out of the screen: its back button, a swipe, the system's or the browser's. */
export function LeaveGuard({ isGuarded }: { isGuarded: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [exit, setExit] = useState<{ leave: () => void; isAgreed: boolean } | null>(null);
  const ask = useCallback((leave: () => void) => setExit({ leave, isAgreed: false }), []);
  const mustAsk = isGuarded && !exit?.isAgreed;

  usePreventRemove(mustAsk, ({ data }) => ask(() => navigation.dispatch(data.action)));
  useBrowserExitGuard(mustAsk, ask);

  // In an effect, so that both guards are down by then.
  useEffect(() => {
    if (exit?.isAgreed) exit.leave();
  }, [exit]);

  if (!exit || exit.isAgreed) return null;
  const stay = (): void => setExit(null);
  return (
    <Sheet title={t('leave.title')} onClose={stay}>
      <Text tone="muted">{t('leave.body')}</Text>
      <Button kind="filled" label={t('leave.stay')} onPress={stay} />
      <Button label={t('leave.discard')} onPress={() => setExit({ ...exit, isAgreed: true })} />
    </Sheet>
  );
}
