// Paying an invoice by income that is already in the books, so that it counts once.
import { isPersonalCategory, linkOf, linksFor, type LedgerBooks, type LedgerRow } from '../books';
import { citesInvoice, isShortByFee } from '../books/ledger/matching/clues';
import { compareSides } from '../books/ledger/matching/names';
import { MAX_PARTS, partsAddingUp } from '../books/ledger/matching/sums';
import { earliestFirst, recordedSide } from '../books/ledger/sides';
import type { Side } from '../books/ledger/types';
import {
  addDays,
  ascending,
  byId,
  combineChanges,
  live,
  type Changes,
  type Invoice,
} from '../model';
import { recordPayment, withPayments } from './payment';
import { balanceOf, depositDue, type BilledInvoice } from './status';

// Clients sometimes pay before the invoice is written.
const EARLY_PAYMENT_DAYS = 30;
const MAX_DEPOSITS_OFFERED = 5;

/** Income in the books that could pay an invoice. */
export interface Deposit {
  row: LedgerRow;
  /** How much of the invoice it would pay. That is more than the row if a fee was kept, and less if it pays others too. */
  pays_cents: number;
  /** The other invoices that it would settle, since their balances make up the rest of it. */
  others: BilledInvoice[];
}

/** An invoice's balance, as the matcher compares it. */
interface Bill extends Side {
  invoice: BilledInvoice;
}

const isUnspokenFor = (row: LedgerRow) =>
  row.type === 'income' &&
  !row.refund &&
  !row.invoice_id &&
  !row.transfer &&
  !(row.reviewed && isPersonalCategory(row.category_id));

function likenessOf(bill: Bill, { id, date, amount_cents, client_id, vendor, line }: LedgerRow) {
  if (line && citesInvoice(line, bill.invoice)) return 'same';
  if (client_id) return client_id === bill.invoice.client_id ? 'same' : 'different';
  return compareSides(bill, line ?? recordedSide(id, date, amount_cents, vendor ?? ''));
}

const covers = ({ amount_cents, line, portion }: LedgerRow, cents: number) =>
  amount_cents === cents || (line !== null && !portion && isShortByFee(line, cents));

/** The fewest and oldest of the `others` that a deposit covers together with `bill`. */
function paidAlongWith(bill: Bill, row: LedgerRow, others: readonly Bill[]): Bill[] | undefined {
  if (!row.line || row.amount_cents < bill.cents) return undefined;
  const payable = others
    .filter(
      (other) =>
        other.date <= row.date &&
        other.cents < row.amount_cents &&
        likenessOf(other, row) !== 'different',
    )
    .slice(0, MAX_PARTS);

  function addingUp(accepts: (cents: number) => boolean) {
    const one = payable.find(({ cents }) => accepts(cents));
    return one ? [one] : partsAddingUp(payable, accepts);
  }
  return (
    addingUp((cents) => bill.cents + cents === row.amount_cents) ??
    addingUp((cents) => covers(row, bill.cents + cents))
  );
}

/** What was paid before an invoice was imported is most likely in the books too. */
const isPrepaymentOf = ({ prepaid_cents, updated_at }: Invoice, row: LedgerRow) =>
  row.amount_cents === prepaid_cents && row.date <= updated_at;

/** Those of the amount that was asked for come first, and then the most recent. */
export function matchingDeposits(
  books: LedgerBooks<'clients' | 'invoices'>,
  invoice: Invoice,
): Deposit[] {
  const [clients, billed] = [byId(books.clients), withPayments(books)];
  function billOf(stored: Invoice): Bill {
    const name = clients.get(stored.client_id)?.name ?? '';
    const owing = billed(stored);
    return {
      ...recordedSide(stored.id, stored.issue_date, balanceOf(owing), name),
      invoice: owing,
    };
  }
  const bill = billOf(invoice);
  const otherBills = live(books.invoices)
    .filter(({ id, status }) => status === 'sent' && id !== invoice.id)
    .map(billOf)
    .filter(({ cents }) => cents > 0)
    .sort(earliestFirst);

  const earliest = addDays(invoice.issue_date, -EARLY_PAYMENT_DAYS);
  const rows = books.ledger.rows
    .filter(
      (row) => row.date >= earliest && isUnspokenFor(row) && likenessOf(bill, row) !== 'different',
    )
    .sort((a, b) => ascending(a.date, b.date));
  const prepayment = rows.find((row) => isPrepaymentOf(invoice, row));

  const deposits = rows.reverse().flatMap((row) => {
    if (row === prepayment || bill.cents === 0) return [];
    const asked = [bill.cents, depositDue(bill.invoice)].find((cents) => covers(row, cents));
    if (asked) return { row, pays_cents: asked, others: [], fits: true };

    const others = paidAlongWith(bill, row, otherBills)?.map((other) => other.invoice);
    if (others) return { row, pays_cents: bill.cents, others, fits: true };

    const isPart =
      likenessOf(bill, row) === 'same' &&
      row.date >= invoice.issue_date &&
      (row.line || row.amount_cents < bill.cents);
    return isPart
      ? { row, pays_cents: Math.min(row.amount_cents, bill.cents), others: [], fits: false }
      : [];
  });
  return deposits.sort((a, b) => Number(b.fits) - Number(a.fits)).slice(0, MAX_DEPOSITS_OFFERED);
}

/** Records the payments, and says that they are the deposit's money. */
export function payWithDeposit(
  books: LedgerBooks<'entries'>,
  invoice: Invoice,
  { row, pays_cents, others }: Deposit,
  newId: () => string,
): Changes {
  const changes = combineChanges(
    recordPayment(books, invoice, { day: row.date, amount_cents: pays_cents }, newId),
    ...others.map((other) => recordPayment(books, other, { day: row.date }, newId)),
  );
  const links = changes.entries?.map(({ id }) =>
    row.line ? linkOf('entry', id, row.line.id, true) : linkOf('twin', id, row.id, true),
  );
  const earlier = row.matches.filter(({ relation, answered }) => relation === 'entry' && !answered);
  return { ...changes, links: [...linksFor(earlier, true), ...(links ?? [])] };
}
