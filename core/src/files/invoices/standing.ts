import { percentOf, type Day, type Invoice } from '../../model';
import { readAmount, wordsOf, type TableRow } from '../tables';
import type { Cells } from './cells';

export interface Standing {
  status: Invoice['status'];
  paid_cents: number;
  paid_on: Day | null;
}

// The first match decides, so "not paid" and "partially paid" come before "paid".
const STATUS_WORDS: [RegExp, Invoice['status']][] = [
  [
    /partial|\b(part|partly|half|deposit|mostly|under|short)\b|\bpaid\b.*\b(due|owes?|left)\b/,
    'sent',
  ],
  [
    /\b(not?|never|un|non|be|being|get|getting|until|when|if)\b.*\b(paid|received|settled|complete|closed)|n t (been )?paid/,
    'sent',
  ],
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

/** What a status such as "50% paid" or "Paid $500" says has come in. */
function partPaid(status: string, total_cents: number): number | null {
  if (!/\b(paid|received)\b/i.test(status) || /\b(not|never|un|due|owes?|left)\b/i.test(status))
    return null;
  const percent = /(\d{1,3}(?:\.\d{1,2})?) ?%/.exec(status)?.[1];
  return percent
    ? percentOf(total_cents, Number(percent))
    : readAmount(/\$[\d,]*\d(\.\d\d)?/.exec(status)?.[0] ?? '');
}

/** Whether an invoice is paid, from whichever of its status, payments and balance the file has. */
export function standingOf(row: TableRow, total_cents: number, cells: Cells): Standing {
  // A sheet's "Paid" column can hold a date on some rows and "yes" on others.
  const paidCell = cells.text(row, 'paid_date');
  const said =
    cells.text(row, 'status') || (/^[^%]*\d[^%]*$/.test(paidCell.slice(0, 40)) ? '' : paidCell);
  const part = partPaid(said, total_cents);
  const stated = part === null ? statedStatus(said) : 'sent';
  if (stated === 'void' || stated === 'draft')
    return { status: stated, paid_cents: 0, paid_on: null };

  const paid_on = cells.paidDate(row);
  const balance = cells.cents(row, 'balance');
  const paid = cells.cents(row, 'paid') ?? (balance === null ? part : total_cents - balance);
  const isPaid = stated === 'paid' || (paid === null ? !stated && paid_on : paid >= total_cents);
  return isPaid
    ? { status: 'paid', paid_cents: total_cents, paid_on }
    : { status: 'sent', paid_cents: Math.max(0, paid ?? 0), paid_on };
}
