// Form 2210's penalty worksheet: simple interest, by the day, on each period's shortfall.
import {
  addDays,
  daysBetween,
  daysInMonth,
  makeDay,
  monthOf,
  monthRange,
  QUARTERS,
  scaleCents,
  sumOf,
  yearOf,
  type Day,
  type Quarter,
  type TaxPayment,
} from '../../model';
import { dueDate, statutoryDate } from '../due-dates';
import type { TaxTables } from '../tables';
import { orZero } from './amounts';

export interface Underpayment {
  year: number;
  on: Day;
  /** The required installments through a quarter, less that share of the withholding. */
  owedThrough: (quarter: Quarter) => number;
  payments: readonly Pick<TaxPayment, 'date' | 'amount_cents'>[];
}

/** A day's yearly rate. A quarter that is not published yet takes the latest before it. */
function ratePctOn(day: Day, tables: TaxTables): number {
  const rates = tables.flatMap(({ year, underpayment_rates_pct }) =>
    underpayment_rates_pct.map((pct, index) => ({ from: makeDay(year, index * 3 + 1, 1), pct })),
  );
  return (rates.filter(({ from }) => from <= day).pop() ?? rates[0])?.pct ?? 0;
}

/** Interest for the days after `from` up to `to`, rounded once for each stretch at one rate. */
function interest(cents: number, from: Day, to: Day, taxYear: number, tables: TaxTables): number {
  const stretches: { pct: number; yearDays: number; days: number }[] = [];
  // April 1 to 15 after the tax year keeps the first quarter's rate.
  const lastRateDay = makeDay(taxYear + 1, 3, 31);

  for (let counted = from; counted < to;) {
    const next = addDays(counted, 1);
    const monthEnd = monthRange(yearOf(next), monthOf(next)).to;
    const end = monthEnd < to ? monthEnd : to;
    const pct = ratePctOn(next < lastRateDay ? next : lastRateDay, tables);
    const yearDays = daysInMonth(yearOf(next), 2) === 29 ? 366 : 365;
    const days = daysBetween(counted, end);

    const last = stretches.at(-1);
    if (last?.pct === pct && last.yearDays === yearDays) last.days += days;
    else stretches.push({ pct, yearDays, days });
    counted = end;
  }
  return sumOf(stretches, ({ pct, yearDays, days }) =>
    scaleCents(cents, Math.round(pct * 100) * days, 10_000 * yearDays),
  );
}

/** The penalty up to `on`. A payment goes to the oldest shortfall, whichever quarter it names. */
export function underpaymentPenalty(
  { year, on, owedThrough, payments }: Underpayment,
  tables: TaxTables,
): number {
  const inOrder = [...payments].sort((a, b) => daysBetween(b.date, a.date));
  const missed = QUARTERS.filter((quarter) => dueDate(year, quarter) < on);
  const returnDate = statutoryDate(year + 1, 1);
  const lastDay = on < returnDate ? on : returnDate;

  return sumOf(missed, (quarter) => {
    // Paying by the moved due date is on time, but a late payment is charged from the 15th.
    const from = statutoryDate(year, quarter);
    const following = missed.find((later) => later > quarter);
    const to = following ? statutoryDate(year, following) : lastDay;
    const isOnTime = ({ date }: { date: Day }) => date <= dueDate(year, quarter);
    const paidOnTime = sumOf(inOrder.filter(isOnTime), (payment) => payment.amount_cents);

    let shortfall = orZero(owedThrough(quarter) - paidOnTime);
    let penalty = 0;
    for (const payment of inOrder.filter((late) => !isOnTime(late) && late.date <= to)) {
      const settled = Math.min(shortfall, payment.amount_cents);
      penalty += interest(settled, from, payment.date, year, tables);
      shortfall -= settled;
    }
    return penalty + interest(shortfall, from, to, year, tables);
  });
}
