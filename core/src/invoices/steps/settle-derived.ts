import { dequal } from 'dequal/lite';

import { invoiceTotals, ORIGIN_REV, type Invoice, type ServerBooks } from '../../model';
import { needsNoMail, notMailed, type MailState } from '../repeat-mail';
import { repeatId, scheduleOf } from '../schedule';

/** The total follows from the lines, whatever was sent. A row with no lines keeps its own. */
export async function settleTotals(books: ServerBooks): Promise<void> {
  for (const { row } of books.written('invoices')) {
    const { total_cents } = invoiceTotals(row);
    if (row.lines.length > 0 && row.total_cents !== total_cents) {
      await books.derive('invoices', { ...row, total_cents });
    }
  }
}

/** `next_run` follows from the schedule and the repeats made, so it never competes with an edit. */
export async function settleSchedules(books: ServerBooks): Promise<void> {
  const ids = books
    .written('invoices')
    .flatMap(({ row }) => [
      row.recurrence === 'none' && !row.next_run ? null : row.id,
      row.parent_id,
    ])
    .filter((id) => id !== null);
  if (ids.length === 0) return;

  const sources = [...new Set(ids)];
  const repeats = await books.where('invoices', 'parent_id', sources);
  const made = new Set(repeats.map(({ id }) => id));

  for (const invoice of await books.where('invoices', 'id', sources)) {
    const schedule = scheduleOf(invoice, (id) => made.has(id));
    const next_run = schedule?.next ?? null;
    if (next_run !== invoice.next_run) {
      const repeats_from = schedule?.start ?? null;
      await books.derive('invoices', { ...invoice, next_run, repeats_from });
    }
  }
}

/** A device can tell a restored server that a repeat was mailed, but can never ask for a mail. */
function mailStateOf(pushed: Invoice, before: Invoice | undefined): MailState {
  const { id, parent_id, issue_date, email_status } = pushed;
  if (parent_id && email_status === 'sent') return pushed;
  if (before) {
    return before.email_status !== 'sent' && needsNoMail(pushed) ? notMailed(null) : before;
  }
  if (!parent_id || id !== repeatId(parent_id, issue_date)) return notMailed(null);
  return email_status === 'waiting' ? notMailed('restored') : pushed;
}

/** An edit made while a repeat was being mailed must not have it mailed again, or lose its PDF. */
export async function keepWhatWasMailed(books: ServerBooks): Promise<void> {
  for (const { row, before } of books.written('invoices')) {
    const isByServer = before
      ? before.updated_at === row.updated_at && before.rev === row.rev
      : row.rev === ORIGIN_REV && row.updated_at === books.now;
    if (isByServer) continue;

    const { email_status, email_problem } = mailStateOf(row, before);
    const pdf_key = row.pdf_key ?? (before?.email_status === 'sent' ? before.pdf_key : null);
    const kept = { ...row, email_status, email_problem, pdf_key };
    if (!dequal(kept, row)) await books.derive('invoices', kept);
  }
}
