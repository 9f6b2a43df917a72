import type { Changes, Invoice } from '../model';

const NO_REPEAT = { recurrence: 'none', next_run: null, repeats_from: null } as const;

/** The client now has the PDF that is stored under `pdf_key`, with the invoice's present number. */
export function markSent(invoice: Invoice, pdf_key: string, now: string): Changes {
  const status = invoice.status === 'draft' ? 'sent' : invoice.status;
  const sent_at = invoice.sent_at ?? now;
  return { invoices: [{ ...invoice, status, sent_at, pdf_key, renumbered_from: null }] };
}

export const stopRepeating = (invoice: Invoice): Changes => ({
  invoices: [{ ...invoice, ...NO_REPEAT }],
});

/** A void invoice keeps its number and stays on record, but is owed no longer. */
export const voidInvoice = (invoice: Invoice): Changes => ({
  invoices: [{ ...invoice, ...NO_REPEAT, status: 'void', renumbered_from: null }],
});
