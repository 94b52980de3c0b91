import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { PaintChrome } from './types';

export const paintChrome: PaintChrome = ({ scheme, background }) => {
  Appearance.setColorScheme(scheme ?? 'unspecified');
  void setBackgroundColorAsync(background);
};
