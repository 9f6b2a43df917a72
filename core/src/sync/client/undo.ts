import type { BooksStore } from './books-store';
import {
  isUndone,
  TABLE_NAMES,
  UNDONE_AT,
  type Changes,
  type Pace,
  type TableName,
} from '../../model';
import { blankBefore } from '../blank-row';
import { differingGroups, editedFields, overlap, withFields } from '../field-groups';
import { isMerge } from '../version';
import type { RowsByTable, SyncRow } from '../wire';

export interface Undoing {
  changes: Changes;
  /** False if some of what the save changed has been changed again since, and so stays. */
  isWhole: boolean;
}

interface SavedRow {
  table: TableName;
  before: SyncRow | undefined;
  after: SyncRow;
}

/** Saves, and gives a function for the changes that take back what this save changed, and no more. */
export async function saveWithUndo(store: BooksStore, changes: Changes, pace?: Pace) {
  const find = (table: TableName, id: string) => store.find(table, id) as SyncRow | undefined;
  const opened = TABLE_NAMES.flatMap((table) => {
    const ids = new Set((changes[table] ?? []).map(({ id }) => id));
    return [...ids].map((id) => ({ table, id, before: find(table, id) }));
  });
  await store.save(changes, pace);
  const saved = opened.flatMap(({ table, id, before }): SavedRow[] => {
    const after = find(table, id);
    return after && after !== before ? [{ table, before, after }] : [];
  });

  return (): Undoing => {
    const rows: RowsByTable = {};
    let isWhole = true;
    for (const one of saved) {
      const current = find(one.table, one.after.id);
      if (!current) continue;
      const undone = undoRow(one, current);
      if (undone.row) (rows[one.table] ??= []).push(undone.row);
      isWhole &&= undone.isWhole;
    }
    return { changes: rows, isWhole };
  };
}

function undoRow({ table, before, after }: SavedRow, current: SyncRow) {
  // What the server works out leaves the rev as it was, and is nobody's later edit.
  const editedSince = current.rev === after.rev ? [] : editedFields(table, after, current);
  const wasCreated = !before || isUndone(before);
  if (wasCreated && editedSince.length === 0) {
    return { row: { ...current, deleted_at: UNDONE_AT }, isWhole: true };
  }
  // Somebody has built on the new row. Only if they made it too can this save's share come out.
  if (wasCreated && !isMerge(current)) return { isWhole: false };

  const target = wasCreated ? { ...after, ...blankBefore(table, after), deleted_at: null } : before;
  const groups = differingGroups(table, target, after);
  const tiedSince = differingGroups(table, after, current).filter((tied) =>
    overlap(tied, editedSince),
  );
  const undone = groups.filter((group) => !overlap(group, tiedSince.flat()));
  const row = undone.length > 0 ? withFields(current, undone.flat(), target) : undefined;
  return { row, isWhole: undone.length === groups.length };
}
