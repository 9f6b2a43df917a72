import { useEffect, useMemo, useState, useSyncExternalStore, type ReactNode } from 'react';

import { useFeedback } from '@/components/ui';
import { BooksContext } from '@/hooks/use-books';
import { SessionManager } from '@/services/session/session-manager';

import { QueryProvider } from './QueryProvider';
import { useAppUpdates } from './use-app-updates';
import { SessionContext } from './use-session';

/** Tells who is signed in, and while someone is, provides their books. */
export function SessionProvider({ children }: { children: ReactNode }) {
  const [manager] = useState(() => new SessionManager());
  useEffect(() => manager.start(), [manager]);
  useAppUpdates();

  const state = useSyncExternalStore(manager.subscribe, manager.getState);
  const value = useMemo(() => ({ ...state, manager }), [state, manager]);
  const session = state.status === 'signed-in' ? state.session : null;

  // What was said or offered to one user is not for the next.
  const { dismiss } = useFeedback();
  useEffect(() => (session ? dismiss : undefined), [session, dismiss]);

  return (
    <SessionContext value={value}>
      <BooksContext value={session?.books ?? null}>
        <QueryProvider owner={session}>{children}</QueryProvider>
      </BooksContext>
    </SessionContext>
  );
}
