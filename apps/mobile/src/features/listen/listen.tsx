import type { Poem } from '@caesura/contract';
import { useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { failedWith } from '@/api/api-error';
import { call } from '@/api/client';
import { onlyOnce, useApiQuery } from '@/api/queries';
import { ListeningPaywall } from '@/features/paywall/paywall';
import { describeFailure } from '@/i18n/problems';
import { Button } from '@/ui/button';
import { DevicePlayer } from './device-player';
import { PlayerFrame, PlayerMessage } from './player-parts';
import { RecordingPlayer } from './recording-player';

const pollInterval = 1500;

interface PlayerProps {
  poem: Poem;
  onClose: () => void;
}

function Player({ poem, onClose }: PlayerProps): ReactNode {
  const { t } = useTranslation();
  const {
    data: audio,
    error,
    dataUpdatedAt,
    refetch,
  } = useApiQuery(
    'getAudio',
    { params: { id: poem.id } },
    {
      ...onlyOnce,
      refetchInterval: ({ state }) =>
        state.data?.status === 'pending' && !state.error && pollInterval,
    },
  );

  if (failedWith(error, 'premium_required')) return <ListeningPaywall onClose={onClose} />;
  if (error) return <PlayerMessage text={describeFailure(error)} onRetry={() => void refetch()} />;
  if (audio?.status === 'failed') return <DevicePlayer poem={poem} />;
  if (!audio?.url) return <PlayerMessage text={t('listen.preparing')} isBusy />;
  return <RecordingPlayer poemId={poem.id} first={{ url: audio.url, signedAt: dataUpdatedAt }} />;
}

/** The reader's foot: a Listen button, which a tap turns into the player. */
export function Listen({ poem }: { poem: Poem }): ReactNode {
  const { t } = useTranslation();
  const [isAsked, setIsAsked] = useState(false);
  const permit = useMutation({
    mutationFn: () => call('recordRead', { body: { poemId: poem.id, kind: 'listen' } }),
  });

  const ask = (): void => {
    setIsAsked(true);
    if (poem.canListen) permit.mutate();
  };
  const close = useCallback(() => setIsAsked(false), []);
  // Leaving the poem ends the sound, and coming back does not resume it.
  useFocusEffect(useCallback(() => close, [close]));

  if (!isAsked || !poem.canListen || permit.data?.allowed === false) {
    return (
      <>
        <Button icon="play" label={t('listen.action')} onPress={ask} />
        {isAsked && <ListeningPaywall onClose={close} />}
      </>
    );
  }
  return (
    <PlayerFrame onClose={close}>
      {permit.isSuccess && <Player poem={poem} onClose={close} />}
      {permit.isPending && <PlayerMessage text={t('listen.preparing')} isBusy />}
      {permit.isError && <PlayerMessage text={describeFailure(permit.error)} onRetry={ask} />}
    </PlayerFrame>
  );
}
