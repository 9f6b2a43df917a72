// An invoice that is paid through a payment link reaches the bank less the processor's fee. Until
// the processor's own statement tells, such a payout is matched by its amount and day.
import { feeOn, isSale, isTransfer, listedCents, payoutFeeId, type Movement } from './movements';
import { INVOICE_DAYS, POSTING_DAYS } from './pairs';
import { uncategorizedId } from '../..';
import { processorMentionedIn } from '../../../files/statements/processors';
import { daysBetween, isLive, live, percentOf, type Books, type Entry } from '../../../model';
import { undoCreation } from '../../../sync';

/** More than the common processors take from a payment, a card from abroad included. */
const HIGHEST_FEE = { percent: 5, cents: 50 };

function couldPayOut(payment: Entry, payout: Movement): boolean {
  const fee = payment.amount_cents - payout.amount_cents;
  const highestFee = percentOf(payment.amount_cents, HIGHEST_FEE.percent) + HIGHEST_FEE.cents;
  if (fee <= 0 || fee > highestFee) return false;
  const daysLater = daysBetween(payment.date, payout.date);
  return daysLater >= -POSTING_DAYS && daysLater <= INVOICE_DAYS;
}

export function matchPayouts(
  books: Books<'imports'>,
  entries: readonly Entry[],
  movements: readonly Movement[],
) {
  // A sale that came from a processor's statement gives way to its payout instead.
  const payments = entries.filter(
    (entry) => entry.invoice_id && isSale(entry) && (!entry.origin || entry.origin.processor),
  );
  if (payments.length === 0) return [];

  const imported = new Set(live(books.imports).map(({ mapping }) => mapping.source));
  const payouts = new Set(
    movements.filter((one) => {
      const processor =
        isSale(one) && !isTransfer(one) && processorMentionedIn(one.row.description);
      return processor && !imported.has(processor);
    }),
  );
  return payments.flatMap((entry) => {
    const gapTo = (payout: Movement) => Math.abs(daysBetween(entry.date, payout.date));
    const [movement] = [...payouts]
      .filter((payout) => couldPayOut(entry, payout))
      .sort((a, b) => gapTo(a) - gapTo(b));
    if (!movement) return [];
    payouts.delete(movement);
    return { movement, entry, fee: feeOn(movement, entry.amount_cents - movement.amount_cents) };
  });
}

/** Once the processor's statement has the sale, the payout is a row of its own, with no fee. */
export function separatePayout(books: Books<'entries'>, payment: Entry, now: string): Entry[] {
  const { import_key: id, origin } = payment;
  if (!id || !origin?.fee_cents) return [];
  const feeId = payoutFeeId(id);
  const fee = books.entries.find((entry) => entry.id === feeId);
  if (!fee) return [];

  const payout = {
    ...fee,
    id,
    import_key: id,
    type: 'income' as const,
    category_id: uncategorizedId('income'),
    amount_cents: listedCents(payment),
    splits: null,
    note: null,
    reviewed: false,
    deleted_at: null,
    create_only: true,
  };
  return isLive(fee) ? [payout, undoCreation(fee, now)] : [payout];
}
