import { createContext, useCallback, useSyncExternalStore } from 'react';

import { useProvided } from '@/hooks/use-provided';
import type { OpenSession } from '@/services/session/open-session';
import type { SessionManager, SessionState } from '@/services/session/session-manager';
import { isLive } from '@bookkeeping/core/model';

export const SessionContext = createContext<(SessionState & { manager: SessionManager }) | null>(
  null,
);

export const useSession = () => useProvided(SessionContext);

/** For every screen past sign-in. */
export function useOpenSession(): OpenSession {
  const state = useSession();
  if (state.status !== 'signed-in') throw new Error('This screen needs a signed-in user.');
  return state.session;
}

export const useUserId = () => useOpenSession().saved.userId;

/** A client whose calls carry the user's token. A failed call rejects with an `ApiError`. */
export const useApi = () => useOpenSession().api;

/** Follows a fact about the open session, which is false while there is none. */
function useSessionFact(source: 'engine' | 'books', holds: (session: OpenSession) => boolean) {
  const state = useSession();
  const session = state.status === 'signed-in' ? state.session : null;
  const subscribe = useCallback(
    (listener: () => void) => session?.[source].subscribe(listener) ?? (() => {}),
    [session, source],
  );
  return useSyncExternalStore(subscribe, () => session !== null && holds(session));
}

/** Until this is true, a missing profile may only mean that it has not arrived yet. */
export const useHasDownloaded = () =>
  useSessionFact('engine', ({ engine }) => engine.status().downloaded);

export const useHasProfile = () =>
  useSessionFact('books', ({ books }) => books.rows('profiles').some(isLive));
