import { isTransfer, signedCents, type Movement } from './movements';
import { INVOICE_DAYS, nearestFirst, pairUp, POSTING_DAYS } from './pairs';
import { asFiled } from './payouts';
import { isLive, type Entry } from '../../model';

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
