import type { LedgerRow } from './ledger';
import { sameItems } from './ledger/row';

/** Keeps what was worked out from some rows until one of them changes. */
export function rowsMemory<Result>() {
  const byFirstRow = new WeakMap<LedgerRow, { rows: readonly LedgerRow[]; result: Result }>();
  return (rows: readonly [LedgerRow, ...LedgerRow[]], compute: () => Result): Result => {
    const last = byFirstRow.get(rows[0]);
    if (last && sameItems(last.rows, rows)) return last.result;
    const result = compute();
    byFirstRow.set(rows[0], { rows, result });
    return result;
  };
}
