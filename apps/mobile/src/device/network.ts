import NetInfo from '@react-native-community/netinfo';
import type { WatchNetwork } from './types';

// NetInfo would otherwise poll a Google address to see whether the internet answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchNetwork: WatchNetwork = (listener) =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
