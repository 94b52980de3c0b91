import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { SeekBar } from '@/device/seek-bar';
import { Button, IconButton } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { layout, radius, space, themedStyles, touchTarget, useColors } from '@/ui/theme';

export function PlayerFrame({
  onClose,
  children,
}: {
  onClose: () => void;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View style={layout.fill}>{children}</View>
      <IconButton icon="close" label={t('listen.close')} onPress={onClose} />
    </View>
  );
}

interface PlayerMessageProps {
  text: string;
  isBusy?: boolean;
  onRetry?: () => void;
}

export function PlayerMessage({ text, isBusy = false, onRetry }: PlayerMessageProps): ReactNode {
  const { t } = useTranslation();
  const { accent } = useColors();
  return (
    <View style={layout.row}>
      {isBusy && <ActivityIndicator color={accent} />}
      <Text role="status" aria-live="polite" variant="note" tone="muted" style={layout.fill}>
        {text}
      </Text>
      {onRetry && <Button label={t('common.retry')} onPress={onRetry} />}
    </View>
  );
}

export interface Playback {
  isPlaying: boolean;
  position: number;
  length: number;
  toggle: () => void;
  seek: (position: number) => void;
}

interface ControlsProps {
  playback: Playback;
  /** The figures at either end of the bar, and the two as a screen reader says them. */
  labels: { position: string; length: string; spoken: string };
}

export function Controls({ playback, labels }: ControlsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { accent, rule } = useColors();
  const action = playback.isPlaying ? 'pause' : 'play';
  return (
    <View style={layout.row}>
      <Tappable aria-label={t(`listen.${action}`)} onPress={playback.toggle} style={styles.toggle}>
        <Icon name={action} size={22} tone="background" />
      </Tappable>
      <Text aria-hidden variant="note" tone="muted" style={styles.figure}>
        {labels.position}
      </Text>
      <SeekBar
        label={t('listen.position')}
        value={playback.position}
        valueText={labels.spoken}
        max={playback.length}
        color={accent}
        trackColor={rule}
        style={styles.bar}
        onSeek={playback.seek}
      />
      <Text aria-hidden variant="note" tone="muted" style={styles.figure}>
        {labels.length}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md },
  toggle: {
    alignItems: 'center',
    marginRight: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  figure: { fontVariant: ['tabular-nums'] },
  bar: { flex: 1, height: touchTarget },
}));
