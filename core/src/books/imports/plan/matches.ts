import { matchPayouts } from './invoice-payouts';
import { isTransfer, signedCents, type Movement, type Reading } from './movements';
import { INVOICE_DAYS, nearestFirst, pairUp, POSTING_DAYS } from './pairs';
import { asFiled } from './payouts';
import { isLive, type Books, type Entry } from '../../../model';

/** A statement's row that seems to be an entry which the user typed, or an invoice's payment. */
export interface Match {
  movement: Movement;
  entry: Entry;
  /** What a processor kept of the entry's amount before paying the rest out. */
  fee?: Movement;
}

export function findMatches(
  books: Books<'entries' | 'imports'>,
  movements: readonly Movement[],
  { mapping }: Reading,
): Match[] {
  const isUnmatched = ({ import_key, origin }: Entry) =>
    !import_key || (origin?.fee_cents && origin.processor === mapping.source);
  const typed = books.entries
    .filter((entry) => isLive(entry) && isUnmatched(entry) && entry.payment_method !== 'cash')
    .map(asFiled);
  const pairs = pairUp(
    typed,
    movements,
    nearestFirst(INVOICE_DAYS),
    (entry, movement, gap) =>
      (gap <= POSTING_DAYS || entry.invoice_id !== null) &&
      signedCents(entry) === signedCents(movement) &&
      isTransfer(entry) === isTransfer(movement),
  );
  const paired = new Set(pairs.values());
  return [
    ...[...pairs].map(([entry, movement]) => ({ movement, entry })),
    ...matchPayouts(
      books,
      typed.filter((entry) => !pairs.has(entry) && !entry.import_key),
      movements.filter((movement) => !paired.has(movement)),
    ),
  ];
}
