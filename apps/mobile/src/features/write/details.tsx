import { maxMoodsPerPoem, moods as allMoods, poemLanguages, type Mood } from '@caesura/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { deviceLanguage } from '@/device/locale';
import { byName, languageName } from '@/i18n/names';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { PickerSheet } from '@/ui/picker-sheet';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { layout } from '@/ui/theme';
import type { Manuscript } from './manuscript';

interface DetailsProps {
  manuscript: Manuscript;
  onChange: (changes: Partial<Manuscript>) => void;
}

/** The chips for a poem's language and moods, and their sheets. */
export function Details({ manuscript: { language, moods }, onChange }: DetailsProps): ReactNode {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'language' | 'moods' | null>(null);
  const close = (): void => setSheet(null);
  const hasRoom = moods.length < maxMoodsPerPoem;

  const toggle = (mood: Mood): void =>
    onChange({
      moods: moods.includes(mood) ? moods.filter((other) => other !== mood) : [...moods, mood],
    });

  return (
    <View style={layout.wrap}>
      <Chip
        label={language ? languageName(language) : t('editor.language')}
        aria-label={
          language
            ? t('editor.languageLabel', { name: languageName(language) })
            : t('editor.language')
        }
        iconAfter="down"
        onPress={() => setSheet('language')}
      />
      {moods.map((mood) => (
        <Chip key={mood} label={t(`moods.${mood}`)} isOn onPress={() => setSheet('moods')} />
      ))}
      {hasRoom && (
        <Chip
          icon="plus"
          label={t('editor.addMood')}
          aria-label={t('editor.addMoodLabel')}
          onPress={() => setSheet('moods')}
        />
      )}

      {sheet === 'language' && (
        <PickerSheet
          title={t('editor.language')}
          options={byName(poemLanguages, languageName, deviceLanguage())}
          value={language}
          onPick={(code) => onChange({ language: code })}
          onClose={close}
        />
      )}
      {sheet === 'moods' && (
        <Sheet title={t('editor.moodsTitle')} onClose={close}>
          <Text tone="muted">{t('editor.moodsLead', { count: maxMoodsPerPoem })}</Text>
          <View style={layout.wrap}>
            {allMoods.map((mood) => {
              const isOn = moods.includes(mood);
              return (
                <Chip
                  key={mood}
                  role="checkbox"
                  aria-checked={isOn}
                  isOn={isOn}
                  disabled={!isOn && !hasRoom}
                  label={t(`moods.${mood}`)}
                  onPress={() => toggle(mood)}
                />
              );
            })}
          </View>
          <Button kind="filled" label={t('common.done')} onPress={close} />
        </Sheet>
      )}
    </View>
  );
}
