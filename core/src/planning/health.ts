import {
  daysBetween,
  percentOf,
  scaleCents,
  sumOf,
  yearRange,
  yearToDate,
  type Books,
  type Day,
} from '../model';
import { amountsDue, paymentDueIn, type Worksheet } from '../tax';
import { bucketSharesOf } from './buckets';
import { goalFor } from './goals';

interface Ring {
  part_cents: number;
  whole_cents: number;
  /** From 0 to 100, or null when there is nothing to measure against. */
  percent: number | null;
}

function ring(part_cents: number, whole_cents: number): Ring {
  // Rounded down, so that 100% is shown only once it is reached.
  const percent = Math.min(Math.max(Math.floor((100 * part_cents) / whole_cents), 0), 100);
  return { part_cents, whole_cents, percent: whole_cents > 0 ? percent : null };
}

function prorate(yearlyCents: number, year: number, today: Day): number {
  const { from, to } = yearRange(year);
  const daysSoFar = Math.max(daysBetween(from, yearToDate(year, today).to) + 1, 0);
  return scaleCents(yearlyCents, daysSoFar, daysBetween(from, to) + 1);
}

/** Federal and state tax together. Payments come out of the taxes bucket, so it holds what is left. */
function taxCover(books: Books<'bucket_plans'>, worksheet: Worksheet) {
  const { state, state_pending, to_date } = worksheet;
  const paid_cents = worksheet.paid_cents + (state?.paid_cents ?? 0);
  const due = state_pending ? 0 : worksheet.due_to_date_cents + (state?.due_to_date_cents ?? 0);
  const bucket = percentOf(to_date.income_cents, bucketSharesOf(books.bucket_plans).taxes_pct);
  const planned_cents = Math.max(bucket - paid_cents, 0);
  const late = sumOf(amountsDue(paymentDueIn(worksheet)), ({ late_cents }) => late_cents);
  return {
    ...ring(paid_cents + planned_cents, due),
    paid_cents,
    planned_cents,
    paid_percent: ring(paid_cents, due).percent ?? 0,
    late_cents: worksheet.in_use && !state_pending ? late : 0,
  };
}

export function healthRings(books: Books<'goals' | 'bucket_plans'>, worksheet: Worksheet) {
  const { year, on } = worksheet;
  const { income_cents, net_cents } = worksheet.to_date;
  const yearlyGoal = goalFor(books.goals, year)?.amount_cents ?? 0;
  return {
    pace: ring(income_cents, prorate(yearlyGoal, year, on)),
    margin: ring(net_cents, income_cents),
    taxCover: taxCover(books, worksheet),
  };
}

export type HealthRings = ReturnType<typeof healthRings>;
