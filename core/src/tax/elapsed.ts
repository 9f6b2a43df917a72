import { dateOf, daysInMonth, monthOf, scaleCents, yearOf, type Day } from '../model';
import type { TaxMethod } from './settings';

/** How much of a year has passed, as an exact fraction. */
export interface YearShare {
  part: number;
  whole: number;
}

export const wholeMonths = (months: number): YearShare => ({ part: months, whole: 12 });

/** The flat-rate method counts the current month whole, the brackets method by its days. */
export function yearElapsed(year: number, on: Day, method: TaxMethod): YearShare {
  if (yearOf(on) !== year) return wholeMonths(yearOf(on) > year ? 12 : 1);
  const month = monthOf(on);
  if (method === 'rate' || month === 1) return wholeMonths(month);

  const days = daysInMonth(year, month);
  return { part: (month - 1) * days + dateOf(on), whole: 12 * days };
}

export const monthsIn = ({ part, whole }: YearShare) => (12 * part) / whole;

export const annualize = (cents: number, { part, whole }: YearShare) =>
  scaleCents(cents, whole, part);

export const prorate = (cents: number, { part, whole }: YearShare) =>
  scaleCents(cents, part, whole);
