// Paying an invoice by income that is already in the books, so that it counts once.
import { isPersonalCategory, linkOf, linksFor, type LedgerBooks, type LedgerRow } from '../books';
import { citesInvoice, isShortByFee } from '../books/ledger/matching/clues';
import { compareSides } from '../books/ledger/matching/names';
import { recordedSide } from '../books/ledger/sides';
import { addDays, ascending, type Changes, type Invoice } from '../model';
import { recordPayment, withPayments } from './payment';
import { balanceOf } from './status';

// Clients sometimes pay before the invoice is written.
const EARLY_PAYMENT_DAYS = 30;
const MAX_DEPOSITS_OFFERED = 5;

/** Income in the books that could pay an invoice. */
export interface Deposit {
  row: LedgerRow;
  /** How much of the invoice it would pay. That is more than the row if a fee was kept, and less if it pays others too. */
  pays_cents: number;
}

const isUnspokenFor = (row: LedgerRow) =>
  row.type === 'income' &&
  !row.refund &&
  !row.invoice_id &&
  !row.transfer &&
  !(row.reviewed && isPersonalCategory(row.category_id));

/** Those that settle the invoice come first, and then the most recent. */
export function matchingDeposits(books: LedgerBooks<'clients'>, invoice: Invoice): Deposit[] {
  const balance = balanceOf(withPayments(books)(invoice));
  const name = books.clients.find(({ id }) => id === invoice.client_id)?.name ?? '';
  const billed = recordedSide(invoice.id, invoice.issue_date, balance, name);
  const earliest = addDays(invoice.issue_date, -EARLY_PAYMENT_DAYS);

  function likenessOf({ id, date, amount_cents, client_id, vendor, line }: LedgerRow) {
    if (line && citesInvoice(line, invoice)) return 'same';
    if (client_id) return client_id === invoice.client_id ? 'same' : 'different';
    return compareSides(billed, line ?? recordedSide(id, date, amount_cents, vendor ?? ''));
  }

  const rows = books.ledger.rows
    .filter((row) => row.date >= earliest && isUnspokenFor(row) && likenessOf(row) !== 'different')
    .sort((a, b) => ascending(a.date, b.date));
  // What was paid before the invoice was imported is most likely in the books too.
  const prepayment = rows.find((row) => row.amount_cents === invoice.prepaid_cents);

  const deposits = rows.reverse().flatMap((row) => {
    const { amount_cents, line, portion } = row;
    if (row === prepayment) return [];
    const isWhole =
      amount_cents === balance || (line !== null && !portion && isShortByFee(line, balance));
    if (isWhole) return { row, pays_cents: balance, isWhole };
    const isPart =
      likenessOf(row) === 'same' &&
      row.date >= invoice.issue_date &&
      (line || amount_cents < balance);
    return isPart ? { row, pays_cents: Math.min(amount_cents, balance), isWhole } : [];
  });
  return deposits
    .sort((a, b) => Number(b.isWhole) - Number(a.isWhole))
    .slice(0, MAX_DEPOSITS_OFFERED);
}

/** Records the payment, and says that it is the deposit's money. */
export function payWithDeposit(
  books: LedgerBooks<'entries'>,
  invoice: Invoice,
  { row, pays_cents }: Deposit,
  newId: () => string,
): Changes {
  const changes = recordPayment(books, invoice, { day: row.date, amount_cents: pays_cents }, newId);
  const links = changes.entries?.map(({ id }) =>
    row.line ? linkOf('entry', id, row.line.id, true) : linkOf('twin', id, row.id, true),
  );
  const earlier = row.matches.filter(({ relation, answered }) => relation === 'entry' && !answered);
  return { ...changes, links: [...linksFor(earlier, true), ...(links ?? [])] };
}
