import { totalsBy, type LedgerRow, type RowBooks } from '../books';
import { ascending, byId, nameKey, remembering, yearToDate, type Books, type Day } from '../model';

export interface Payer {
  /** Empty for the income that names nobody. */
  name: string;
  client_id: string | null;
}

/** Gives a function that tells who paid: the same object for a name however it is spelled. */
export function payerFinder(books: Books<'clients'>) {
  const clients = byId(books.clients);
  const payers = new Map<string, Payer>(
    books.clients.map(({ id, name }) => [nameKey(name), { name, client_id: id }]),
  );
  const named = remembering((name: string) => {
    const payer = payers.get(nameKey(name)) ?? { name, client_id: null };
    payers.set(nameKey(name), payer);
    return payer;
  });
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
  const payerOf = payerFinder(books);
  return [...totalsBy(books, yearToDate(year, on), (row) => row.type === 'income' && payerOf(row))]
    .flatMap(([payer, { income_cents }]) =>
      payer && income_cents ? { ...payer, income_cents } : [],
    )
    .sort((a, b) => b.income_cents - a.income_cents || ascending(a.name, b.name));
}
