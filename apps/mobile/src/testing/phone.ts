// Stand-ins for the native modules, written from their type declarations.
import { useEffect, useState, useSyncExternalStore } from 'react';

class Player {
  status = {
    playing: false,
    currentTime: 0,
    duration: 30,
    didJustFinish: false,
    error: null as string | null,
  };
  isReleased = false;
  private listeners = new Set<(status: Player['status']) => void>();

  constructor(public source: string) {}

  get paused() {
    return !this.status.playing;
  }
  report(change: Partial<Player['status']>) {
    this.status = { ...this.status, error: null, ...change };
    this.listeners.forEach((listener) => listener(this.status));
  }
  addListener(_event: string, listener: (status: Player['status']) => void) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }
  play = () => this.report({ playing: true });
  pause = () => this.report({ playing: false });
  seekTo = async (currentTime: number) => this.report({ currentTime });
  replace(source: string) {
    this.source = source;
    this.report({ playing: false, currentTime: 0 });
  }
}

const freshPhone = () => ({
  keychain: new Map<string, string>(),
  timeZone: 'Europe/Berlin',
  players: [] as Player[],
  voices: [] as { identifier: string; language: string }[],
  spoken: [] as { text: string; voice: string; onDone: () => void }[],
});

export const phone = freshPhone();

export function resetPhone() {
  Object.assign(phone, freshPhone());
}

export const secureStore = {
  getItemAsync: async (key: string) => phone.keychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void phone.keychain.set(key, value),
  deleteItemAsync: async (key: string) => void phone.keychain.delete(key),
};

export const localization = {
  getCalendars: () => [{ timeZone: phone.timeZone }],
  getLocales: () => [{ languageTag: 'en-IE', languageCode: 'en', regionCode: 'IE' }],
};

export const audio = {
  setAudioModeAsync: async () => undefined,
  useAudioPlayer(source: string) {
    const [player] = useState(() => new Player(source));
    useEffect(() => {
      phone.players.push(player);
      return () => void Object.assign(player, { isReleased: true });
    }, [player]);
    return player;
  },
  useAudioPlayerStatus: (player: Player) =>
    useSyncExternalStore(
      (listener) => player.addListener('playbackStatusUpdate', listener).remove,
      () => player.status,
    ),
};

export const speech = {
  VoiceQuality: { Enhanced: 'Enhanced' },
  getAvailableVoicesAsync: async () => phone.voices,
  speak: (text: string, options: { voice: string; onDone: () => void }) =>
    phone.spoken.push({ text, ...options }),
  stop: jest.fn(),
};
