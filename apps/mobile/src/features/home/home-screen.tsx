import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api/queries';
import { useAccountId } from '@/api/session';
import { Countries, Moods } from '@/features/browse/ways-in';
import { usePreferences } from '@/features/preferences/preferences';
import { Button } from '@/ui/button';
import { Screen, Scroll } from '@/ui/screen';
import { Loaded, Notice } from '@/ui/states';
import { ReadsBadge } from './reads-badge';
import { SeasonalCard } from './seasonal-card';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const isGuest = useAccountId() === null;
  const isNew = usePreferences(({ hasBeenWelcomed }) => !hasBeenWelcomed);
  const catalogue = useApiQuery('getCatalogue', {});

  if (isGuest && isNew) return <Redirect href="/welcome" />;
  return (
    <Screen
      title={t('common.appName')}
      bar="title"
      action={isGuest ? <Button label={t('signIn.title')} href="/sign-in" /> : <ReadsBadge />}
    >
      <Scroll>
        <Loaded query={catalogue}>
          {({ classics, seasonal, countries }) => (
            <>
              {classics === 0 && (
                <Notice title={t('home.noClassicsTitle')} body={t('home.noClassicsBody')} />
              )}
              {seasonal.poems > 0 && <SeasonalCard picture={seasonal.picture} />}
              <Moods />
              <Countries counts={countries} />
            </>
          )}
        </Loaded>
      </Scroll>
    </Screen>
  );
}
