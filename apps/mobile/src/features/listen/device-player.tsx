import type { Poem } from '@caesura/contract';
import { parseVerse } from '@caesura/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { onlyOnce } from '@/api/queries';
import { findVoice, speak, type Voice } from '@/device/voice';
import { languageName } from '@/i18n/names';
import { Text } from '@/ui/text';
import { Controls, PlayerMessage } from './player-parts';

/** Line by line, because speech engines fall silent on long texts and Android's cannot resume. */
function Recital({ body, voice }: { body: string; voice: Voice }): ReactNode {
  const { t } = useTranslation();
  const lines = useMemo(() => parseVerse(body).flatMap((stanza) => stanza.lines), [body]);
  const [position, setPosition] = useState(0);
  const [state, setState] = useState<'playing' | 'paused' | 'failed'>('playing');
  const line = state === 'playing' ? lines[position] : undefined;

  useEffect(() => {
    if (!line) return;
    return speak(line.text, voice, {
      onDone: () => setPosition(line.index + 1),
      onError: () => setState('failed'),
    });
  }, [line, voice]);

  const toggle = (): void => {
    setState(line ? 'paused' : 'playing');
    if (position === lines.length) setPosition(0);
  };

  if (state === 'failed') return <PlayerMessage text={t('listen.failed')} onRetry={toggle} />;
  const figures = {
    position: String(Math.min(position + 1, lines.length)),
    length: String(lines.length),
  };
  return (
    <>
      <Controls
        playback={{
          isPlaying: line !== undefined,
          position,
          length: lines.length,
          toggle,
          seek: (place) => setPosition(Math.round(place)),
        }}
        labels={{ ...figures, spoken: t('listen.line', figures) }}
      />
      <Text variant="tab" tone="muted" centered>
        {t('listen.deviceVoice')}
      </Text>
    </>
  );
}

/** Reads a poem for which the server could make no recording. */
export function DevicePlayer({ poem }: { poem: Poem }): ReactNode {
  const { t } = useTranslation();
  const language = poem.language ?? '';
  const { data: voice } = useQuery({
    ...onlyOnce,
    queryKey: ['deviceVoice', language],
    queryFn: () => findVoice(language),
  });
  if (voice === undefined) return <PlayerMessage text={t('listen.preparing')} isBusy />;
  if (voice === null)
    return <PlayerMessage text={t('listen.noVoice', { language: languageName(language) })} />;
  return <Recital body={poem.body ?? ''} voice={voice} />;
}
