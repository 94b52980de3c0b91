import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const themeChoices = ['system', 'paper', 'night'] as const;

/** In percent of the usual size. */
export const textSizes = [90, 100, 115, 130, 150, 175, 200];

interface Preferences {
  theme: (typeof themeChoices)[number];
  textSize: number;
  fitLines: boolean;
  hasBeenWelcomed: boolean;
}

const defaults: Preferences = {
  theme: 'system',
  textSize: 100,
  fitLines: true,
  hasBeenWelcomed: false,
};

/** Choices that belong to the device and outlast a sign-out. */
export const usePreferences = create<Preferences>()(
  persist(() => defaults, {
    name: 'caesura.preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function prefer(choices: Partial<Preferences>): void {
  usePreferences.setState(choices);
}

export async function restorePreferences(): Promise<void> {
  await usePreferences.persist.rehydrate();
}
