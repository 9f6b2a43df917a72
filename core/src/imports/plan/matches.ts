import { isTransfer, signedCents, type Movement } from './movements';
import { nearestFirst, pairUp, POSTING_DAYS } from './pairs';
import { asFiled } from './payouts';
import { isLive, type Entry } from '../../model';

// An invoice is often marked paid well before or after its check clears.
const INVOICE_DAYS = 14;

/** A statement's row that seems to be an entry which the user typed, or an invoice's payment. */
export interface Match {
  movement: Movement;
  entry: Entry;
}

export function findMatches(entries: readonly Entry[], movements: readonly Movement[]): Match[] {
  const typed = entries
    .filter((entry) => isLive(entry) && !entry.import_key && entry.payment_method !== 'cash')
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
  return [...pairs].map(([entry, movement]) => ({ movement, entry }));
}
