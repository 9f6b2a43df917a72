import type { FileInvoice } from './read';
import { clientIdOf, clientsByName, type RowBooks } from '../../books';
import { NumberBook, nextInvoiceNumber, numberKey } from '../../invoices/numbers';
import { withPayments } from '../../invoices/payment';
import { balanceOf, type BilledInvoice } from '../../invoices/status';
import {
  byId,
  derivedId,
  isLive,
  isUndone,
  live,
  nameKey,
  yearOf,
  type Day,
  type Draft,
  type Invoice,
} from '../../model';

export interface PlannedInvoice extends FileInvoice {
  id: string;
  client_id: string;
  /** The file's number, unless it has none or another invoice has it. */
  newNumber: string;
}

/** An open invoice in the books, of which the file says that more has been paid. */
export interface PaidSince {
  invoice: Invoice;
  inFile: FileInvoice;
  /** What the books lack. */
  cents: number;
}

export interface InvoiceImportPlan {
  invoices: PlannedInvoice[];
  paidSince: PaidSince[];
  newClients: Draft<'clients'>[];
  /** How many of the file's invoices the books have as they are, or had until the user deleted them. */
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

/** A file never takes a payment back, and says nothing of an invoice whose total is another. */
function paidSinceOf(invoice: BilledInvoice, inFile: FileInvoice): number {
  const isComparable = isLive(invoice) && invoice.total_cents === inFile.total_cents;
  // The ledger allows for a guessed day of payment only on an imported invoice.
  if (!isComparable || !(invoice.imported || inFile.paid_on)) return 0;
  return balanceOf(invoice) - (inFile.total_cents - inFile.paid_cents);
}

export function planInvoiceImport(
  books: RowBooks<'invoices' | 'clients'>,
  fileInvoices: readonly FileInvoice[],
): InvoiceImportPlan {
  const stored = byId(books.invoices.filter((invoice) => !isUndone(invoice)));
  const storedClients = byId(books.clients.filter((client) => !isUndone(client)));
  const known = new Map<string | null, Invoice>(
    live(books.invoices).map((invoice) => {
      const client = storedClients.get(invoice.client_id)?.name ?? '';
      return [identityOf(invoice.number, client, invoice.issue_date), invoice];
    }),
  );
  const all = withIds(fileInvoices).map((one) => ({
    ...one,
    here: stored.get(one.id) ?? known.get(one.identity),
  }));
  const fresh = all.filter(({ here }) => !here);

  const billed = withPayments(books);
  const paidSince = all.flatMap(({ here, invoice: inFile }) => {
    const cents = here ? paidSinceOf(billed(here), inFile) : 0;
    return here && cents > 0 ? { invoice: here, inFile, cents } : [];
  });

  const clientIds = new Map(
    [...clientsByName([...storedClients.values()])].map(([key, { id }]) => [key, id]),
  );
  const newClients: Draft<'clients'>[] = [];
  function clientIdFor({ client: name, email, paid_via }: FileInvoice): string {
    const key = nameKey(name);
    const id = clientIds.get(key) ?? clientIdOf(name);
    if (!clientIds.has(key) && !storedClients.has(id)) {
      newClients.push({ id, name, email, paid_via, create_only: true });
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
    client_id: clientIdFor(invoice),
    newNumber: kept[at] || newNumberFor(invoice),
  }));
  const alreadyHere = fileInvoices.length - fresh.length - paidSince.length;
  return { invoices, paidSince, newClients, alreadyHere };
}
