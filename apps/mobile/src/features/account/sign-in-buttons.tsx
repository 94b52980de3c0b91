import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';

export function SignInButtons(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Button kind="filled" label={t('signIn.register')} href="/sign-in?step=register" />
      <Button kind="outlined" label={t('signIn.title')} href="/sign-in" />
    </>
  );
}
