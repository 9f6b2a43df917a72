import { percentOf } from '../model';
import { asFiled } from './as-filed';
import { buildUp } from './build-up';
import { monthsIn, yearElapsed } from './elapsed';
import { orZero } from './forms/amounts';
import { throughQuarter } from './forms/form-2210';
import { byBrackets, byFlatRate } from './methods';
import { lineDueNext, paymentsMade, totalPaid, type QuarterLine } from './quarters';
import { setAsideOf } from './set-aside';
import { taxSettingsOf, type TaxMethod } from './settings';
import { stateEstimate } from './states/state-estimate';
import { centsOf, tablesFor } from './tables';
import { yearActivityOf, type EstimateInput, type YearActivity } from './year-activity';

export type Worksheet = ReturnType<typeof worksheetOf>;
export type WorksheetBy<Method extends TaxMethod> = Extract<Worksheet, { method: Method }>;

/** A year's estimate as of a day. Every screen, report and API answer shows this one result. */
export function worksheetOf(given: EstimateInput, knownActivity?: YearActivity) {
  const input = asFiled(given);
  const yearActivity = knownActivity ?? yearActivityOf(input);
  const { books, year, on } = input;
  const settings = taxSettingsOf(books, year);
  const facts = { ...input, yearActivity, settings, payments: paymentsMade(input, 'federal') };

  const [rate, brackets] = [byFlatRate(facts), byBrackets(facts)];
  const [estimate, other] = settings.method === 'rate' ? [rate, brackets] : [brackets, rate];
  const elapsed = yearElapsed(year, on, settings.method);
  const tables = tablesFor(input.tables, year);
  const paid = totalPaid(facts.payments);
  const next = lineDueNext<QuarterLine>(estimate.quarters, on);
  const state = stateEstimate(facts, estimate);

  return {
    year,
    on,
    /** Once this is set, the figures are those of that day, and nothing is asked for any more. */
    filed_on: input.filed_on ?? null,
    months_elapsed: monthsIn(elapsed),
    tables_pending: tables.year !== year,
    tables_year: tables.year,
    wage_base_cents: centsOf(tables.social_security_wage_base),
    mileage_rate_pending: yearActivity.ratePending,
    has_entries: yearActivity.hasEntries,
    /** False while nothing says that the user worked for themselves in this year. */
    in_use: yearActivity.hasEntries || facts.payments.length > 0 || estimate.annual.net_cents !== 0,
    settings,
    ...estimate,
    paid_cents: paid,
    remaining_cents: orZero(estimate.payable_cents - paid),
    overpaid_cents: orZero(paid - estimate.payable_cents),
    /** What the return brings back, when credits and withholding come to more than the tax. */
    refund_cents: estimate.balance_cents < 0 ? paid - estimate.balance_cents : 0,
    /** The quarters' estimates through the payment that is due next. */
    due_to_date_cents: throughQuarter(estimate.payable_cents, next.quarter),
    ...state,
    set_aside: setAsideOf(facts, estimate, state),
    other_method: {
      method: other.method,
      total_cents: other.annual.total_cents,
      balance_cents: other.balance_cents,
      differs: estimate === rate && isFarFrom(brackets.balance_cents, rate.balance_cents),
      next_payment_cents: lineDueNext<QuarterLine>(other.quarters, on).remaining_cents,
    },
    months: buildUp(facts, estimate),
  };
}

/** The year's federal and state tax, less withholding. Below zero, it is a refund. */
export const balanceWithState = ({ balance_cents, state }: Worksheet) =>
  balance_cents + (state ? state.total_cents - state.withholding_cents : 0);

/** Whether a flat figure misses the brackets' by over 10% and $500. */
const isFarFrom = (byBrackets: number, flat: number) =>
  Math.abs(flat - byBrackets) > Math.max(centsOf(500), percentOf(byBrackets, 10));
