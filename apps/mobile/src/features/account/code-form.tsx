import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { call } from '@/api/client';
import { describeFailure } from '@/i18n/problems';
import { Button } from '@/ui/button';
import { Problem, Text } from '@/ui/text';
import { CodeField, EmailField, PasswordField, withoutSpaces } from './fields';
import { useSubmit } from './use-submit';

export interface Credentials {
  email: string;
  code: string;
  password: string;
}

export const noCredentials: Credentials = { email: '', code: '', password: '' };

const sendCode = (email: string): Promise<void> =>
  call('sendCode', { body: { email: email.trim() } });

interface CodeFormProps {
  action: string;
  isAddressKnown?: boolean;
  asksForPassword?: boolean;
  onCode: (credentials: Credentials) => Promise<void>;
}

/** Mails a code and takes it back: for signing in, resetting a password and confirming an address. */
export function CodeForm({
  action,
  isAddressKnown = false,
  asksForPassword = false,
  onCode,
}: CodeFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useFormContext<Credentials>();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const sendAgain = useMutation({ mutationFn: sendCode, onSuccess: () => form.resetField('code') });

  const { submit, isBusy, problem } = useSubmit(form, async ({ email, code, password }) => {
    if (sentTo) return onCode({ email: sentTo, code: withoutSpaces(code), password });
    await sendCode(email);
    setSentTo(email.trim());
  });

  if (!sentTo) {
    return (
      <>
        <Text tone="muted">{t('code.lead')}</Text>
        {!isAddressKnown && <EmailField onSubmitEditing={submit} />}
        <Problem>{problem}</Problem>
        <Button kind="filled" label={t('code.send')} isBusy={isBusy} onPress={submit} />
      </>
    );
  }
  return (
    <>
      <Text aria-live="polite" tone="muted">
        {t(sendAgain.isSuccess ? 'code.sentAgain' : 'code.sent', { email: sentTo })}
      </Text>
      <CodeField onSubmitEditing={asksForPassword ? () => form.setFocus('password') : submit} />
      {asksForPassword && (
        <PasswordField label={t('fields.newPassword')} isNew onSubmitEditing={submit} />
      )}
      <Problem>{sendAgain.error ? describeFailure(sendAgain.error) : problem}</Problem>
      <Button kind="filled" label={action} isBusy={isBusy} onPress={submit} />
      <Button
        label={t('code.sendAgain')}
        isBusy={sendAgain.isPending}
        onPress={() => sendAgain.mutate(sentTo)}
      />
    </>
  );
}
