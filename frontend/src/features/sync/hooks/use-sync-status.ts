import { useMemo, useSyncExternalStore } from 'react';

import { useBooks, useBooksStore, useFromBooks } from '@/hooks/use-books';
import { useOpenSession } from '@/providers/use-session';
import { isLive, TABLE_NAMES, type TableName } from '@bookkeeping/core/model';
import { openConflict, openConflicts } from '@bookkeeping/core/sync';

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

/** A conflict over the row that waits for the user's choice. */
export const useConflictId = (table: TableName, id: string) =>
  useFromBooks(
    (store) =>
      store
        .rows('conflicts')
        .filter((one) => one.row_id === id && one.table === table && isLive(one))
        .find((conflict) => openConflict(store, conflict))?.id,
  );
