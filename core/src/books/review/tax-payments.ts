// A row that paid income tax. It is never an expense, and counts toward a quarter once the user says which.
import { CATEGORY_IDS, editRow, linkOf, linksFor, type LedgerBooks, type LedgerRow } from '..';
import {
  addDays,
  combineChanges,
  daysBetween,
  derivedId,
  live,
  monthOf,
  remembering,
  yearOf,
  type Books,
  type Changes,
  type Day,
  type TaxPayment,
} from '../../model';
import { quarterDueNext } from '../../tax/due-dates';
import { idsOf } from '../ledger/sides';
import { taxAgencyOf } from '../names';

/** The authority is the IRS unless one is given. */
export type TaxPeriod = Pick<TaxPayment, 'tax_year' | 'quarter'> &
  Partial<Pick<TaxPayment, 'authority'>>;

/** How long a payment of tax can take to show on a statement. */
export const CLEARING_DAYS = 7;

const agencyIn = remembering(taxAgencyOf);

/** Whose income tax a row reads as paying. */
export function taxLevelOf({
  type,
  refund,
  line,
  vendor,
}: LedgerRow): 'federal' | 'state' | undefined {
  if (type !== 'expense' || refund || (line && line.reads_as !== 'tax')) return undefined;
  return agencyIn(line?.text ?? vendor ?? '')?.level;
}

/** What a payment on this day most likely pays for. Only the user knows. */
export function likelyPeriod(date: Day): TaxPeriod {
  const year = yearOf(date);
  return monthOf(date) === 1
    ? { tax_year: year - 1, quarter: 4 }
    : { tax_year: year, quarter: quarterDueNext(year, addDays(date, -CLEARING_DAYS)) };
}

const paymentIdOf = (rowId: string) => derivedId('tax-payment', rowId);

/** The same payment as the user recorded it, unless another row already stands for that. */
export function recordedPayment(
  books: LedgerBooks<'tax_payments'>,
  row: LedgerRow,
  period?: TaxPeriod,
): TaxPayment | undefined {
  const payments = live(books.tax_payments);
  if (row.tax_payment_id) return payments.find(({ id }) => id === row.tax_payment_id);

  const others = books.ledger.rows.filter(
    ({ id, amount_cents }) => id !== row.id && amount_cents === row.amount_cents,
  );
  const taken = new Set(others.map((other) => other.tax_payment_id ?? paymentIdOf(other.id)));
  const equal = payments.filter(
    ({ id, amount_cents, authority }) =>
      amount_cents === row.amount_cents &&
      authority === (period?.authority ?? 'federal') &&
      !taken.has(id),
  );
  return (
    equal.find(({ date }) => Math.abs(daysBetween(date, row.date)) <= CLEARING_DAYS) ??
    equal.find((paid) => paid.tax_year === period?.tax_year && paid.quarter === period.quarter)
  );
}

const fileAsPersonal = (row: LedgerRow) =>
  editRow(row, { category_id: CATEGORY_IDS.personalExpense, splits: null, reviewed: true });

/** Makes a row an estimated payment. One that the user had recorded becomes this row's, and counts once. */
export function confirmTaxPayment(
  books: LedgerBooks<'tax_payments'>,
  row: LedgerRow,
  period: TaxPeriod,
): Changes {
  const { tax_year, quarter, authority = 'federal' } = period;
  const recorded = recordedPayment(books, row, period);
  const id = recorded?.id ?? paymentIdOf(row.id);
  // A bank posts a payment days after it was made.
  const date = recorded && recorded.date < row.date ? recorded.date : row.date;
  return combineChanges(fileAsPersonal(row), {
    tax_payments: [
      {
        ...recorded,
        id,
        authority,
        tax_year,
        quarter,
        date,
        amount_cents: row.amount_cents,
        deleted_at: null,
      },
    ],
    links: row.line ? idsOf(row.line).map((lineId) => linkOf('tax_payment', id, lineId, true)) : [],
  });
}

/** "Not an estimated payment": a payment that was made from the row goes, and one that the user recorded stays apart. */
export function declineTaxPayment(
  books: Books<'tax_payments'>,
  row: LedgerRow,
  now: string,
): Changes {
  const ownIds = [row.id, ...(row.line ? idsOf(row.line) : [])].map(paymentIdOf);
  return combineChanges(fileAsPersonal(row), {
    tax_payments: live(books.tax_payments)
      .filter(({ id }) => ownIds.includes(id))
      .map((payment) => ({ ...payment, deleted_at: now })),
    links: linksFor(
      row.matches.filter(({ relation }) => relation === 'tax_payment'),
      false,
    ),
  });
}
