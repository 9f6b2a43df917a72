// Paying an invoice by income that is already in the books, so that it counts once.
import { CATEGORY_IDS, partsOf, uncategorizedId } from '../books';
import { addDays, isLive, type Books, type Changes, type Entry, type Invoice } from '../model';
import { asPaid, salesTaxSplits, type Payable } from './payment';
import { balanceOf } from './status';

// Clients sometimes pay before the invoice is written.
const EARLY_PAYMENT_DAYS = 30;
const MAX_DEPOSITS_OFFERED = 5;
const NO_PAYMENTS = [CATEGORY_IDS.transferIn, CATEGORY_IDS.personalIncome];

export const couldBePaymentBy = (clientId: string, entry: Entry) =>
  entry.type === 'income' &&
  isLive(entry) &&
  !entry.refund &&
  !entry.invoice_id &&
  !(entry.reviewed && NO_PAYMENTS.includes(entry.category_id)) &&
  (entry.client_id ?? clientId) === clientId;

/** Income in the books that could be this invoice's payment, the most recent first. */
export function matchingDeposits(books: Books<'entries'>, invoice: Invoice): Entry[] {
  const balance = balanceOf(invoice);
  const earliest = addDays(invoice.issue_date, -EARLY_PAYMENT_DAYS);
  return books.entries
    .filter(
      (entry) =>
        entry.amount_cents === balance &&
        entry.date >= earliest &&
        couldBePaymentBy(invoice.client_id, entry),
    )
    .sort((a, b) => b.date.localeCompare(a.date))
    .slice(0, MAX_DEPOSITS_OFFERED);
}

/** A deposit, filed as the business income that it turned out to be. */
export function asPaymentOf(books: Books<'categories'>, invoice: Payable, deposit: Entry): Entry {
  const isFiled =
    books.categories.find(({ id }) => id === deposit.category_id)?.business &&
    deposit.category_id !== uncategorizedId('income');
  const category_id = isFiled ? deposit.category_id : CATEGORY_IDS.clientWork;
  const splits =
    partsOf(deposit).length > 1
      ? deposit.splits
      : salesTaxSplits(invoice, deposit.amount_cents, category_id);
  return { ...deposit, category_id, splits, client_id: invoice.client_id, reviewed: true };
}

export const linkDeposit = (
  books: Books<'categories'>,
  invoice: Invoice,
  deposit: Entry,
): Changes => ({
  invoices: [asPaid(invoice, deposit.date, deposit.id)],
  entries: [{ ...asPaymentOf(books, invoice, deposit), invoice_id: invoice.id }],
});
