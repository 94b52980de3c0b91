import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { failedWith } from '@/api/api-error';
import { useAccountId } from '@/api/session';
import { SignInFirst } from '@/features/account/sign-in-first';
import { parsePlace, poemPath, type ListPlace } from '@/features/browse/list-place';
import { Listen } from '@/features/listen/listen';
import { Button } from '@/ui/button';
import { Screen, Scroll } from '@/ui/screen';
import { Loaded, Notice } from '@/ui/states';
import { Neighbours } from './neighbours';
import { PoemPage } from './poem-page';
import { TextSettings } from './text-settings';
import { useOpening } from './use-opening';

function Reader({ id, place }: { id: string; place: ListPlace | null }): ReactNode {
  const { t } = useTranslation();
  const opening = useOpening(id);
  const { poem, card } = opening.data ?? {};
  return (
    <Screen
      title={(poem ?? card)?.title ?? t('reader.title')}
      action={poem && <TextSettings />}
      footer={poem && <Listen poem={poem} />}
    >
      <Scroll>
        {failedWith(opening.error, 'not_found', 'invalid_request') ? (
          <Notice title={t('reader.goneTitle')} body={t('failures.not_found')}>
            <Button kind="outlined" label={t('common.goHome')} href="/" replace />
          </Notice>
        ) : (
          <Loaded query={opening}>{(decision) => <PoemPage decision={decision} />}</Loaded>
        )}
        {place && !opening.isPending && <Neighbours poemId={id} place={place} />}
      </Scroll>
    </Screen>
  );
}

export function ReaderScreen(): ReactNode {
  const { id, ...params } = useLocalSearchParams<{ id: string }>();
  const place = parsePlace(params);
  if (useAccountId() === null) return <SignInFirst next={poemPath(id, place)} />;
  return <Reader key={id} id={id} place={place} />;
}
