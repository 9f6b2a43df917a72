import { filingOf, totalsBy, type LedgerRow, type RowBooks } from '../books';
import { clientFinder, partyOf } from '../books/names';
import { ascending, byId, isLive, nameKey, remembering, yearToDate, type Day } from '../model';

export interface Payer {
  /** Empty for the income that names nobody. */
  name: string;
  client_id: string | null;
}

/**
 * Gives a function that tells who paid in a year: the same object for a name however it is spelled.
 * A merged client stands for the one who was kept, and a filed year keeps the clients that it had.
 */
export function payerFinder(books: RowBooks<'clients'>, year: number) {
  const known = filingOf(books, year)?.record.clients ?? books.clients;
  const [clients, findClient] = [byId(known), clientFinder(known)];
  const payers = new Map<string, Payer>(
    known.map(({ id, name }) => [nameKey(name), { name, client_id: id }]),
  );
  const named = remembering((name: string) => {
    const payer = payers.get(nameKey(name)) ?? { name, client_id: null };
    payers.set(nameKey(name), payer);
    return payer;
  });
  for (const { name } of known.filter((client) => !isLive(client))) {
    payers.set(nameKey(name), named(findClient(partyOf(name))?.name ?? name));
  }
  return ({ client_id, vendor }: Pick<LedgerRow, 'client_id' | 'vendor'>) =>
    named(clients.get(client_id ?? '')?.name ?? vendor ?? '');
}

/** The largest first. Together they are the year's income. */
export function incomeByPayer({
  books,
  year,
  on,
}: {
  books: RowBooks<'categories' | 'clients'>;
  year: number;
  on: Day;
}) {
  const payerOf = payerFinder(books, year);
  return [...totalsBy(books, yearToDate(year, on), (row) => row.type === 'income' && payerOf(row))]
    .flatMap(([payer, { income_cents }]) =>
      payer && income_cents ? { ...payer, income_cents } : [],
    )
    .sort((a, b) => b.income_cents - a.income_cents || ascending(a.name, b.name));
}
