import { invoiceTotals } from '../../model';
import type { Ledger } from '../../sync';
import { scheduleOf } from '../schedule';

/** The total follows from the lines, whatever was sent. A row with no lines keeps its own. */
export async function settleTotals(ledger: Ledger): Promise<void> {
  for (const { row } of ledger.written('invoices')) {
    const { total_cents } = invoiceTotals(row);
    if (row.lines.length > 0 && row.total_cents !== total_cents) {
      await ledger.derive('invoices', { ...row, total_cents });
    }
  }
}

/** `next_run` follows from the schedule and the repeats made, so it never competes with an edit. */
export async function settleSchedules(ledger: Ledger): Promise<void> {
  const ids = ledger
    .written('invoices')
    .flatMap(({ row }) => [
      row.recurrence === 'none' && !row.next_run ? null : row.id,
      row.parent_id,
    ])
    .filter((id) => id !== null);
  if (ids.length === 0) return;

  const sources = [...new Set(ids)];
  const repeats = await ledger.where('invoices', 'parent_id', sources);
  const made = new Set(repeats.map(({ id }) => id));

  for (const invoice of await ledger.where('invoices', 'id', sources)) {
    const schedule = scheduleOf(invoice, (id) => made.has(id));
    const next_run = schedule?.next ?? null;
    if (next_run !== invoice.next_run) {
      const repeats_from = schedule?.start ?? null;
      await ledger.derive('invoices', { ...invoice, next_run, repeats_from });
    }
  }
}

/** An edit made while a repeat was being mailed must not have it mailed again, or lose its PDF. */
export async function keepWhatWasMailed(ledger: Ledger): Promise<void> {
  for (const { row, before } of ledger.written('invoices')) {
    if (!before || before.updated_at === row.updated_at) continue;
    const { email_status } = before;
    const pdf_key = row.pdf_key ?? (email_status === 'sent' ? before.pdf_key : null);
    if (row.email_status !== email_status || row.pdf_key !== pdf_key) {
      await ledger.derive('invoices', { ...row, email_status, pdf_key });
    }
  }
}
