import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Switch, View } from 'react-native';
import { prefer, textSizes, usePreferences } from '@/features/preferences/preferences';
import { ThemeChoice } from '@/features/preferences/theme-choice';
import { IconButton } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { layout, useColors } from '@/ui/theme';

function Size(): ReactNode {
  const { t } = useTranslation();
  const percent = usePreferences(({ textSize }) => textSize);
  const smaller = textSizes.filter((size) => size < percent).at(-1);
  const larger = textSizes.find((size) => size > percent);
  return (
    <View style={layout.spread}>
      <Text>{t('reader.size')}</Text>
      <View style={layout.row}>
        <IconButton
          icon="minus"
          label={t('reader.smaller')}
          disabled={!smaller}
          onPress={() => prefer({ textSize: smaller })}
        />
        <Text aria-live="polite" variant="action" centered style={styles.percent}>
          {t('reader.percent', { percent })}
        </Text>
        <IconButton
          icon="plus"
          label={t('reader.larger')}
          disabled={!larger}
          onPress={() => prefer({ textSize: larger })}
        />
      </View>
    </View>
  );
}

function Fit(): ReactNode {
  const { t } = useTranslation();
  const { accent, muted, ink } = useColors();
  const isOn = usePreferences(({ fitLines }) => fitLines);
  // `activeThumbColor` is the web's name for the thumb when it is on.
  const look = {
    trackColor: { true: accent, false: muted },
    thumbColor: ink,
    activeThumbColor: ink,
  };
  return (
    <Tappable
      role="switch"
      aria-checked={isOn}
      aria-label={t('reader.fit')}
      onPress={() => prefer({ fitLines: !isOn })}
      style={layout.spread}
    >
      <View style={layout.fill}>
        <Text>{t('reader.fit')}</Text>
        <Text variant="note" tone="muted">
          {t('reader.fitHint')}
        </Text>
      </View>
      <View {...onlyForShow} style={styles.untouchable}>
        <Switch value={isOn} {...look} />
      </View>
    </Tappable>
  );
}

/** The whole row is the control. */
const onlyForShow = { 'aria-hidden': true, inert: true };

/** The "Aa" button and its sheet. */
export function TextSettings(): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Tappable
        aria-label={t('reader.settings')}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text variant="prose" style={styles.mark}>
          {t('reader.settingsMark')}
        </Text>
      </Tappable>
      {isOpen && (
        <Sheet title={t('reader.settings')} onClose={() => setIsOpen(false)}>
          <Size />
          <View style={layout.spread}>
            <Text>{t('theme.label')}</Text>
            <ThemeChoice />
          </View>
          <Fit />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'flex-end' },
  mark: { fontSize: 19 },
  percent: { minWidth: 48 },
  untouchable: { pointerEvents: 'none' },
});
