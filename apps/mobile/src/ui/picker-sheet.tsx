import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { List } from '@/device/list';
import type { Named } from '@/i18n/names';
import { Icon } from './icon';
import { SearchInput } from './input';
import { Row } from './section';
import { Sheet } from './sheet';
import { Notice } from './states';
import { layout } from './theme';

/** A shorter list is quicker to read than to search. */
const searchableFrom = 15;

const plain = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase();

interface PickerSheetProps {
  title: string;
  options: readonly Named[];
  value: string | null;
  onPick: (code: string) => void;
  onClose: () => void;
}

export function PickerSheet({
  title,
  options,
  value,
  onPick,
  onClose,
}: PickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const wanted = plain(typed.trim());
  const matches = options.filter(({ name }) => plain(name).includes(wanted));
  return (
    <Sheet title={title} onClose={onClose} holdsList>
      {options.length >= searchableFrom && (
        <View style={layout.column}>
          <SearchInput label={t('common.find')} value={typed} onChangeText={setTyped} />
        </View>
      )}
      <List
        key={wanted}
        items={matches}
        keyOf={({ code }) => code}
        footer={matches.length === 0 ? <Notice title={t('common.noMatch')} /> : undefined}
        renderItem={({ code, name }) => (
          <View style={layout.column}>
            <Row
              role="radio"
              aria-checked={code === value}
              label={name}
              end={code === value && <Icon name="check" tone="accent" />}
              onPress={() => {
                onPick(code);
                onClose();
              }}
            />
          </View>
        )}
      />
    </Sheet>
  );
}
