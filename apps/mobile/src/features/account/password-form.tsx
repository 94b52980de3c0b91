import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { Problem } from '@/ui/text';
import { EmailField, PasswordField } from './fields';
import { signIn } from './sign-in';
import { useSubmit } from './use-submit';

interface PasswordFormProps {
  isNewAccount: boolean;
  onDone: () => void;
}

export function PasswordForm({ isNewAccount, onDone }: PasswordFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useFormContext<{ email: string; password: string }>();
  const { submit, isBusy, problem } = useSubmit(form, async ({ email, password }) => {
    await signIn(isNewAccount ? 'register' : 'logIn', { email: email.trim(), password });
    onDone();
  });
  return (
    <>
      <EmailField onSubmitEditing={() => form.setFocus('password')} />
      <PasswordField label={t('fields.password')} isNew={isNewAccount} onSubmitEditing={submit} />
      <Problem>{problem}</Problem>
      <Button
        kind="filled"
        label={t(isNewAccount ? 'signIn.registerAction' : 'signIn.title')}
        isBusy={isBusy}
        onPress={submit}
      />
    </>
  );
}
