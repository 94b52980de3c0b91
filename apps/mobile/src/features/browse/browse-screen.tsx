import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api/queries';
import { Icon } from '@/ui/icon';
import { useInputStyles } from '@/ui/input';
import { Screen, Scroll } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { Countries, Languages, Moods } from './ways-in';

export function BrowseScreen(): ReactNode {
  const { t } = useTranslation();
  const { box } = useInputStyles();
  const catalogue = useApiQuery('getCatalogue', {});
  return (
    <Screen title={t('tabs.browse')} bar="title">
      <Scroll>
        <Tappable href="/search" aria-label={t('search.title')} style={box}>
          <Icon name="search" size={20} tone="muted" />
          <Text tone="muted">{t('search.placeholder')}</Text>
        </Tappable>
        <Moods />
        <Loaded query={catalogue}>
          {({ languages, countries }) => (
            <>
              <Languages counts={languages} />
              <Countries counts={countries} />
            </>
          )}
        </Loaded>
      </Scroll>
    </Screen>
  );
}
