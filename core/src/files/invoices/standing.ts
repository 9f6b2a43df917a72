import type { Day, Invoice } from '../../model';
import { wordsOf, type TableRow } from '../tables';
import type { Cells } from './cells';

export interface Standing {
  status: Invoice['status'];
  paid_cents: number;
  paid_on: Day | null;
}

// The first match decides, so "not paid" and "partially paid" come before "paid".
const STATUS_WORDS: [RegExp, Invoice['status']][] = [
  [/partial|\b(part|half|deposit)\b|\b(not?|to be) (yet )?(paid|received)/, 'sent'],
  [/void|cancel|uncollect|delete|writ+e?n? ?off|bad debt|refunded|reversed/, 'void'],
  [/draft|scheduled|unsent|not sent|^saved$/, 'draft'],
  [/\b(paid|closed|settled|completed?|received|deposited)\b|^(y|yes|true|x|1|pd)$/, 'paid'],
];
const CHECK_MARK = /^[✓✔✅☑]/;

function statedStatus(cell: string): Invoice['status'] | null {
  if (CHECK_MARK.test(cell)) return 'paid';
  const words = wordsOf(cell.toLowerCase());
  return words ? (STATUS_WORDS.find(([pattern]) => pattern.test(words))?.[1] ?? 'sent') : null;
}

/** Whether an invoice is paid, from whichever of its status, payments and balance the file has. */
export function standingOf(row: TableRow, total_cents: number, cells: Cells): Standing {
  // A sheet's "Paid" column can hold a date on some rows and "yes" on others.
  const paidCell = cells.text(row, 'paid_date');
  const remark = /\d/.test(paidCell) ? '' : paidCell;
  const stated = statedStatus(cells.text(row, 'status') || remark);
  if (stated === 'void' || stated === 'draft')
    return { status: stated, paid_cents: 0, paid_on: null };

  const paid_on = cells.paidDate(row);
  const balance = cells.cents(row, 'balance');
  const paid = cells.cents(row, 'paid') ?? (balance === null ? null : total_cents - balance);
  const isPaid = stated === 'paid' || (paid === null ? !stated && paid_on : paid >= total_cents);
  return isPaid
    ? { status: 'paid', paid_cents: total_cents, paid_on }
    : { status: 'sent', paid_cents: Math.max(0, paid ?? 0), paid_on };
}
