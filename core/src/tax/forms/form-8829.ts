// Form 8829, Expenses for Business Use of Your Home, without depreciation; or the simplified rate.
import { scaleCents } from '../../model';
import { prorate, type YearShare } from '../elapsed';
import type { HomeOfficeMethod, TaxSettings } from '../settings';
import { centsOf } from '../tables';
import { orZero } from './amounts';

export const SIMPLIFIED_OFFICE = { dollarsPerSqft: 5, maxSqft: 300 };

export interface HomeOffice {
  method: HomeOfficeMethod;
  /** True when both ways give a deduction, and the user has not yet chosen. */
  undecided: boolean;
  /** True when the books hold costs of the home that could count, given the office's share. */
  needs_share: boolean;
  home_costs_cents: number;
  /** What each way gives before the profit limits it. */
  simplified_cents: number;
  actual_cents: number;
  deduction_cents: number;
  /** Real costs that are left for a later year. */
  carry_forward_cents: number;
}

const hundredths = (sqft: number) => Math.round(sqft * 100);

export function homeOffice(
  { costs, profit }: { costs: number; profit: number },
  settings: TaxSettings,
  elapsed: YearShare,
): HomeOffice {
  const { dollarsPerSqft, maxSqft } = SIMPLIFIED_OFFICE;
  const sqft = Math.min(settings.home_office_sqft, maxSqft);
  const simplified = prorate(Math.round(sqft * centsOf(dollarsPerSqft)), elapsed);

  const line2 = hundredths(settings.home_sqft);
  const line1 = Math.min(hundredths(settings.home_office_sqft), line2);
  const line24 = line1 && scaleCents(orZero(costs), line1, line2); // The office's share
  const line25 = prorate(settings.home_carryover_cents, elapsed);
  const line26 = line24 + line25;

  const method = settings.home_office_method ?? (line26 > simplified ? 'actual' : 'simplified');
  const deduction = Math.min(method === 'actual' ? line26 : simplified, orZero(profit));
  // A year on the simplified rate neither uses what was carried into it nor adds to that.
  const line43 = settings.home_carryover_cents + (method === 'actual' ? line24 - deduction : 0);

  return {
    method,
    undecided: settings.home_office_method === null && simplified > 0 && line26 > 0,
    needs_share: costs > 0 && line1 === 0 && settings.home_office_method !== 'simplified',
    home_costs_cents: costs,
    simplified_cents: simplified,
    actual_cents: line26,
    deduction_cents: deduction,
    carry_forward_cents: line43,
  };
}
