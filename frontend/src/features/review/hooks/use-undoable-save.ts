import { useFeedback } from '@/components/ui';
import { useBooksStore } from '@/hooks/use-books';
import { useSave } from '@/hooks/use-save';
import { nowInstant } from '@/services/clock';
import { TABLE_NAMES, type Changes, type TableName } from '@bookkeeping/core/model';

/** Gives a function that saves, says so and offers Undo. It tells whether it saved. */
export function useUndoableSave() {
  const store = useBooksStore();
  const save = useSave();
  const { toast } = useFeedback();

  /** Notes a row as it is now, and gives a function for the edit that brings that back. */
  const remember = (table: TableName, id: string) => {
    const before = store.find(table, id);
    return () => {
      const current = store.find(table, id);
      return before
        ? { ...before, rev: current?.rev, revs: current?.revs }
        : { ...current, deleted_at: nowInstant() };
    };
  };

  return async (changes: Changes, text: string): Promise<boolean> => {
    const memory = TABLE_NAMES.map((table) => ({
      table,
      rows: (changes[table] ?? []).map(({ id }) => remember(table, id)),
    }));
    if (!(await save(changes))) return false;

    const undo = () => {
      const tables = memory.map(({ table, rows }) => [table, rows.map((restore) => restore())]);
      return save(Object.fromEntries(tables), 'Undone');
    };
    toast({ text, action: { label: 'Undo', onPress: undo } });
    return true;
  };
}
