import { useMemo, useSyncExternalStore } from 'react';

import { useBooks, useBooksStore } from '@/hooks/use-books';
import { useOpenSession } from '@/providers/use-session';
import { TABLE_NAMES } from '@bookkeeping/core/model';
import { openConflicts } from '@bookkeeping/core/sync';

export function useEngineStatus() {
  const { engine } = useOpenSession();
  return useSyncExternalStore(engine.subscribe, engine.status);
}

export function useQueuedFiles() {
  const { media } = useOpenSession();
  return useSyncExternalStore(media.subscribe, media.queued);
}

export function useRejectedRows() {
  const { books } = useOpenSession();
  return useSyncExternalStore(books.subscribe, () => books.rejected());
}

export function useOpenConflicts() {
  const store = useBooksStore();
  // An edit in any table can settle a conflict.
  const books = useBooks(...TABLE_NAMES);
  return useMemo(() => (books.conflicts.length > 0 ? openConflicts(store) : []), [store, books]);
}
