import * as z from 'zod';

import { clientsByName, newClientId, totalsBy, type RowBooks } from '../books';
import { withSpelling } from '../books/names';
import {
  ascending,
  clientSchema,
  isLive,
  live,
  nameKey,
  optionalTextInput,
  textInput,
  yearToDate,
  type Books,
  type Changes,
  type Client,
  type Day,
  type Draft,
  type Invoice,
} from '../model';

export interface ClientYear {
  client: Client;
  paid_cents: number;
  /** Whether the client should send the user a Form 1099-NEC for the year. */
  owesForm: boolean;
}

export const sortClients = (clients: readonly Client[]): Client[] =>
  clients
    .map((client) => ({ client, key: nameKey(client.name) }))
    .sort((a, b) => ascending(a.key, b.key))
    .map(({ client }) => client);

/**
 * What each client paid in a year. Card and platform payments are reported by the platform.
 * A deleted client stays in the list for as long as an invoice or an entry names it.
 */
export function clientYears(
  books: RowBooks<'clients' | 'invoices' | 'categories'>,
  { year, today, thresholdCents }: { year: number; today: Day; thresholdCents: number },
): ClientYear[] {
  const totals = totalsBy(books, yearToDate(year, today), (entry) => entry.client_id);
  const named = new Set(
    live([...books.invoices, ...books.ledger.rows]).map((row) => row.client_id),
  );
  const listed = books.clients.filter((client) => isLive(client) || named.has(client.id));
  return sortClients(listed).map((client) => {
    const paid_cents = totals.get(client.id)?.income_cents ?? 0;
    const owesForm =
      client.form_expected && client.paid_via === 'direct' && paid_cents >= thresholdCents;
    return { client, paid_cents, owesForm };
  });
}

/** `others` are the clients whose names this one may not take. */
export function clientFormSchema(others: readonly Client[]) {
  const taken = new Set(live(others).map(({ name }) => nameKey(name)));
  return z.object({
    name: textInput(clientSchema.shape.name).refine(
      (name) => !taken.has(nameKey(name)),
      'You already have a client with this name',
    ),
    email: optionalTextInput(clientSchema.shape.email),
    contact: optionalTextInput(clientSchema.shape.contact),
    address: optionalTextInput(clientSchema.shape.address),
    form_expected: z.boolean(),
    paid_via: clientSchema.shape.paid_via.unwrap(),
  });
}

/** A new client, or the archived one of that name, brought back. */
export function addedClient(
  clients: readonly Client[],
  values: z.output<ReturnType<typeof clientFormSchema>>,
): Draft<'clients'> {
  const archived = clientsByName(clients).get(nameKey(values.name));
  if (!archived) return { ...values, id: newClientId(clients, values.name) };
  return {
    ...archived,
    ...values,
    email: values.email ?? archived.email,
    contact: values.contact ?? archived.contact,
    address: values.address ?? archived.address,
    deleted_at: null,
  };
}

/** Deposits find their client by name, so a former name stays one of their spellings. */
export const editedClient = (client: Client, edits: Partial<Client>): Client =>
  withSpelling({ ...client, ...edits, deleted_at: null }, client.name);

/** A client cannot be deleted while an invoice to them repeats. */
export const invoiceRepeatingTo = (invoices: readonly Invoice[], { id }: Client) =>
  live(invoices).find(({ client_id, next_run }) => client_id === id && next_run);

/** Makes two clients one, who is found by the names of both. */
export function mergeClients(
  books: Books<'clients' | 'entries' | 'invoices'>,
  { from, into }: { from: string; into: string },
  now: string,
): Changes {
  const [merged, kept] = [from, into].map((id) => books.clients.find((one) => one.id === id));
  if (!merged || !kept || merged === kept) return {};

  const moved = <Row extends { client_id: string | null }>(rows: readonly Row[]) =>
    rows.filter(({ client_id }) => client_id === from).map((row) => ({ ...row, client_id: into }));
  const whole = {
    ...kept,
    email: kept.email ?? merged.email,
    contact: kept.contact ?? merged.contact,
    address: kept.address ?? merged.address,
  };
  return {
    clients: [
      withSpelling(whole, merged.name, ...(merged.aliases ?? [])),
      { ...merged, aliases: null, deleted_at: merged.deleted_at ?? now },
    ],
    entries: moved(books.entries),
    invoices: moved(books.invoices),
  };
}
