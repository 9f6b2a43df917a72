import { useCallback, useMemo, useState } from 'react';

import type { LedgerRow } from '@bookkeeping/core/books';

/** The ticked entries. One that a filter hides is left out, so no action reaches what is unseen. */
export function useSelection(shown: readonly LedgerRow[]) {
  const [ids, setIds] = useState<ReadonlySet<string>>();

  const mark = useCallback((entries: readonly LedgerRow[], isSelected: boolean) => {
    setIds((before) => {
      const after = new Set(before);
      for (const { id } of entries) after[isSelected ? 'add' : 'delete'](id);
      return after;
    });
  }, []);

  return useMemo(() => {
    const entries = ids ? shown.filter(({ id }) => ids.has(id)) : [];
    return {
      entries,
      isActive: ids !== undefined,
      isAll: entries.length > 0 && entries.length === shown.length,
      has: ({ id }: LedgerRow) => ids?.has(id) ?? false,
      mark,
      markAll: (isSelected: boolean) => mark(shown, isSelected),
      start: () => setIds(new Set()),
      end: () => setIds(undefined),
    };
  }, [ids, shown, mark]);
}

export type Selection = ReturnType<typeof useSelection>;
