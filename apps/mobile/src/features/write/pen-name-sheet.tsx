import { countryCodes, textRules } from '@caesura/domain';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { invalidate } from '@/api/cache';
import { call } from '@/api/client';
import { deviceCountry } from '@/device/locale';
import { byName, countryName } from '@/i18n/names';
import { describeFailure } from '@/i18n/problems';
import { Button } from '@/ui/button';
import { Field, Labelled } from '@/ui/field';
import { Icon } from '@/ui/icon';
import { useInputStyles } from '@/ui/input';
import { PickerSheet } from '@/ui/picker-sheet';
import { Sheet } from '@/ui/sheet';
import { Tappable } from '@/ui/tappable';
import { Problem, Text } from '@/ui/text';
import { layout } from '@/ui/theme';

interface PenName {
  penName: string;
  country: string;
}

function CountryField(): ReactNode {
  const { t } = useTranslation();
  const { box } = useInputStyles();
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController<PenName>({
    name: 'country',
    rules: { required: t('input.required') },
  });
  const name = field.value ? countryName(field.value) : t('penName.chooseCountry');
  return (
    <Labelled label={t('penName.country')} problem={fieldState.error?.message}>
      <Tappable
        aria-label={t('penName.countryLabel', { name })}
        onPress={() => setIsOpen(true)}
        style={box}
      >
        <Text tone={field.value ? 'ink' : 'muted'} style={layout.fill}>
          {name}
        </Text>
        <Icon name="down" size={16} />
      </Tappable>
      {isOpen && (
        <PickerSheet
          title={t('penName.country')}
          options={byName(countryCodes, countryName, deviceCountry())}
          value={field.value}
          onPick={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Labelled>
  );
}

/** Makes the poet page, at the first publication. */
export function PenNameSheet({ onAnswer }: { onAnswer: (isGiven: boolean) => void }): ReactNode {
  const { t } = useTranslation();
  const form = useForm<PenName>({
    defaultValues: {
      penName: '',
      country: countryCodes.find((code) => code === deviceCountry()) ?? '',
    },
  });
  const save = useMutation({
    mutationFn: (body: PenName) => call('savePoet', { body }),
    onSuccess: () => invalidate('getMe'),
  });
  // Given here, the callback is dropped if the sheet is closed meanwhile.
  const submit = form.handleSubmit((values) =>
    save.mutate(values, { onSuccess: () => onAnswer(true) }),
  );
  return (
    <Sheet title={t('penName.title')} onClose={() => onAnswer(false)}>
      <FormProvider {...form}>
        <Text tone="muted">{t('penName.lead')}</Text>
        <Field
          name="penName"
          rule={textRules.penName}
          tidy={(text) => text.trim()}
          label={t('penName.name')}
          autoCapitalize="words"
        />
        <CountryField />
        <Problem>{save.error && describeFailure(save.error)}</Problem>
        <Button
          kind="filled"
          label={t('penName.action')}
          isBusy={save.isPending}
          onPress={() => void submit()}
        />
      </FormProvider>
    </Sheet>
  );
}
