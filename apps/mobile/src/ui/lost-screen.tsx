import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { Screen, Scroll } from './screen';
import { Notice } from './states';

export function LostScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('lost.title')}>
      <Scroll>
        <Notice title={t('lost.title')} body={t('lost.body')}>
          <Button kind="outlined" label={t('common.goHome')} href="/" replace />
        </Notice>
      </Scroll>
    </Screen>
  );
}
