import { incomeEntryIds, type Entry, type Invoice } from '../../model';
import type { ServerBooks } from '../../sync';
import { isIncomeOf, isMadeByMarkPaid, releaseEntry, salesTaxSplits } from '../payment';

/** A deposit is money that the bank saw, so it outranks the entry that Mark paid made. */
function entryToKeep(invoice: Invoice, entries: readonly Entry[]): Entry | undefined {
  const deposits = entries.filter((entry) => !isMadeByMarkPaid(entry, invoice.id));
  return deposits.find(({ id }) => id === invoice.income_entry_id) ?? deposits[0] ?? entries[0];
}

/**
 * Brings back an entry that was released for an un-paying that did not stand. One that the user
 * deleted by itself is still linked, and stays deleted.
 */
async function relinkEntry(books: ServerBooks, invoice: Invoice): Promise<void> {
  const { id, income_entry_id } = invoice;
  const entry = income_entry_id && (await books.find('entries', income_entry_id));
  if (!entry || entry.invoice_id) return;
  const deleted_at = incomeEntryIds(id).includes(entry.id) ? null : entry.deleted_at;
  const splits = entry.splits ?? salesTaxSplits(invoice, entry.amount_cents, entry.category_id);
  await books.derive('entries', { ...entry, invoice_id: id, deleted_at, splits });
}

function touchedInvoiceIds(books: ServerBooks): string[] {
  const ids = new Set(books.written('invoices').map(({ row }) => row.id));
  for (const { row, before } of books.written('entries')) {
    if (row.invoice_id) ids.add(row.invoice_id);
    if (before?.invoice_id) ids.add(before.invoice_id);
  }
  return [...ids];
}

/** An invoice has at most one live income entry, and none while it is unpaid. */
export async function settlePayments(books: ServerBooks): Promise<void> {
  const ids = touchedInvoiceIds(books);
  if (ids.length === 0) return;

  const income = new Map<string | null, Entry[]>(ids.map((id) => [id, []]));
  for (const entry of await books.where('entries', 'invoice_id', ids)) {
    income.get(entry.invoice_id)?.push(entry);
  }

  for (const invoice of await books.where('invoices', 'id', ids)) {
    const entries = income.get(invoice.id)?.filter((entry) => isIncomeOf(entry, invoice.id)) ?? [];
    const isPaid = invoice.status === 'paid';
    const kept = isPaid ? entryToKeep(invoice, entries) : undefined;
    for (const entry of entries.filter((other) => other !== kept)) {
      await books.derive('entries', releaseEntry(entry, invoice, books.now));
    }
    if (isPaid && !kept) await relinkEntry(books, invoice);
  }
}
