import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isOutage } from '@/api/api-error';
import { signOut, useAccountId } from '@/api/session';
import { ThemeChoice } from '@/features/preferences/theme-choice';
import { Button } from '@/ui/button';
import { Screen, Scroll } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Loaded, Notice } from '@/ui/states';
import { layout } from '@/ui/theme';
import { AccountSection } from './account-section';
import { useFreshMe } from './me';
import { PlanSection } from './plan-section';
import { SignInButtons } from './sign-in-buttons';

export function YouScreen(): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useAccountId() !== null;
  const query = useFreshMe();
  return (
    <Screen title={t('tabs.you')} bar="title">
      <Scroll>
        {isSignedIn ? (
          <Loaded
            query={query}
            failureTitle={isOutage(query.error) ? t('signIn.unavailable') : undefined}
          >
            {(me) => (
              <>
                <AccountSection me={me} />
                <PlanSection me={me} />
              </>
            )}
          </Loaded>
        ) : (
          <Notice title={t('you.guestTitle')} body={t('you.guestBody')}>
            <SignInButtons />
          </Notice>
        )}
        <Section title={t('theme.label')}>
          <ThemeChoice />
        </Section>
        <Section title={t('common.appName')}>
          <Button label={t('signIn.readTerms')} href="/terms" style={layout.start} />
          {isSignedIn && (
            <Button label={t('you.signOut')} onPress={() => void signOut()} style={layout.start} />
          )}
        </Section>
      </Scroll>
    </Screen>
  );
}
