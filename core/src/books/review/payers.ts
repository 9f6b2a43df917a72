// From payers to clients. The ledger finds a deposit's client by name, so most need no edit.
import {
  CATEGORY_IDS,
  giveClient,
  newClientId,
  totalsBy,
  type LedgerRow,
  type NamedClient,
  type RowBooks,
} from '..';
import { fileRows, type Filing } from './filing';
import {
  combineChanges,
  field,
  groupBy,
  signedCents,
  sumOf,
  type Books,
  type Changes,
  type Client,
  type DayRange,
  type Draft,
} from '../../model';
import { isSameName, partyOf, withSpelling } from '../names';

type Rows = [LedgerRow, ...LedgerRow[]];
type ClientDraft = Draft<'clients'> & Pick<Client, 'aliases'>;

/** How the user files some rows. */
export interface Answer {
  rows: readonly LedgerRow[];
  filing: Filing;
}

/** Whoever is paid by more people than this has customers, and only the largest become clients. */
const MAX_NEW_CLIENTS = 100;
const FROM_NO_CLIENT = [CATEGORY_IDS.productSales, CATEGORY_IDS.otherIncome];

const partyIn = ({ vendor }: LedgerRow) => partyOf(vendor ?? '');

/** The same for one payer's rows. It is empty where a row names only a processor, or nobody. */
export function payerKey(row: LedgerRow): string {
  const { key, kind } = partyIn(row);
  return kind === 'processor' ? '' : key;
}

/** A client as a payment of theirs shows them: who reports it to the IRS depends on how it came. */
export function payerAsClient(clients: readonly Client[], row: LedgerRow): ClientDraft {
  const name = (row.vendor ?? '').slice(0, field.TEXT_LIMITS.name).trim();
  const { kind, via } = partyOf(row.line?.customer || row.line?.text || name);
  const isByPlatform = row.line?.account.kind === 'processor' || (via && via !== 'Zelle');
  return {
    id: newClientId(clients, name),
    name,
    aliases: null,
    paid_via: isByPlatform ? 'card_platform' : 'direct',
    form_expected: kind !== 'person',
  };
}

/** The rows whose payers these answers make clients of. */
export const fromNewPayers = ({ rows, filing: { category } }: Answer) =>
  category.kind === 'income' && category.business && !FROM_NO_CLIENT.includes(category.id)
    ? rows.filter((row) => !row.client_id && !row.refund && payerKey(row))
    : [];

function newClients(clients: readonly Client[], rows: readonly LedgerRow[]): ClientDraft[] {
  const largest = [...groupBy(rows, payerKey).values()]
    .map((paid) => ({ row: paid[0], cents: sumOf(paid, signedCents) }))
    .sort((a, b) => b.cents - a.cents)
    .slice(0, MAX_NEW_CLIENTS);

  const added: ClientDraft[] = [];
  for (const { row } of largest) {
    const client = payerAsClient(clients, row);
    const [same, another] = added.filter(({ name }) => isSameName(partyOf(name), partyIn(row)));
    if (same && !another) added[added.indexOf(same)] = withSpelling(same, client.name);
    else added.push(client);
  }
  return added;
}

/** Files rows as answered, and makes a client of each new payer of work. */
export const fileAnswers = ({ clients }: Books<'clients'>, answers: readonly Answer[]): Changes =>
  combineChanges(...answers.map(({ rows, filing }) => fileRows(rows, filing)), {
    clients: newClients(clients, answers.flatMap(fromNewPayers)),
  });

/**
 * "This client paid these", with their filing if they still wait for one. A payer's name becomes
 * one of the client's spellings, unless other rows bear it too, as an agency's or a bank's may.
 */
export function giveToClient(
  { ledger, clients }: RowBooks<'clients'>,
  rows: readonly LedgerRow[],
  { id, added }: NamedClient,
  filing?: Filing,
): Changes {
  const given = new Set(rows.map((row) => row.id));
  const others = ledger.rows.filter((row) => row.type === 'income' && !given.has(row.id));
  const shared = new Set(['', ...others.map(payerKey)]);
  const names = rows.flatMap((row) =>
    row.vendor && !row.client_id && !shared.has(payerKey(row)) ? row.vendor : [],
  );

  const changes = filing ? fileRows(rows, filing) : giveClient(rows, { id });
  const client = added ?? (names.length > 0 && clients.find((known) => known.id === id));
  return {
    ...changes,
    entries: changes.entries?.map((entry) => ({ ...entry, client_id: id })),
    clients: client ? [withSpelling({ aliases: null, ...client }, ...new Set(names))] : [],
  };
}

export interface Unassigned {
  rows: Rows;
  income_cents: number;
}

/** Income that has no client, by payer, the largest first. A deposit that names nobody stands alone. */
export function incomeWithoutClient(books: RowBooks<'categories'>, range: DayRange): Unassigned[] {
  const rows = books.ledger.rows.filter(({ type, client_id }) => type === 'income' && !client_id);
  const totals = totalsBy({ ...books, ledger: { rows } }, range, (row) => row);
  return [...groupBy([...totals.keys()], (row) => partyIn(row).key || row.id).values()]
    .map((paid) => ({
      rows: paid,
      income_cents: sumOf(paid, (row) => totals.get(row)?.income_cents ?? 0),
    }))
    .filter(({ income_cents }) => income_cents !== 0)
    .sort((a, b) => b.income_cents - a.income_cents);
}
