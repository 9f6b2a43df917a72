import { createContext, useCallback, useSyncExternalStore } from 'react';

import { useProvided } from '@/hooks/use-provided';
import type { OpenSession } from '@/services/session/open-session';
import type { SessionManager, SessionState } from '@/services/session/session-manager';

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

/** Until this is true, a missing profile may only mean that it has not arrived yet. */
export function useHasDownloaded(): boolean {
  const state = useSession();
  const engine = state.status === 'signed-in' ? state.session.engine : null;
  const subscribe = useCallback(
    (listener: () => void) => engine?.subscribe(listener) ?? (() => {}),
    [engine],
  );
  return useSyncExternalStore(subscribe, () => engine?.status().downloaded ?? false);
}
