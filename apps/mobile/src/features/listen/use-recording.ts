import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { call } from '@/api/client';
import type { Playback } from './player-parts';

export interface SignedUrl {
  url: string;
  signedAt: number;
}

/** A minute short of the fifteen that the server signs for. */
const trustedFor = 14 * 60_000;
/** A failure this soon after signing is not the signature's fault. */
const justSigned = 10_000;

/** Plays from the moment it is mounted, which only a tap on Listen brings about. */
export function useRecording(poemId: string, first: SignedUrl): Playback & { hasFailed: boolean } {
  const player = useAudioPlayer(first.url, { updateInterval: 200 });
  const status = useAudioPlayerStatus(player);
  const [hasFailed, setHasFailed] = useState(false);
  const live = useRef({ signedAt: first.signedAt, place: 0, wantsSound: true, isMounted: true });
  const isPlaying = status.playing || !player.paused;

  const goTo = async (place: number, wantsSound: boolean, mustRenew: boolean): Promise<void> => {
    const state = Object.assign(live.current, { place, wantsSound });
    try {
      if (mustRenew || Date.now() - state.signedAt > trustedFor) {
        const { url } = await call('getAudio', { params: { id: poemId } });
        if (!state.isMounted) return;
        if (!url) throw new Error('The recording is gone');
        state.signedAt = Date.now();
        player.replace(url);
      }
      await player.seekTo(place);
      if (state.wantsSound && state.isMounted) player.play();
      setHasFailed(false);
    } catch {
      setHasFailed(true);
    }
  };

  const recover = useEffectEvent(() => {
    const { signedAt, place, wantsSound } = live.current;
    if (Date.now() - signedAt < justSigned) setHasFailed(true);
    else void goTo(place, wantsSound, true);
  });

  useEffect(() => {
    const state = Object.assign(live.current, { isMounted: true });
    const listener = player.addListener(
      'playbackStatusUpdate',
      ({ error, playing, currentTime, didJustFinish }) => {
        if (error) recover();
        else if (didJustFinish) state.wantsSound = false;
        else if (playing) state.place = currentTime;
      },
    );
    // An iPhone's mute switch should not silence what was asked for.
    void setAudioModeAsync({ playsInSilentMode: true });
    player.play();
    return () => {
      state.isMounted = false;
      listener.remove();
    };
  }, [player]);

  const toggle = (): void => {
    if (hasFailed) {
      void goTo(live.current.place, true, true);
    } else if (isPlaying) {
      live.current.wantsSound = false;
      player.pause();
    } else {
      const isAtEnd = status.duration > 0 && status.currentTime >= status.duration - 0.1;
      void goTo(isAtEnd ? 0 : status.currentTime, true, false);
    }
  };

  return {
    isPlaying,
    hasFailed,
    position: status.currentTime,
    length: status.duration,
    toggle,
    seek: (place) => void goTo(place, isPlaying, false),
  };
}
