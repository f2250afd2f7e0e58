import { keyValue } from './key-value';
import type { TokenVault } from './ports';

const TOKENS_KEY = 'tokens';
const DEVICE_KEY = 'deviceId';

export const vault: TokenVault = {
  read: async () => JSON.parse((await keyValue.get(TOKENS_KEY)) ?? 'null'),
  write: (tokens) => keyValue.set(TOKENS_KEY, JSON.stringify(tokens)),
  clear: () => keyValue.remove(TOKENS_KEY),
  readDeviceId: () => keyValue.get(DEVICE_KEY),
  writeDeviceId: (id) => keyValue.set(DEVICE_KEY, id),
};
