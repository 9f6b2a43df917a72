import { isLive, live, type Invoice, type ServerBooks } from '../../model';
import { NumberBook, numberKey } from '../numbers';
import { needsNoMail } from '../repeat-mail';

const DRAFT = 0;
const FILED_AS_SENT = 1;
const WITH_THE_CLIENT = 2;

/** How far an invoice's number has got. Auto-send files a repeat as Sent before anyone has it. */
function reachOf(invoice: Invoice) {
  if (invoice.status === 'draft') return DRAFT;
  const mayBeMailed = invoice.email_status === 'sent' || invoice.email_problem === 'unclear';
  return invoice.parent_id && !mayBeMailed && !needsNoMail(invoice)
    ? FILED_AS_SENT
    : WITH_THE_CLIENT;
}

/** Keeps numbers unique. The invoice that has got less far yields, and otherwise the later arrival. */
export async function settleNumbers(books: ServerBooks): Promise<void> {
  const arrivals = books
    .written('invoices')
    .filter(
      ({ row, before }) =>
        isLive(row) && !(before && isLive(before) && before.number === row.number),
    );
  if (arrivals.length === 0) return;

  const all = live(await books.all('invoices'));
  const numbers = new NumberBook(all);
  const arriving = new Map(arrivals.map(({ row, before }) => [row.id, before]));
  const holders = new Map(
    all.filter(({ id }) => !arriving.has(id)).map((held) => [numberKey(held.number), held]),
  );

  for (const { row } of arrivals) {
    const holder = holders.get(numberKey(row.number));
    const [keeper, loser] =
      !holder || reachOf(holder) < reachOf(row) ? [row, holder] : [holder, row];
    holders.set(numberKey(row.number), keeper);
    if (!loser) continue;

    // An edit from a device that has not yet heard of its new number gets that number again.
    const earlier = arriving.get(loser.id)?.number;
    const number =
      earlier && !numbers.has(earlier) ? numbers.take(earlier) : numbers.takeNextLike(loser.number);
    const renumbered_from = reachOf(loser) === WITH_THE_CLIENT ? loser.number : null;
    await books.derive('invoices', { ...loser, number, renumbered_from });
  }
}
