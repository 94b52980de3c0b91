import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { invalidate } from '@/api/cache';
import { call } from '@/api/client';
import { Button } from '@/ui/button';
import { Problem } from '@/ui/text';
import { PasswordField } from './fields';
import { useSubmit } from './use-submit';

export function NewPasswordForm({ onDone }: { onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const { submit, isBusy, problem } = useSubmit(
    useFormContext<{ password: string }>(),
    async ({ password }) => {
      await call('setPassword', { body: { password } });
      invalidate('getMe');
      onDone();
    },
  );
  return (
    <>
      <PasswordField label={t('fields.newPassword')} isNew onSubmitEditing={submit} />
      <Problem>{problem}</Problem>
      <Button kind="filled" label={t('newPassword.action')} isBusy={isBusy} onPress={submit} />
    </>
  );
}
