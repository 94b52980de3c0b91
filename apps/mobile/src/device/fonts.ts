import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_400Regular_Italic } from '@expo-google-fonts/literata/400Regular_Italic';
import { Literata_500Medium } from '@expo-google-fonts/literata/500Medium';
import { loadAsync } from 'expo-font';
import type { Fonts } from './types';

export const fonts: Fonts = {
  load: () => loadAsync({ Literata_400Regular, Literata_400Regular_Italic, Literata_500Medium }),
  family: (name) => name,
};
