import { useFeedback } from '@/components/ui';
import { nowInstant } from '@/services/clock';
import { feelDelete, feelSave } from '@/services/haptics';
import type { Changes, Row, TableName } from '@bookkeeping/core/model';

import { useBooksStore } from './use-books';

/** Gives a function that saves and says so, or shows why it could not. It tells which happened. */
export function useSave() {
  const store = useBooksStore();
  const { toast, toastError, track } = useFeedback();

  return async (changes: Changes, confirmation?: string): Promise<boolean> => {
    try {
      await track('Saving', (pace) => store.save(changes, pace));
    } catch (error) {
      toastError(error);
      return false;
    }
    feelSave();
    if (confirmation) toast({ text: confirmation });
    return true;
  };
}

/**
 * Gives a function that asks, deletes, and offers Undo. `noun` is such as "trip" or "3 entries".
 * `changesFor` is for rows whose deletion and return change others too.
 */
export function useDelete<T extends TableName>(
  table: T,
  changesFor = (rows: Row<T>[]): Changes => ({ [table]: rows }),
) {
  const store = useBooksStore();
  const save = useSave();
  const { toast, confirm } = useFeedback();

  const mark = (rows: readonly Row<T>[], deleted_at: string | null) =>
    changesFor(rows.map((row) => ({ ...(store.find(table, row.id) ?? row), deleted_at })));

  return async (
    rows: readonly Row<T>[],
    noun: string,
    consequence = 'It will be removed on all your devices.',
  ): Promise<boolean> => {
    const title = rows.length === 1 ? `Delete this ${noun}?` : `Delete ${noun}?`;
    if (!(await confirm({ title, message: consequence, confirmLabel: 'Delete' }))) return false;
    if (!(await save(mark(rows, nowInstant())))) return false;

    feelDelete();
    toast({
      text: `Deleted ${noun}`,
      action: { label: 'Undo', onPress: () => save(mark(rows, null), 'Restored') },
    });
    return true;
  };
}
