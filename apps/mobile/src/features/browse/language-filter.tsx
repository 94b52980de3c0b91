import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api/queries';
import { byName, languageName } from '@/i18n/names';
import { Chip } from '@/ui/chip';
import { PickerSheet } from '@/ui/picker-sheet';

const anyLanguage = 'any';

interface LanguageFilterProps {
  isSeasonal: boolean;
  language: string | undefined;
  onChange: (language: string | undefined) => void;
}

/** Offers only languages that have poems. */
export function LanguageFilter({ isSeasonal, language, onChange }: LanguageFilterProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { data } = useApiQuery('getCatalogue', {});
  const codes =
    (isSeasonal ? data?.seasonal.languages : data?.languages.map(({ code }) => code)) ?? [];
  return (
    <>
      <Chip
        label={language ? languageName(language) : t('browse.language')}
        isOn={language !== undefined}
        iconAfter="down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={t('browse.language')}
          options={[
            { code: anyLanguage, name: t('browse.allLanguages') },
            ...byName(codes, languageName),
          ]}
          value={language ?? anyLanguage}
          onPick={(code) => onChange(code === anyLanguage ? undefined : code)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
