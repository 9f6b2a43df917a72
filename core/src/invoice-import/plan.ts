import { nameKey } from '../books';
import { DEFAULT_DAYS_TO_PAY } from '../invoices/form';
import { NumberBook, nextInvoiceNumber, numberKey } from '../invoices/numbers';
import { paidFields, paymentEntry } from '../invoices/payment';
import {
  addDays,
  byId,
  derivedId,
  incomeEntryId,
  live,
  yearOf,
  type Books,
  type Changes,
  type Day,
  type Draft,
} from '../model';
import type { FileInvoice } from './read';

export interface PlannedInvoice extends FileInvoice {
  id: string;
  client_id: string;
  /** The file's number, unless it has none or another invoice has it. */
  newNumber: string;
}

export interface InvoiceImportPlan {
  invoices: PlannedInvoice[];
  newClients: Draft<'clients'>[];
  /** How many of the file's invoices the books have, or had until the user deleted them. */
  alreadyHere: number;
}

// Some people start their numbers again each year.
const identityOf = (number: string, client: string, day: Day) =>
  JSON.stringify([numberKey(number), nameKey(client), yearOf(day)]);

/** The same invoice gets the same id in every import of it, on every device. */
function withIds(invoices: readonly FileInvoice[]) {
  const seen = new Map<string, number>();
  return invoices.map((invoice) => {
    const { number, client, issue_date, total_cents } = invoice;
    const identity = identityOf(number ?? `${issue_date} ${total_cents}`, client, issue_date);
    const occurrence = (seen.get(identity) ?? 0) + 1;
    seen.set(identity, occurrence);
    const id = derivedId('imported invoice', identity, occurrence);
    return { invoice, id, identity: occurrence === 1 ? identity : null };
  });
}

export function planInvoiceImport(
  books: Books<'invoices' | 'clients'>,
  fileInvoices: readonly FileInvoice[],
): InvoiceImportPlan {
  const stored = byId(books.invoices);
  const storedClients = byId(books.clients);
  const known = new Set(
    live(books.invoices).map(({ number, client_id, issue_date }) =>
      identityOf(number, storedClients.get(client_id)?.name ?? '', issue_date),
    ),
  );
  const fresh = withIds(fileInvoices).filter(
    ({ id, identity }) => !stored.has(id) && !(identity && known.has(identity)),
  );

  const clientIds = new Map(live(books.clients).map(({ id, name }) => [nameKey(name), id]));
  const newClients: Draft<'clients'>[] = [];
  function clientIdOf({ client: name, email }: FileInvoice): string {
    const key = nameKey(name);
    const id = clientIds.get(key) ?? derivedId('imported client', key);
    if (!clientIds.has(key) && !storedClients.has(id)) {
      newClients.push({ id, name, email, create_only: true });
    }
    clientIds.set(key, id);
    return id;
  }

  // Every invoice that can keep its number does so before any new one is handed out.
  const numbers = new NumberBook(books.invoices);
  const kept = fresh.map(
    ({ invoice: { number } }) => number && !numbers.has(number) && numbers.take(number),
  );
  const proposed = nextInvoiceNumber(books.invoices);
  function newNumberFor({ number }: FileInvoice): string {
    if (number) return numbers.takeNextLike(`${number}-1`);
    return numbers.has(proposed) ? numbers.takeNextLike(proposed) : numbers.take(proposed);
  }

  const invoices = fresh.map(({ invoice, id }, at) => ({
    ...invoice,
    id,
    client_id: clientIdOf(invoice),
    newNumber: kept[at] || newNumberFor(invoice),
  }));
  return { invoices, newClients, alreadyHere: fileInvoices.length - fresh.length };
}

function changesOf(planned: PlannedInvoice, bookIncome: boolean) {
  const { id, client_id, status, issue_date, lines, total_cents, paid_cents } = planned;
  const isPaid = status === 'paid';
  const paidOn = planned.paid_on ?? issue_date;
  const isBooked = bookIncome && paid_cents > 0;
  const entryId = isBooked && isPaid ? incomeEntryId(id) : null;
  const invoice = {
    id,
    client_id,
    status,
    issue_date,
    lines,
    total_cents,
    number: planned.newNumber,
    due_date: planned.due_date ?? addDays(issue_date, DEFAULT_DAYS_TO_PAY),
    tax_pct: 0,
    imported: true,
    imported_tax_cents: planned.tax_cents,
    prepaid_cents: isPaid ? 0 : paid_cents,
    create_only: true,
    ...(isPaid && paidFields(paidOn, entryId)),
  };
  if (!isBooked) return { invoice, entries: [] };

  // A part payment stays unlinked: an invoice's one linked entry is the one that settles it.
  const entry = {
    id: entryId ?? derivedId('invoice part payment', id),
    invoice_id: isPaid ? id : null,
    create_only: true,
    ...paymentEntry(invoice, paid_cents, paidOn),
  };
  return { invoice, entries: [entry] };
}

/** `bookIncome` also records the payments, for a user whose books do not have them yet. */
export function invoiceImportChanges(plan: InvoiceImportPlan, bookIncome: boolean): Changes {
  const changes = plan.invoices.map((planned) => changesOf(planned, bookIncome));
  return {
    clients: plan.newClients,
    invoices: changes.map(({ invoice }) => invoice),
    entries: changes.flatMap(({ entries }) => entries),
  };
}
