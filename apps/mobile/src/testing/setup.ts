import { queryClient } from '@/api/cache';
import { useSession } from '@/api/session';
import { usePreferences } from '@/features/preferences/preferences';
import { resetPhone } from './phone';

jest.mock('expo-secure-store', () => jest.requireActual('./phone').secureStore);
jest.mock('expo-audio', () => jest.requireActual('./phone').audio);
jest.mock('expo-speech', () => jest.requireActual('./phone').speech);
jest.mock('expo-localization', () => jest.requireActual('./phone').localization);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

// Nothing is laid out under Jest, and FlashList draws only what fits.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(80),
  };
});

beforeEach(() => {
  resetPhone();
  useSession.setState({ tokens: null });
  usePreferences.setState(usePreferences.getInitialState());
});

afterEach(() => queryClient.clear());
