import type { OwnPoemCard } from '@caesura/contract';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePage } from '@/api/pages';
import { useAccountId } from '@/api/session';
import { SignInButtons } from '@/features/account/sign-in-buttons';
import { poemPath } from '@/features/browse/list-place';
import { usePageNumber } from '@/features/browse/use-page-number';
import { formatDate } from '@/i18n/format';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ChipChoice } from '@/ui/chip';
import { PagedList } from '@/ui/paged-list';
import { Screen, Scroll } from '@/ui/screen';
import { Notice } from '@/ui/states';

const statuses = ['draft', 'published'] as const;

function OwnPoems(): ReactNode {
  const { t } = useTranslation();
  const status =
    useLocalSearchParams<{ status?: string }>().status === 'published' ? 'published' : 'draft';
  const { page, onTurn } = usePageNumber();

  const renderCard = ({
    id,
    title,
    firstLine,
    language,
    updatedAt,
    thumbnailUrl,
  }: OwnPoemCard): ReactNode => (
    <Card
      href={
        status === 'draft'
          ? `/edit/${id}`
          : poemPath(id, { list: 'listOwnPoems', filter: { status }, page })
      }
      title={title || firstLine || t('reader.untitled')}
      language={language}
      note={t('write.edited', { date: formatDate(updatedAt) })}
      pictureUrl={thumbnailUrl}
    />
  );

  return (
    <PagedList
      query={usePage('listOwnPoems', { status }, page)}
      page={page}
      onTurn={onTurn}
      renderItem={renderCard}
      header={
        <ChipChoice
          label={t('write.lists')}
          options={statuses}
          value={status}
          labelOf={(option) => t(`write.${option}`)}
          onChange={(option) => router.setParams({ status: option, page: undefined })}
        />
      }
      empty={
        <Notice title={t(`write.empty.${status}.title`)} body={t(`write.empty.${status}.body`)} />
      }
    />
  );
}

export function WriteScreen(): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useAccountId() !== null;
  return (
    <Screen
      title={t('tabs.write')}
      bar="title"
      action={
        isSignedIn && (
          <Button kind="filled" icon="plus" label={t('write.newPoem')} href="/edit/new" />
        )
      }
    >
      {isSignedIn ? (
        <OwnPoems />
      ) : (
        <Scroll>
          <Notice title={t('write.guestTitle')} body={t('write.guestBody')}>
            <SignInButtons />
          </Notice>
        </Scroll>
      )}
    </Screen>
  );
}
