import { sumOf, type Day } from '../model';
import { annualize, yearElapsed } from './elapsed';
import { orZero } from './forms/amounts';
import type { TaxSettings } from './settings';
import type { YearActivity } from './year-activity';

/** The health premiums of the months in which no employer's plan was open. */
export function premiumsOf(
  { yearActivity, on }: { yearActivity: YearActivity; on: Day },
  { year, method, employer_plan_months, health_insurance_cents }: TaxSettings,
): { soFar: number; year: number } {
  const closed = new Set(employer_plan_months);
  const openThrough = (last: number) => last - [...closed].filter((month) => month <= last).length;
  const elapsed = { part: openThrough(yearElapsed(year, on, 'rate').part), whole: openThrough(12) };
  const soFar = orZero(
    sumOf(yearActivity.premiums, ({ month, cents }) => (closed.has(month) ? 0 : cents)),
  );

  // A typed figure and the books' are the same premiums, so they are never added together.
  if (method === 'brackets' && health_insurance_cents > 0 && elapsed.whole > 0) {
    return { soFar, year: Math.max(health_insurance_cents, soFar) };
  }
  return { soFar, year: soFar && annualize(soFar, elapsed) };
}
