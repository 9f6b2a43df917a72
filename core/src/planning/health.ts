import {
  daysBetween,
  percentOf,
  scaleCents,
  yearRange,
  yearToDate,
  type Books,
  type Day,
} from '../model';
import type { Worksheet } from '../tax';
import { bucketSharesOf } from './buckets';
import { goalFor } from './goals';

/** What the rings take from the tax worksheet. */
type YearSoFar = Pick<Worksheet, 'year' | 'on' | 'paid_cents' | 'due_to_date_cents'> & {
  to_date: { income_cents: number; net_cents: number };
};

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

export function healthRings(books: Books<'goals' | 'bucket_plans'>, worksheet: YearSoFar) {
  const { year, on, paid_cents, due_to_date_cents } = worksheet;
  const { income_cents, net_cents } = worksheet.to_date;
  const yearlyGoal = goalFor(books.goals, year)?.amount_cents ?? 0;
  const planned_cents = percentOf(
    Math.max(income_cents, 0),
    bucketSharesOf(books.bucket_plans).taxes_pct,
  );
  return {
    pace: ring(income_cents, prorate(yearlyGoal, year, on)),
    margin: ring(net_cents, income_cents),
    taxCover: {
      ...ring(paid_cents + planned_cents, due_to_date_cents),
      paid_cents,
      planned_cents,
      paid_percent: ring(paid_cents, due_to_date_cents).percent ?? 0,
    },
  };
}

export type HealthRings = ReturnType<typeof healthRings>;
