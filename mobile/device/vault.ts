import * as SecureStore from 'expo-secure-store';
import { keyValue } from './key-value';
import type { TokenVault } from './ports';

const TOKENS_KEY = 'tokens';
const INSTALL_MARKER = 'tokens-are-from-this-install';
// The default can't be read while an iPhone is locked. A token restored to a second phone would be used twice.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const clear = (): Promise<void> => SecureStore.deleteItemAsync(TOKENS_KEY, OPTIONS);

export const vault: TokenVault = {
  async read() {
    // The iOS keychain outlives an uninstall.
    if ((await keyValue.get(INSTALL_MARKER)) === null) await clear();
    return JSON.parse((await SecureStore.getItemAsync(TOKENS_KEY, OPTIONS)) ?? 'null');
  },
  async write(tokens) {
    await keyValue.set(INSTALL_MARKER, 'yes');
    await SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), OPTIONS);
  },
  clear,
};
