// A year of the books, as a script reads it. Outside programs rely on these names.
import {
  ascending,
  byId,
  isWithin,
  partsOf,
  signedCents,
  sumOf,
  yearRange,
  yearToDate,
  type Day,
  type EntryType,
} from '../model';
import { accountYears, monthsThatAre, unfiledMoney } from './accounts';
import { isTransferCategory } from './default-categories';
import { booksAsFiled, differencesIn, filingOf, type FilingBooks } from './filed';
import {
  questionsWithin,
  type LedgerBooks,
  type LedgerRow,
  type Question,
  type Side,
} from './ledger';
import { totalsBy, totalsOf } from './totals';

/** All the money on one side, business or private. Transfers are left out, and a refund lowers its side. */
function moneyOf(rows: readonly LedgerRow[], type: EntryType): number {
  const counted = (row: LedgerRow) =>
    sumOf(partsOf(row), (part) => (isTransferCategory(part.category_id) ? 0 : part.amount_cents));
  return sumOf(rows, (row) => (row.type !== type ? 0 : row.refund ? -counted(row) : counted(row)));
}

function rowDescriber(books: LedgerBooks<'categories' | 'clients'>) {
  const [categories, clients] = [byId(books.categories), byId(books.clients)];
  return (row: LedgerRow) => {
    const category = categories.get(row.category_id);
    return {
      id: row.id,
      date: row.date,
      cents: signedCents(row),
      type: row.type,
      account: row.line?.account.name ?? null,
      name: row.vendor ?? clients.get(row.client_id ?? '')?.name ?? '',
      text: row.line?.text ?? null,
      note: row.note,
      category: category?.name ?? 'Uncategorized',
      business_pct: category?.business === false ? 0 : row.business_pct,
      splits: row.splits,
      client: clients.get(row.client_id ?? '')?.name ?? null,
      invoice_id: row.invoice_id,
      transfer: row.transfer,
      filed: row.reviewed,
      pending: row.line?.pending ?? false,
      entry_ids: row.entries.map(({ id }) => id),
    };
  };
}

const describeSide = ({ id, date, cents, name, text, account }: Side) => ({
  id,
  date,
  cents,
  name,
  text,
  account: account?.name ?? null,
});

const describeQuestion = ({ id, relation, doubt, holds, cents, left, right }: Question) => ({
  id,
  relation,
  doubt,
  counted_once: holds,
  cents,
  left: left.map(describeSide),
  right: right.map(describeSide),
});

function describeDifferences(books: FilingBooks, year: number) {
  const describe = rowDescriber(books);
  return differencesIn(books, year).map(({ table, id, filed, now }) =>
    table === 'ledger'
      ? { table, id, filed: filed ? describe(filed) : null, now: now ? describe(now) : null }
      : { table, id, filed: filed ?? null, now: now ?? null },
  );
}

/** `rows` has one page of the year, the earliest first. Everything else is of the whole year. */
export function yearSummary(
  current: FilingBooks,
  year: number,
  today: Day,
  { offset = 0, limit = Infinity } = {},
) {
  const books = booksAsFiled(current, year);
  const { ledger } = books;
  const [days, soFar] = [yearRange(year), yearToDate(year, today)];
  const rows = ledger.rows
    .filter(({ date }) => isWithin(date, days))
    .sort((a, b) => ascending(a.date, b.date) || ascending(a.id, b.id));
  const { income_cents, expense_cents } = totalsOf(books, soFar);
  const paidBy = totalsBy(books, soFar, (row) => row.client_id);

  return {
    year,
    filed_on: filingOf(current, year)?.filed_on ?? null,
    differences: describeDifferences(current, year),
    in_cents: moneyOf(rows, 'income'),
    out_cents: moneyOf(rows, 'expense'),
    income_cents,
    expense_cents,
    unfiled: unfiledMoney(books, days),
    row_count: rows.length,
    next_offset: offset + limit < rows.length ? offset + limit : null,
    rows: rows.slice(offset, offset + limit).map(rowDescriber(books)),
    questions: questionsWithin(ledger, days).map(describeQuestion),
    accounts: accountYears(ledger, year, today).map((accountYear) => {
      const { id, name, kind, use } = accountYear.account;
      const [missing_months, partial_months] = [
        monthsThatAre(accountYear, 'missing'),
        monthsThatAre(accountYear, 'partial'),
      ];
      return {
        id,
        name,
        kind,
        use,
        missing_months,
        partial_months,
        balanced: accountYear.balanced,
      };
    }),
    clients: books.clients
      .filter(({ id, deleted_at }) => !deleted_at || paidBy.has(id))
      .map(({ id, name }) => ({ id, name, paid_cents: paidBy.get(id)?.income_cents ?? 0 })),
  };
}
