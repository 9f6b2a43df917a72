import * as SecureStore from 'expo-secure-store';

import { parseOwners, parseSavedSession, type SessionStore } from './saved-session';

const SESSION = 'session';
const ABSENT = 'absent';
const TOKENS = 'tokens';

// A sync that ends after the phone has locked must still be able to store its new tokens.
const write = (key: string, value: object) =>
  SecureStore.setItemAsync(key, JSON.stringify(value), {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });

export const sessionStore: SessionStore = {
  authHeaders: {},
  load: async () => parseSavedSession(await SecureStore.getItemAsync(SESSION)),
  save: (session) => write(SESSION, session),
  loadTokens: async () => JSON.parse((await SecureStore.getItemAsync(TOKENS)) ?? '{}'),
  saveTokens: ({ access_token, refresh_token }) => write(TOKENS, { access_token, refresh_token }),
  async clear() {
    await SecureStore.deleteItemAsync(SESSION);
    await SecureStore.deleteItemAsync(TOKENS);
  },
  loadAbsent: async () => parseOwners(await SecureStore.getItemAsync(ABSENT)),
  saveAbsent: (owners) => write(ABSENT, owners),
  onChangeElsewhere: () => () => {},
};
