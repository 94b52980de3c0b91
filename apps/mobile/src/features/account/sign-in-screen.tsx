import { plans } from '@caesura/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/ui/button';
import { goBack, Screen, Scroll } from '@/ui/screen';
import { Text, Title } from '@/ui/text';
import { layout } from '@/ui/theme';
import { AccountForm } from './account-form';
import { CodeForm, noCredentials, type Credentials } from './code-form';
import { NewPasswordForm } from './new-password-form';
import { PasswordForm } from './password-form';
import { resetPassword, signIn } from './sign-in';
import { TermsNote } from './terms-note';

const titles = {
  password: 'signIn.title',
  register: 'signIn.register',
  code: 'code.title',
  reset: 'reset.title',
  newPassword: 'newPassword.title',
} as const;

type Step = keyof typeof titles;

function SignIn(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ step?: string; next?: string }>();
  const form = useFormContext<Credentials>();
  const [step, setStep] = useState<Step>(params.step === 'register' ? 'register' : 'password');
  // Anyone can write `next` into a link, so it may lead only to the app's own screens.
  const next = /^\/(poem|edit)\//.test(params.next ?? '') ? params.next : undefined;

  const finish = (): void => (next ? router.replace(next) : goBack());

  const go = (to: Step): void => {
    form.reset({ ...noCredentials, email: form.getValues('email') });
    setStep(to);
  };

  const signInWithCode = async ({ email, code }: Credentials): Promise<void> => {
    const { offerNewPassword } = await signIn('verifyCode', { email, code });
    if (offerNewPassword) go('newPassword');
    else finish();
  };

  const toPassword = <Button label={t('signIn.withPassword')} onPress={() => go('password')} />;

  const steps: Record<Step, ReactNode> = {
    password: (
      <>
        {next?.startsWith('/poem/') && (
          <Text tone="muted">{t('signIn.toRead', { count: plans.free.readsPerDay ?? 0 })}</Text>
        )}
        <PasswordForm isNewAccount={false} onDone={finish} />
        <Button kind="outlined" label={t('signIn.register')} onPress={() => go('register')} />
        <View>
          <Button label={t('signIn.withCode')} onPress={() => go('code')} />
          <Button label={t('signIn.forgot')} onPress={() => go('reset')} />
        </View>
      </>
    ),
    register: (
      <>
        <PasswordForm isNewAccount onDone={finish} />
        <Button kind="outlined" label={t('signIn.haveAccount')} onPress={() => go('password')} />
        <TermsNote>{t('signIn.acceptTerms')}</TermsNote>
      </>
    ),
    code: (
      <>
        <CodeForm action={t('signIn.title')} onCode={signInWithCode} />
        {toPassword}
        <TermsNote>{t('signIn.acceptTermsByCode')}</TermsNote>
      </>
    ),
    reset: (
      <>
        <CodeForm
          action={t('reset.action')}
          asksForPassword
          onCode={(credentials) => resetPassword(credentials).then(finish)}
        />
        {toPassword}
      </>
    ),
    newPassword: (
      <>
        <Text tone="muted">{t('newPassword.lead')}</Text>
        <NewPasswordForm onDone={finish} />
        <Button label={t('newPassword.skip')} onPress={finish} />
      </>
    ),
  };

  return (
    <Screen title={t(titles[step])}>
      <Scroll isNarrow>
        <View key={step} style={layout.stack}>
          <Title>{t(titles[step])}</Title>
          {steps[step]}
        </View>
      </Scroll>
    </Screen>
  );
}

export function SignInScreen(): ReactNode {
  return (
    <AccountForm>
      <SignIn />
    </AccountForm>
  );
}
