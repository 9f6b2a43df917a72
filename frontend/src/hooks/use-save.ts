import { useFeedback } from '@/components/ui';
import { nowInstant } from '@/services/clock';
import { feelDelete, feelSave } from '@/services/haptics';
import { filedYearsChangedBy, FILING_TABLES, reopenYears } from '@bookkeeping/core/books';
import {
  combineChanges,
  isLive,
  type Changes,
  type Row,
  type TableName,
} from '@bookkeeping/core/model';
import { saveWithUndo, type Undoing } from '@bookkeeping/core/sync';

import { useBooksStore } from './use-books';
import { ledgerBooksIn } from './use-ledger';

export const REOPENING =
  'Its figures will follow your books, categories and rules again, so they may no longer match your return.';

/**
 * Gives a function that saves, or shows why it could not, and tells which happened. With a
 * confirmation, it says that and offers Undo. A change to a filed year first asks to reopen it.
 */
export function useSave() {
  const store = useBooksStore();
  const { confirm, toast, toastError, track } = useFeedback();

  /** The changes, with the reopening that they need. Nothing if the user would rather not. */
  async function withReopening(changes: Changes): Promise<Changes | undefined> {
    const books = () => ledgerBooksIn(store, FILING_TABLES);
    const years = filedYearsChangedBy(books(), changes);
    if (years.length === 0) return changes;
    const isSure = await confirm({
      title: `Reopen ${years.sort().join(' and ')}?`,
      message: `This changes a year that you have filed. ${REOPENING}`,
      confirmLabel: 'Reopen and save',
      harmless: true,
    });
    return isSure ? combineChanges(changes, reopenYears(books(), years, nowInstant())) : undefined;
  }

  async function save(wanted: Changes, confirmation?: string): Promise<boolean> {
    const hasFiled = store.rows('filed_years').some(isLive);
    const changes = hasFiled ? await withReopening(wanted).catch(toastError) : wanted;
    if (!changes) return false;
    const planUndo = await track('Saving', (pace) => saveWithUndo(store, changes, pace)).catch(
      toastError,
    );
    if (!planUndo) return false;
    feelSave();
    if (confirmation) {
      toast({ text: confirmation, action: { label: 'Undo', onPress: () => undo(planUndo()) } });
    }
    return true;
  }

  async function undo({ changes, isWhole }: Undoing) {
    if (!isWhole && Object.keys(changes).length === 0) {
      toastError('Not undone, because it has been changed again since.');
    } else if (await save(changes)) {
      toast({ text: isWhole ? 'Undone' : 'Undone, except what has been changed again since' });
    }
  }

  return save;
}

/**
 * Gives a function that asks, and then saves a deletion of `count` things. `noun` is such as "trip" or
 * "3 entries". `plan` runs after the answer, since sync may have changed the books meanwhile.
 */
export function useConfirmedDelete() {
  const save = useSave();
  const { confirm } = useFeedback();

  return async (
    count: number,
    noun: string,
    plan: (now: string) => Changes,
    consequence = 'It will be removed on all your devices.',
  ): Promise<boolean> => {
    const title = count === 1 ? `Delete this ${noun}?` : `Delete ${noun}?`;
    if (!(await confirm({ title, message: consequence, confirmLabel: 'Delete' }))) return false;
    if (!(await save(plan(nowInstant()), `Deleted ${noun}`))) return false;
    feelDelete();
    return true;
  };
}

/** The same for a table's rows. `changesFor` is for rows whose deletion changes others too. */
export function useDelete<T extends TableName>(
  table: T,
  changesFor = (rows: Row<T>[]): Changes => ({ [table]: rows }),
) {
  const store = useBooksStore();
  const deleteIfConfirmed = useConfirmedDelete();

  return (rows: readonly Row<T>[], noun: string, consequence?: string) => {
    const plan = (deleted_at: string) =>
      changesFor(rows.map((row) => ({ ...(store.find(table, row.id) ?? row), deleted_at })));
    return deleteIfConfirmed(rows.length, noun, plan, consequence);
  };
}
