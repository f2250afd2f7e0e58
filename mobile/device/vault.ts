import * as SecureStore from 'expo-secure-store';
import type { TokenVault } from './ports';

const TOKENS_KEY = 'tokens';
const DEVICE_KEY = 'deviceId';
// The default can't be read while an iPhone is locked. A token restored to a second phone would be used twice.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const vault: TokenVault = {
  read: async () => JSON.parse((await SecureStore.getItemAsync(TOKENS_KEY, OPTIONS)) ?? 'null'),
  write: (tokens) => SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(TOKENS_KEY, OPTIONS),
  readDeviceId: () => SecureStore.getItemAsync(DEVICE_KEY, OPTIONS),
  writeDeviceId: (id) => SecureStore.setItemAsync(DEVICE_KEY, id, OPTIONS),
};
