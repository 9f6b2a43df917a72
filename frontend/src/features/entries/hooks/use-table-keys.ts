import { useState } from 'react';

import type { LedgerRow } from '@bookkeeping/core/books';

import { openEntry } from '../navigation';
import type { Selection } from './use-selection';

const STEPS: Record<string, number> = {
  ArrowDown: 1,
  ArrowUp: -1,
  PageDown: 10,
  PageUp: -10,
  End: Infinity,
  Home: -Infinity,
};

export interface TableCommands {
  onDelete: (entries: readonly LedgerRow[]) => void;
  onRecategorize: (entries: readonly LedgerRow[]) => void;
  onSearch: () => void;
  onAdd: () => void;
}

interface TableKeys extends TableCommands {
  entries: readonly LedgerRow[];
  selection: Selection;
  reveal: (entry: LedgerRow) => void;
}

/** The table's cursor, and what each key does with it. */
export function useTableKeys({ entries, selection, reveal, ...commands }: TableKeys) {
  const [position, setPosition] = useState({ id: '', index: 0 });
  // It follows its entry, and stays in place when that entry goes.
  const found = position.id ? entries.findIndex(({ id }) => id === position.id) : -1;
  const index = found >= 0 ? found : Math.min(position.index, entries.length - 1);
  const cursor = entries[index];

  function moveTo(wanted: number, extend = false) {
    const next = Math.max(0, Math.min(wanted, entries.length - 1));
    const entry = entries[next];
    if (!entry) return;
    setPosition({ id: entry.id, index: next });
    if (extend)
      selection.mark(entries.slice(Math.min(index, next), Math.max(index, next) + 1), true);
    return entry;
  }

  function actionOf({ key, shiftKey, ctrlKey, metaKey, altKey }: KeyboardEvent) {
    if (!cursor || altKey) return;
    if (ctrlKey || metaKey) return key === 'a' ? () => selection.markAll(true) : undefined;
    const step = STEPS[key];
    if (step) return () => reveal(moveTo(index + step, shiftKey) ?? cursor);

    const targets = selection.entries.length ? selection.entries : [cursor];
    const actions: Record<string, () => void> = {
      Enter: () => openEntry(cursor),
      ' ': () => selection.mark([cursor], !selection.has(cursor)),
      Escape: selection.end,
      Delete: () => commands.onDelete(targets),
      Backspace: () => commands.onDelete(targets),
      c: () => commands.onRecategorize(targets),
      n: commands.onAdd,
      '/': commands.onSearch,
    };
    return actions[key];
  }

  function onKeyDown(event: KeyboardEvent) {
    const action = event.target === event.currentTarget && actionOf(event);
    if (!action) return;
    event.preventDefault();
    action();
  }

  return { cursor, moveTo, onKeyDown };
}
