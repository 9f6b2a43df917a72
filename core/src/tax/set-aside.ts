import { percentOf } from '../model';
import { annualize, yearElapsed } from './elapsed';
import { orZero } from './forms/amounts';
import type { Estimate, TaxYearFacts } from './methods';
import { lineDueNext, type QuarterLine } from './quarters';
import type { stateEstimate } from './states/state-estimate';

/** Rounded up to the dollar, so that keeping it does cover the tax. */
const perHundredDollars = (tax: number, income: number) =>
  income > 0 ? 100 * Math.min(100, Math.ceil((100 * tax) / income)) : null;

/** What to keep for federal and state tax together. A typed rate stands in while no state is chosen. */
export function setAsideOf(
  { year, on, settings }: TaxYearFacts,
  { to_date, annual, quarters, payable_cents }: Estimate,
  { state, state_pending }: ReturnType<typeof stateEstimate>,
) {
  const next = lineDueNext<QuarterLine>(quarters, on);
  // An expected profit replaces the projection, so the income behind it is profit plus deductions.
  const income =
    annual.net_cents + annualize(to_date.deductible_cents, yearElapsed(year, on, settings.method));
  const atTypedRate = (profit: number) =>
    settings.state ? 0 : percentOf(orZero(profit), settings.state_rate_pct);
  const stateAnnual = state?.payable_cents ?? atTypedRate(annual.net_cents);

  return {
    quarter: next.quarter,
    next_payment_cents:
      next.remaining_cents + (state ? lineDueNext(state.quarters, on).remaining_cents : 0),
    per_100_dollars_cents: state_pending
      ? null
      : perHundredDollars(payable_cents + stateAnnual, income),
    state_to_date_cents: atTypedRate(to_date.net_cents),
    state_annual_cents: stateAnnual,
  };
}
