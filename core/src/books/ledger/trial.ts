import { ledgerOf } from './ledger';
import { LEDGER_TABLES, type Ledger, type LedgerSources } from './types';
import {
  byId,
  checkRow,
  isLive,
  NO_ROW_YET,
  type Books,
  type Changes,
  type SyncRow,
  type TableName,
} from '../../model';

function rowsAfter(table: TableName, rows: readonly SyncRow[], { [table]: drafts }: Changes) {
  if (!drafts) return rows;
  const after = byId(rows);
  for (const draft of drafts) {
    const current = after.get(draft.id);
    if (current && draft.create_only) continue;
    const row = checkRow(table, {
      ...(current && isLive(current) ? current : NO_ROW_YET),
      ...draft,
    });
    if (typeof row === 'string') throw new Error(row);
    after.set(row.id, row);
  }
  return [...after.values()];
}

/** Some tables as they would be if the changes were saved. It throws what saving them would. */
export const tablesAfter = <T extends TableName>(
  books: Books<NoInfer<T>>,
  changes: Changes,
  tables: readonly T[],
) =>
  Object.fromEntries(
    tables.map((table) => [table, rowsAfter(table, books[table], changes)]),
  ) as Books<T>;

export const ledgerAfter = (books: LedgerSources, changes: Changes): Ledger =>
  ledgerOf(tablesAfter(books, changes, LEDGER_TABLES));
