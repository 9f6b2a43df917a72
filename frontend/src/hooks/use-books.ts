import { createContext, use, useCallback, useMemo, useRef, useSyncExternalStore } from 'react';

import {
  isLive,
  live,
  type Books,
  type Profile,
  type Row,
  type TableName,
} from '@bookkeeping/core/model';
import { tablesIn, type BooksStore } from '@bookkeeping/core/sync';

import { BooksFeedContext } from './books-feed';
import { useProvided } from './use-provided';

export const BooksContext = createContext<BooksStore | null>(null);

export const useBooksStore = () => useProvided(BooksContext);

/** `read` must give the same value for as long as what it reads has not changed. */
export function useFromBooks<Value>(read: (store: BooksStore) => Value): Value {
  const store = useBooksStore();
  const feed = use(BooksFeedContext);
  const subscribe = useCallback(
    (listener: () => void) => (feed ? feed.add(listener) : store.subscribe(listener)),
    [feed, store],
  );
  const latest = useRef<{ value: Value }>(undefined);
  return useSyncExternalStore(subscribe, () => {
    if (!latest.current || !feed?.isPaused) latest.current = { value: read(store) };
    return latest.current.value;
  });
}

/** Whole tables, deleted rows included. The result stays the same object until one of them changes. */
export function useBooks<T extends TableName>(...tables: T[]): Books<T> {
  const latest = useRef<Partial<Books>>(undefined);
  return useFromBooks((store) => {
    if (tables.some((table) => latest.current?.[table] !== store.rows(table))) {
      latest.current = tablesIn(store, tables);
    }
    return latest.current as Books<T>;
  });
}

/** A table's live rows. */
export function useRows<T extends TableName>(table: T): readonly Row<T>[] {
  const rows = useFromBooks((store) => store.rows(table));
  return useMemo(() => live(rows), [rows]);
}

/** One row, even if it is deleted. */
export const useRow = <T extends TableName>(table: T, id: string | null | undefined) =>
  useFromBooks((store) => (id ? store.find(table, id) : undefined));

/** For every screen past onboarding. */
export function useProfile(): Profile {
  const profile = useFromBooks((store) => store.rows('profiles').find(isLive));
  if (!profile) throw new Error('This screen needs a profile.');
  return profile;
}
