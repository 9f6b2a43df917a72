import {
  daysBetween,
  percentOf,
  scaleCents,
  yearRange,
  yearToDate,
  type Books,
  type Day,
} from '../model';
import { bucketSharesOf } from './buckets';
import { goalFor } from './goals';

/** The year so far, from the tax worksheet. */
export interface YearSoFar {
  year: number;
  income_cents: number;
  net_cents: number;
  tax_paid_cents: number;
  tax_due_cents: number;
}

export interface Ring {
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

export function healthRings(books: Books<'goals' | 'bucket_plans'>, soFar: YearSoFar, today: Day) {
  const yearlyGoal = goalFor(books.goals, soFar.year)?.amount_cents ?? 0;
  const planned_cents = percentOf(
    Math.max(soFar.income_cents, 0),
    bucketSharesOf(books.bucket_plans).taxes_pct,
  );
  return {
    pace: ring(soFar.income_cents, prorate(yearlyGoal, soFar.year, today)),
    margin: ring(soFar.net_cents, soFar.income_cents),
    taxCover: {
      ...ring(soFar.tax_paid_cents + planned_cents, soFar.tax_due_cents),
      paid_cents: soFar.tax_paid_cents,
      planned_cents,
    },
  };
}

export type HealthRings = ReturnType<typeof healthRings>;
