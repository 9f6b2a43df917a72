// Which of a bank's payouts hold money that a processor's statements count already. Days alone do
// not tell: next to a statement's first or last day, a payout may be of sales that it does not list.
import { isSale, isTransfer, listedCents, listedDay } from './movements';
import { nearestFirst, pairUp } from './pairs';
import { CATEGORY_IDS } from '../..';
import { addDays, groupBy, isWithin, sumOf, type DayRange, type Entry } from '../../../model';

/** How long after a processor's row its money can reach the bank. */
export const PAYOUT_DAYS = 10;
const MONTHLY_PAYOUT_DAYS = 31 + PAYOUT_DAYS;

/** All that one processor's statements list, and the days that each of them covers. */
interface ProcessorRows {
  rows: readonly Entry[];
  periods: readonly Required<DayRange>[];
}

const asListed = (entry: Entry) => ({
  entry,
  date: listedDay(entry),
  amount_cents: Math.abs(listedCents(entry)),
});

/** The payouts that the processor's statements list too. An instant one arrives less its fee. */
function listedPayouts(payouts: readonly Entry[], rows: readonly Entry[]): Set<Entry> {
  const feesOn = groupBy(
    rows.filter((row) => row.category_id === CATEGORY_IDS.fees),
    listedDay,
  );
  const withdrawals = rows.filter((row) => isTransfer(row) && listedCents(row) < 0).map(asListed);
  const lessFees = withdrawals.flatMap(
    (one) =>
      feesOn
        .get(one.date)
        ?.map((fee) => ({ ...one, amount_cents: one.amount_cents - fee.amount_cents })) ?? [],
  );
  const pairs = pairUp(
    payouts.map(asListed),
    [...withdrawals, ...lessFees],
    nearestFirst(PAYOUT_DAYS),
  );
  return new Set([...pairs.keys()].map(({ entry }) => entry));
}

/** A payout counts whole or not at all, so the larger part of it decides. */
const isMostlyFrom = (available: number, cents: number) => available * 2 >= cents;

/** A refund takes nothing from a payout that is already on its way. */
const effectiveDay = (row: Entry) =>
  row.refund && row.type === 'income' ? addDays(listedDay(row), PAYOUT_DAYS) : listedDay(row);

export function coveredPayouts(payouts: readonly Entry[], { rows, periods }: ProcessorRows) {
  const listed = listedPayouts(payouts, rows);
  const [rowsOn, payoutsOn] = [groupBy(rows, effectiveDay), groupBy(payouts, listedDay)];
  const covered: Entry[] = [];
  let unpaidSales = 0;
  let balance = 0;

  function isCovered(payout: Entry): boolean {
    const cents = listedCents(payout);
    const comesWithin = (days: number) =>
      periods.some(({ from, to }) => isWithin(listedDay(payout), { from, to: addDays(to, days) }));
    if (listed.has(payout) || comesWithin(0)) return isMostlyFrom(unpaidSales, cents);
    if (comesWithin(PAYOUT_DAYS)) return isMostlyFrom(balance, cents);
    return comesWithin(MONTHLY_PAYOUT_DAYS) && cents === balance;
  }

  for (const day of [...new Set([...rowsOn.keys(), ...payoutsOn.keys()])].sort()) {
    const own: Entry[] = rowsOn.get(day) ?? [];
    unpaidSales += sumOf(own.filter(isSale), listedCents);
    // A statement does not say what the processor held on its first day.
    balance = Math.max(0, balance + sumOf(own, listedCents));

    for (const payout of payoutsOn.get(day) ?? []) {
      if (!isCovered(payout)) continue;
      covered.push(payout);
      unpaidSales = Math.max(0, unpaidSales - listedCents(payout));
      if (!listed.has(payout)) balance = Math.max(0, balance - listedCents(payout));
    }
  }
  return covered;
}
