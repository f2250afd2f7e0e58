import Storage from 'expo-sqlite/kv-store';

/** A few small values that belong to the phone and not to an account. A background task can read them. */
export const keyValue = {
  get: (key: string): Promise<string | null> => Storage.getItemAsync(key),
  set: (key: string, value: string): Promise<void> => Storage.setItemAsync(key, value),
  remove: async (key: string): Promise<void> => void (await Storage.removeItemAsync(key)),
};
