import { isLive, live, type Invoice } from '../../model';
import type { ServerBooks } from '../../sync';
import { NumberBook, numberKey } from '../numbers';

const isDraft = (invoice: Invoice) => invoice.status === 'draft';

/**
 * Keeps numbers unique. A draft yields to an invoice that was sent, and otherwise the later
 * arrival yields.
 */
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
      !holder || (isDraft(holder) && !isDraft(row)) ? [row, holder] : [holder, row];
    holders.set(numberKey(row.number), keeper);
    if (!loser) continue;

    // An edit from a device that has not yet heard of its new number gets that number again.
    const earlier = arriving.get(loser.id)?.number;
    const number =
      earlier && !numbers.has(earlier) ? numbers.take(earlier) : numbers.takeNextLike(loser.number);
    const renumbered_from = isDraft(loser) ? null : loser.number;
    await books.derive('invoices', { ...loser, number, renumbered_from });
  }
}
