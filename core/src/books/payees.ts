import {
  derivedId,
  isLive,
  live,
  nameKey,
  type Client,
  type Draft,
  type EntryType,
} from '../model';
import { isUncategorized } from './default-categories';
import type { LedgerRow, RowBooks } from './ledger';

/** A vendor or a client, with what the books remember of them. */
export interface Payee {
  name: string;
  /** The name without case, accents or extra spaces. */
  key: string;
  uses: number;
  /** Their latest entry that is filed whole under a category which can still be chosen. */
  last?: LedgerRow;
}

const MAX_SUGGESTIONS = 5;

/** By `nameKey`. An archived client keeps their name, so that their income is not split in two. */
export const clientsByName = (clients: readonly Client[]) =>
  new Map([...clients, ...live(clients)].map((client) => [nameKey(client.name), client]));

/** Two devices that each add a client of one name add the same row. */
export const clientIdOf = (name: string) => derivedId('client', nameKey(name));

/** A client who was renamed keeps their id, so a newcomer with the old name needs another. */
export function newClientId(clients: readonly Client[], name: string): string {
  const id = clientIdOf(name);
  return clients.some((client) => client.id === id) ? newClientId(clients, id) : id;
}

export interface NamedClient {
  id: string;
  /** Its row, when it is new or comes back from the archive. */
  added?: Draft<'clients'>;
}

/** The client that a typed name means. */
export function clientNamed(clients: readonly Client[], name: string): NamedClient {
  const known = clientsByName(clients).get(nameKey(name));
  if (known && isLive(known)) return { id: known.id };
  const added = known
    ? { ...known, deleted_at: null }
    : { id: newClientId(clients, name), name, create_only: true };
  return { id: added.id, added };
}

const savedAt = ({ entries }: LedgerRow) => entries[0]?.updated_at ?? '';

const isLater = (entry: LedgerRow, other?: LedgerRow) =>
  !other || (entry.date === other.date ? savedAt(entry) > savedAt(other) : entry.date > other.date);

/** The vendors of expenses, or the clients for income, the most used first. */
export function knownPayees(books: RowBooks<'categories' | 'clients'>, type: EntryType): Payee[] {
  const payees = new Map<string, Payee>();
  const payeeNamed = (name: string) => {
    const key = nameKey(name);
    const payee = payees.get(key) ?? { name, key, uses: 0 };
    payees.set(key, payee);
    return payee;
  };
  const clients = type === 'income' ? live(books.clients) : [];
  // Looked up by client id or by the vendor's exact text, so that each spelling is folded once.
  const seen = new Map(clients.map(({ id, name }) => [id, payeeNamed(name)]));
  const choosable = new Set(
    live(books.categories)
      .filter(({ id, archived }) => !archived && !isUncategorized(id))
      .map(({ id }) => id),
  );

  for (const entry of books.ledger.rows) {
    const reference = type === 'income' ? entry.client_id : entry.vendor;
    if (!reference || entry.type !== type || entry.transfer) continue;
    if (type === 'expense' && !seen.has(reference)) seen.set(reference, payeeNamed(reference));
    const payee = seen.get(reference);
    if (!payee) continue;

    payee.uses++;
    const isFiled = entry.reviewed && !entry.splits?.length && choosable.has(entry.category_id);
    if (isFiled && isLater(entry, payee.last)) payee.last = entry;
  }
  return [...payees.values()].sort((a, b) => b.uses - a.uses);
}

export function findPayee(payees: readonly Payee[], name: string): Payee | undefined {
  const key = nameKey(name);
  return payees.find((payee) => payee.key === key);
}

/** The payee whose name was being typed. "CME" is a name of its own, and no start of "Acme". */
export function completePayee(payees: readonly Payee[], typed: string): Payee | undefined {
  const text = nameKey(typed);
  return payees.find(({ key }) => key.startsWith(text));
}

/** The payees to offer for some typed text: those that start with it, then those that hold it. */
export function suggestPayees(payees: readonly Payee[], typed: string): Payee[] {
  const text = nameKey(typed);
  const matching = payees.filter(({ key }) => key.includes(text));
  return [
    ...matching.filter(({ key }) => key.startsWith(text)),
    ...matching.filter(({ key }) => !key.startsWith(text)),
  ].slice(0, MAX_SUGGESTIONS);
}
