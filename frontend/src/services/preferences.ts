import * as SecureStore from 'expo-secure-store';

/** Small choices of this device. They are read at once, so that no screen first shows another. */
export const preferences = {
  get: (key: string) => SecureStore.getItem(key),
  set: (key: string, value: string) =>
    SecureStore.setItem(key, value, { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK }),
};
