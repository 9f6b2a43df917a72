import { addMonths, makeDay, scaleCents, yearOf, monthOf, type Day } from '../model';
import { orZero } from './forms/amounts';
import type { Estimate, TaxYearFacts } from './methods';
import { netProfitThrough } from './net-profit';
import { totalPaid } from './quarters';

export interface MonthPoint {
  /** The first day of the month. */
  month: Day;
  built_up_cents: number;
  paid_cents: number;
}

/** The year's twelve months, and the January of its fourth payment. */
const LAST_POINT = 13;

/** Month by month up to today: the year's tax, spread as its profit came in, and what was paid. */
export function buildUp(facts: TaxYearFacts, estimate: Estimate): MonthPoint[] {
  const { year, on, payments } = facts;
  const count = Math.min(LAST_POINT, orZero((yearOf(on) - year) * 12 + monthOf(on)));
  const yearProfit = estimate.annual.net_cents;

  function builtUpThrough(months: number): number {
    if (yearProfit <= 0) return scaleCents(estimate.payable_cents, months, 12);
    const profit = netProfitThrough(months, estimate.to_date, facts);
    return scaleCents(estimate.payable_cents, Math.min(orZero(profit), yearProfit), yearProfit);
  }

  return Array.from({ length: count }, (_, index) => {
    const month = addMonths(makeDay(year, 1, 1), index);
    const nextMonth = addMonths(month, 1);
    const paid = index === count - 1 ? payments : payments.filter(({ date }) => date < nextMonth);
    return {
      month,
      built_up_cents: builtUpThrough(Math.min(index + 1, 12)),
      paid_cents: totalPaid(paid),
    };
  });
}
