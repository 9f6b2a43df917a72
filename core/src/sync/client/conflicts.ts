// What the conflict screen shows, and what its two buttons save.
import type { BooksStore } from './books-store';
import { live, type Changes, type Conflict, type Row, type TableName } from '../../model';
import { fieldLabel, isTableName } from '../check-row';
import { differingFields, sameContent } from '../version';
import type { SyncRow } from '../wire';

export interface OpenConflict {
  conflict: Conflict;
  table: TableName;
  current: Row;
  lost: Row;
}

export interface Difference {
  field: string;
  label: string;
  current: unknown;
  lost: unknown;
}

/** The conflicts that leave something to decide, newest first. */
export function openConflicts(store: Pick<BooksStore, 'rows' | 'find'>): OpenConflict[] {
  return live(store.rows('conflicts'))
    .flatMap((conflict) => {
      const { table, row_id } = conflict;
      if (!isTableName(table)) return [];
      const current = store.find(table, row_id);
      const lost = conflict.lost as SyncRow;
      if (!current || sameContent(current as SyncRow, lost)) return [];
      return { conflict, table, current, lost: lost as Row };
    })
    .sort((a, b) => Date.parse(b.conflict.updated_at) - Date.parse(a.conflict.updated_at));
}

export const differences = (current: object, lost: object): Difference[] =>
  differingFields(current, lost).map((field) => ({
    field,
    label: field === 'deleted_at' ? 'Deleted' : fieldLabel(field),
    current: Reflect.get(current, field),
    lost: Reflect.get(lost, field),
  }));

export const keepCurrent = (conflict: Conflict, now: string): Changes => ({
  conflicts: [{ ...conflict, deleted_at: now }],
});

/** Saves the lost content as an edit of the version that was shown beside it. */
export function keepLost(conflict: Conflict, current: Row, now: string): Changes {
  const { updated_at, rev, revs } = current;
  return {
    [conflict.table]: [{ ...current, ...conflict.lost, updated_at, rev, revs }],
    ...keepCurrent(conflict, now),
  };
}
