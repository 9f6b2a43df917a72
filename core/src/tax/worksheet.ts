import { percentOf, scaleCents } from '../model';
import { tablesFor } from '../tax-tables';
import { buildUp } from './build-up';
import { annualize, monthsIn, yearElapsed } from './elapsed';
import { orZero } from './forms/amounts';
import { throughQuarter } from './forms/form-2210';
import { readLedger, type EstimateInput } from './ledger';
import { byBrackets, byFlatRate, type Estimate } from './methods';
import { lineDueNext, paymentsOf, totalPaid, type QuarterLine } from './quarters';
import { taxSettingsOf } from './settings';

export type Worksheet = ReturnType<typeof worksheetOf>;

/** A year's estimate as of a day. Every screen, report and API answer shows this one result. */
export function worksheetOf(input: EstimateInput) {
  const { books, year, on } = input;
  const settings = taxSettingsOf(books, year);
  const ledger = readLedger(input);
  const facts = { ...input, ledger, settings, payments: paymentsOf(books, year) };

  const [rate, brackets] = [byFlatRate(facts), byBrackets(facts)];
  const [estimate, other] = settings.method === 'rate' ? [rate, brackets] : [brackets, rate];
  const elapsed = yearElapsed(year, on, settings.method);
  const tablesYear = tablesFor(input.tables, year).year;
  const paid = totalPaid(facts.payments);
  const next = nextOf(estimate);
  // An expected profit replaces the projection, so the income behind it is profit plus deductions.
  const projectedIncome =
    estimate.annual.net_cents + annualize(estimate.to_date.deductible_cents, elapsed);

  function nextOf({ quarters }: Estimate) {
    return lineDueNext<QuarterLine>(quarters, on);
  }

  return {
    year,
    on,
    months_elapsed: monthsIn(elapsed),
    tables_pending: tablesYear !== year,
    tables_year: tablesYear,
    mileage_rate_pending: ledger.ratePending,
    has_entries: ledger.hasEntries,
    settings,
    ...estimate,
    paid_cents: paid,
    remaining_cents: orZero(estimate.payable_cents - paid),
    overpaid_cents: orZero(paid - estimate.payable_cents),
    /** The quarters' estimates through the payment that is due next. */
    due_to_date_cents: throughQuarter(estimate.payable_cents, next.quarter),
    set_aside: {
      quarter: next.quarter,
      next_payment_cents: next.remaining_cents,
      per_100_dollars_cents: perHundredDollars(estimate.payable_cents, projectedIncome),
      state_to_date_cents: percentOf(orZero(estimate.to_date.net_cents), settings.state_rate_pct),
      state_annual_cents: percentOf(orZero(estimate.annual.net_cents), settings.state_rate_pct),
    },
    other_method: {
      method: other.method,
      total_cents: other.annual.total_cents,
      next_payment_cents: nextOf(other).remaining_cents,
    },
    months: buildUp(facts, estimate),
  };
}

const HUNDRED_DOLLARS = 10_000;

const perHundredDollars = (tax: number, income: number) =>
  income > 0 ? Math.min(HUNDRED_DOLLARS, scaleCents(tax, HUNDRED_DOLLARS, income)) : null;
