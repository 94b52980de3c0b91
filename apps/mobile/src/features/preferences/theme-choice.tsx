import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipChoice } from '@/ui/chip';
import { prefer, themeChoices, usePreferences } from './preferences';

export function ThemeChoice(): ReactNode {
  const { t } = useTranslation();
  const chosen = usePreferences(({ theme }) => theme);
  return (
    <ChipChoice
      label={t('theme.label')}
      options={themeChoices}
      value={chosen}
      labelOf={(theme) => t(`theme.${theme}`)}
      onChange={(theme) => prefer({ theme })}
    />
  );
}
