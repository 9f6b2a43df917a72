// One record of money, as a question or a row's sources show it.
import { signedCents, type Day, type Entry } from '../../model';
import type { Claim, LedgerRow, Side } from '../ledger';
import { isLine } from '../ledger/sides';

export interface ShownRecord {
  id: string;
  /** Its account, or how the user recorded it. */
  source: string;
  name: string;
  /** The bank's own words, or the user's note. */
  text: string;
  date: Day;
  cents: number;
}

function howRecorded({ invoice_id, receipt_id }: Pick<Entry, 'invoice_id' | 'receipt_id'>) {
  if (invoice_id) return 'Marked paid';
  return receipt_id ? 'Your receipt' : 'Typed by you';
}

export function showSide(side: Side): ShownRecord {
  const { id, name, text, date, cents } = side;
  const shown = { id, name, text, date, cents };
  if (isLine(side)) {
    const source = side.account.name + (side.pending ? ', pending' : '');
    return { ...shown, source, text: [text, side.memo].filter(Boolean).join(' · ') };
  }
  const { entry, invoice } = side as Partial<Claim>;
  return {
    ...shown,
    source: entry ? howRecorded(entry) : 'Recorded by you',
    text: invoice ? `Invoice ${invoice.number}` : text,
  };
}

export const showRow = (row: LedgerRow, name: string | null): ShownRecord => ({
  id: row.id,
  source: row.line?.account.name ?? howRecorded(row),
  name: name ?? '',
  text: row.line?.text ?? row.note ?? '',
  date: row.date,
  cents: signedCents(row),
});
