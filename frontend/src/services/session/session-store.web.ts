import { WEB_CLIENT_HEADERS } from '@bookkeeping/core/auth';

import { parseOwners, parseSavedSession, type SessionStore } from './saved-session';

const SESSION = 'session';
const ABSENT = 'absent';

/** Stores no token: the refresh token is an HttpOnly cookie, and the access token stays in memory. */
export const sessionStore: SessionStore = {
  authHeaders: WEB_CLIENT_HEADERS,
  load: async () => parseSavedSession(localStorage.getItem(SESSION)),
  save: async (session) => localStorage.setItem(SESSION, JSON.stringify(session)),
  loadTokens: async () => ({}),
  saveTokens: async () => {},
  clear: async () => localStorage.removeItem(SESSION),
  loadAbsent: async () => parseOwners(localStorage.getItem(ABSENT)),
  saveAbsent: async (owners) => localStorage.setItem(ABSENT, JSON.stringify(owners)),
  onChangeElsewhere(listener) {
    const onStorage = ({ key }: StorageEvent) => {
      if (key === SESSION || key === null) listener();
    };
    window.addEventListener('storage', onStorage);
    return () => window.removeEventListener('storage', onStorage);
  },
};
