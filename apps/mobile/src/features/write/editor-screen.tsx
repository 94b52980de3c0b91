import type { Poem } from '@caesura/contract';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { onlyOnce, useApiQuery } from '@/api/queries';
import { useAccountId } from '@/api/session';
import { SignInFirst } from '@/features/account/sign-in-first';
import { LostScreen } from '@/ui/lost-screen';
import { Screen, Scroll } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { EditorPage } from './editor-page';

function StoredDraft({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const [poem, setPoem] = useState<Poem>();
  const query = useApiQuery('getPoem', { params: { id } }, { ...onlyOnce, enabled: !poem });
  if (!poem && query.data) setPoem(query.data);

  if (!poem) {
    return (
      <Screen title={t('tabs.write')}>
        <Scroll>
          <Loaded query={query}>{() => null}</Loaded>
        </Scroll>
      </Screen>
    );
  }
  if (!poem.isOwn) return <LostScreen />;
  return poem.status === 'published' ? (
    <Redirect href={`/poem/${id}`} />
  ) : (
    <EditorPage poem={poem} />
  );
}

/** Decides once what to open. A later sign-out or change of address must not take typed text away. */
export function EditorScreen(): ReactNode {
  const [id] = useState(useLocalSearchParams<{ id: string }>().id);
  const [wasGuest] = useState(useAccountId() === null);
  if (wasGuest) return <SignInFirst next={`/edit/${id}`} />;
  return id === 'new' ? <EditorPage /> : <StoredDraft id={id} />;
}
