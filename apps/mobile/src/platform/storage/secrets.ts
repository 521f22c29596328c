import * as SecureStore from 'expo-secure-store';

// Secrets stay out of backups, and stay readable while a sync finishes behind the lock screen.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = async (key: string): Promise<string | undefined> =>
  (await SecureStore.getItemAsync(key, options)) ?? undefined;

/** Undefined removes the secret. */
export const writeSecret = (key: string, value: string | undefined): Promise<void> =>
  value === undefined
    ? SecureStore.deleteItemAsync(key, options)
    : SecureStore.setItemAsync(key, value, options);
