import { scaleCents } from '../model';
import { orZero } from './forms/amounts';
import { scheduleSE } from './forms/schedule-se';
import type { YearTables } from './tables';

export interface Tax {
  net_cents: number;
  se_tax_cents: number;
  health_insurance_cents: number;
  income_tax_cents: number;
  total_cents: number;
}

// Rates are exact to four decimals.
const RATE_SCALE = 10_000;

/** Self-employment tax, plus (net profit − half of that tax − premiums) × the user's own rate. */
export function flatRateTax(
  {
    profit,
    profitForFloor,
    premiums,
  }: { profit: number; profitForFloor?: number; premiums: number },
  ratePct: number,
  tables: YearTables,
): Tax {
  const { se_tax_cents } = scheduleSE({ profit, profitForFloor, wages: 0 }, tables);
  const health = Math.min(premiums, orZero(profit - scaleCents(se_tax_cents, 1, 2)));
  // Doubled, so that half of an odd tax is not rounded on the way.
  const doubledBase = orZero(2 * (profit - health) - se_tax_cents);
  const incomeTax = scaleCents(doubledBase, Math.round(ratePct * RATE_SCALE), 2 * 100 * RATE_SCALE);
  return {
    net_cents: profit,
    se_tax_cents,
    health_insurance_cents: health,
    income_tax_cents: incomeTax,
    total_cents: se_tax_cents + incomeTax,
  };
}
