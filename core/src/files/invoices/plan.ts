import type { FileInvoice } from './read';
import { clientIdOf, clientsByName, nameKey } from '../../books';
import { NumberBook, nextInvoiceNumber, numberKey } from '../../invoices/numbers';
import {
  byId,
  derivedId,
  isUndone,
  live,
  yearOf,
  type Books,
  type Day,
  type Draft,
} from '../../model';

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
  const stored = byId(books.invoices.filter((invoice) => !isUndone(invoice)));
  const storedClients = byId(books.clients.filter((client) => !isUndone(client)));
  const known = new Set(
    live(books.invoices).map(({ number, client_id, issue_date }) =>
      identityOf(number, storedClients.get(client_id)?.name ?? '', issue_date),
    ),
  );
  const fresh = withIds(fileInvoices).filter(
    ({ id, identity }) => !stored.has(id) && !(identity && known.has(identity)),
  );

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
  return { invoices, newClients, alreadyHere: fileInvoices.length - fresh.length };
}
