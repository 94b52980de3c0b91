import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatSeconds } from '@/i18n/format';
import { Controls, PlayerMessage } from './player-parts';
import { useRecording, type SignedUrl } from './use-recording';

export function RecordingPlayer({
  poemId,
  first,
}: {
  poemId: string;
  first: SignedUrl;
}): ReactNode {
  const { t } = useTranslation();
  const playback = useRecording(poemId, first);
  if (playback.hasFailed)
    return <PlayerMessage text={t('listen.failed')} onRetry={playback.toggle} />;
  const times = {
    position: formatSeconds(playback.position),
    length: formatSeconds(playback.length),
  };
  return <Controls playback={playback} labels={{ ...times, spoken: t('listen.time', times) }} />;
}
