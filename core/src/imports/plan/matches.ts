import { feeOn, isSale, isTransfer, signedCents, type Movement } from './movements';
import { INVOICE_DAYS, nearestFirst, pairUp, POSTING_DAYS } from './pairs';
import { asFiled } from './payouts';
import { daysBetween, isLive, percentOf, type Entry } from '../../model';
import { processorMentionedIn } from '../statement/processors';

/** More than the common processors take from a payment, a card from abroad included. */
const HIGHEST_FEE = { percent: 5, cents: 50 };

/** A statement's row that seems to be an entry which the user typed, or an invoice's payment. */
export interface Match {
  movement: Movement;
  entry: Entry;
  /** What a processor kept of the entry's amount before paying the rest out. */
  fee?: Movement;
}

/** An invoice that was paid through a payment link reaches the bank less the processor's fee. */
function matchPayouts(payments: readonly Entry[], movements: readonly Movement[]): Match[] {
  if (payments.length === 0) return [];
  const payouts = new Set(
    movements.filter(
      (one) => isSale(one) && !isTransfer(one) && processorMentionedIn(one.row.description),
    ),
  );
  return payments.flatMap((entry) => {
    const highestFee = percentOf(entry.amount_cents, HIGHEST_FEE.percent) + HIGHEST_FEE.cents;
    const keptOf = (payout: Movement) => entry.amount_cents - payout.amount_cents;
    const gapTo = (payout: Movement) => Math.abs(daysBetween(entry.date, payout.date));
    const [movement] = [...payouts]
      .filter((one) => keptOf(one) > 0 && keptOf(one) <= highestFee && gapTo(one) <= INVOICE_DAYS)
      .sort((a, b) => gapTo(a) - gapTo(b));
    if (!movement) return [];
    payouts.delete(movement);
    return { movement, entry, fee: feeOn(movement, keptOf(movement)) };
  });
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
  const paired = new Set(pairs.values());
  // A sale that came from a processor's statement gives way to its payout instead.
  const payments = typed.filter(
    (entry) =>
      entry.invoice_id &&
      isSale(entry) &&
      (!entry.origin || entry.origin.processor) &&
      !pairs.has(entry),
  );
  return [
    ...[...pairs].map(([entry, movement]) => ({ movement, entry })),
    ...matchPayouts(
      payments,
      movements.filter((movement) => !paired.has(movement)),
    ),
  ];
}
