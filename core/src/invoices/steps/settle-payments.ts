import { byId, type Entry, type Invoice } from '../../model';
import type { Ledger } from '../../sync';
import { incomeEntryId, isIncomeOf, isMadeByMarkPaid, releaseEntry } from '../payment';

/** A deposit is money that the bank saw, so it outranks the entry that Mark paid made. */
function entryToKeep(invoice: Invoice, entries: readonly Entry[]): Entry | undefined {
  const deposits = entries.filter((entry) => !isMadeByMarkPaid(entry, invoice.id));
  return deposits.find(({ id }) => id === invoice.income_entry_id) ?? deposits[0] ?? entries[0];
}

/** Brings back the entry that was released while another version of the invoice stood. */
async function restoreEntry(ledger: Ledger, { id, income_entry_id }: Invoice): Promise<void> {
  const entry = income_entry_id && (await ledger.find('entries', income_entry_id));
  if (!entry || (entry.invoice_id ?? id) !== id) return;
  const deleted_at = entry.id === incomeEntryId(id) ? null : entry.deleted_at;
  await ledger.derive('entries', { ...entry, invoice_id: id, deleted_at });
}

/** An invoice has at most one live income entry, and none while it is unpaid. */
export async function settlePayments(ledger: Ledger): Promise<void> {
  const written = ledger.written('invoices');
  const ids = new Set([
    ...written.map(({ row }) => row.id),
    ...ledger.written('entries').flatMap(({ row }) => row.invoice_id ?? []),
  ]);
  if (ids.size === 0) return;

  const invoices = byId(await ledger.where('invoices', 'id', [...ids]));
  const income = new Map<Invoice, Entry[]>([...invoices.values()].map((invoice) => [invoice, []]));
  for (const entry of await ledger.where('entries', 'invoice_id', [...ids])) {
    const invoice = invoices.get(entry.invoice_id ?? '');
    if (invoice && isIncomeOf(entry, invoice.id)) income.get(invoice)?.push(entry);
  }
  const newPayments = new Set(
    written
      .filter(({ row, before }) => before && before.income_entry_id !== row.income_entry_id)
      .map(({ row }) => row.id),
  );

  for (const [invoice, entries] of income) {
    const isPaid = invoice.status === 'paid';
    const kept = isPaid ? entryToKeep(invoice, entries) : undefined;
    for (const entry of entries.filter((other) => other !== kept)) {
      await ledger.derive('entries', releaseEntry(entry, invoice.id, ledger.now));
    }
    if (isPaid && !kept && newPayments.has(invoice.id)) await restoreEntry(ledger, invoice);
  }
}
