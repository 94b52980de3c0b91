import * as SecureStore from 'expo-secure-store';
import type { Vault } from './types';

const key = 'caesura.session';
// A backup restored to a second phone must not clone the sign-in.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const vault: Vault = {
  read: () => SecureStore.getItemAsync(key, options),
  write: (value) =>
    value === null
      ? SecureStore.deleteItemAsync(key, options)
      : SecureStore.setItemAsync(key, value, options),
  // A phone runs one copy of the app, so there is nobody to watch or wait for.
  watch: () => undefined,
  exclusively: (task) => task(),
};
