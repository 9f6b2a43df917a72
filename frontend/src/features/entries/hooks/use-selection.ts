import { useCallback, useMemo, useState } from 'react';

import type { Entry } from '@bookkeeping/core/model';

/** The ticked entries. One that a filter hides is left out, so no action reaches what is unseen. */
export function useSelection(shown: readonly Entry[]) {
  const [ids, setIds] = useState<ReadonlySet<string>>();

  const mark = useCallback((entries: readonly Entry[], isSelected: boolean) => {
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
      has: ({ id }: Entry) => ids?.has(id) ?? false,
      mark,
      markAll: (isSelected: boolean) => mark(shown, isSelected),
      start: () => setIds(new Set()),
      end: () => setIds(undefined),
    };
  }, [ids, shown, mark]);
}

export type Selection = ReturnType<typeof useSelection>;
