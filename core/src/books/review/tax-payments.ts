import { CATEGORY_IDS } from '..';
import {
  addDays,
  daysBetween,
  derivedId,
  live,
  monthOf,
  yearOf,
  type Books,
  type Changes,
  type Day,
  type Entry,
  type TaxPayment,
} from '../../model';
import { quarterDueNext } from '../../tax/due-dates';

export type TaxPeriod = Pick<TaxPayment, 'tax_year' | 'quarter'>;

const IRS =
  /\b(irs|eftps|internal revenue|(u\.? ?s\.?|united states) ?treas(ury)?|federal tax payment|pay1040|payusatax)\b|usataxpy?mt/i;
const CARD_FEE = /\bfee\b/i;

/** How long a payment can take to show on a statement. */
const POSTING_DAYS = 7;

/** Whether a bank's text for money out names the IRS. */
export const isIrsPayment = (text: string) => IRS.test(text) && !CARD_FEE.test(text);

export const isIrsEntry = ({ type, refund, vendor, note }: Entry) =>
  type === 'expense' && !refund && isIrsPayment(`${vendor ?? ''} ${note ?? ''}`);

/** What a payment on this day most likely pays for. Only the user knows. */
export function likelyPeriod(date: Day): TaxPeriod {
  const year = yearOf(date);
  return monthOf(date) === 1
    ? { tax_year: year - 1, quarter: 4 }
    : { tax_year: year, quarter: quarterDueNext(year, addDays(date, -POSTING_DAYS)) };
}

const paymentIdOf = (entry: Entry) => derivedId('tax-payment', entry.id);

/** The same payment as the user recorded it, unless another row already stands for that. */
export function recordedPayment(
  books: Books<'entries' | 'tax_payments'>,
  entry: Entry,
  period?: TaxPeriod,
): TaxPayment | undefined {
  const others = live(books.entries).filter(
    ({ id, amount_cents }) => id !== entry.id && amount_cents === entry.amount_cents,
  );
  const taken = new Set(others.map(paymentIdOf));
  const equal = live(books.tax_payments).filter(
    ({ id, amount_cents }) => amount_cents === entry.amount_cents && !taken.has(id),
  );
  return (
    equal.find(({ date }) => Math.abs(daysBetween(date, entry.date)) <= POSTING_DAYS) ??
    equal.find((paid) => paid.tax_year === period?.tax_year && paid.quarter === period.quarter)
  );
}

/** Files a payment to the IRS outside the business, where it is never deducted. */
export const fileAsPersonal = (entry: Entry): Entry => ({
  ...entry,
  category_id: CATEGORY_IDS.personalExpense,
  splits: null,
  reviewed: true,
});

/**
 * Makes a row a tax payment. One that the user had recorded is replaced: the new id ties it to this
 * row, so that a second row of the same amount still counts.
 */
export function confirmTaxPayment(
  books: Books<'entries' | 'tax_payments'>,
  entry: Entry,
  period: TaxPeriod,
  now: string,
): Changes {
  const id = paymentIdOf(entry);
  const recorded = recordedPayment(books, entry, period);
  const payment = {
    ...books.tax_payments.find((earlier) => earlier.id === id),
    id,
    tax_year: period.tax_year,
    quarter: period.quarter,
    amount_cents: entry.amount_cents,
    // A bank posts a payment days after it was made.
    date: recorded && recorded.date < entry.date ? recorded.date : entry.date,
    deleted_at: null,
  };
  const replaced = recorded && recorded.id !== id ? [{ ...recorded, deleted_at: now }] : [];
  return { entries: [fileAsPersonal(entry)], tax_payments: [...replaced, payment] };
}
