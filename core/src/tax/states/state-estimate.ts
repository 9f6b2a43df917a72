// What a state asks during the year: its return, spread over its own dates by its own rules.
import { percentOf, STATE_NAMES, type Day, type StateCode } from '../../model';
import { returnDueDate, stateDueDate } from '../due-dates';
import { orZero } from '../forms/amounts';
import { requiredInstallments, throughQuarter } from '../forms/form-2210';
import { returnsByPeriod, type Estimate, type TaxYearFacts } from '../methods';
import { lineDueNext, paymentsMade, quarterLines, totalPaid, withSafeHarbor } from '../quarters';
import type { TaxSettings } from '../settings';
import { applies, moneyOf } from './amounts';
import { householdOf, localityOf, type Household } from './household';
import { hasIncomeTax } from './places';
import { stateReturn } from './state-return';
import type { Installments, StateTables, StateYear } from './tables/schema';

const NO_INSTALLMENTS = { shares_pct: [0, 0, 0, 0], this_year_pct: 0 };

const untaxed = (year: number): StateYear => ({
  year,
  basis: 'published',
  installments: null,
  start: 'federal_agi',
  brackets: [{ over: 0, rate_pct: 0 }],
});

function asksInstallments(
  terms: Installments,
  payable: number,
  settings: TaxSettings,
  household: Household,
) {
  const {
    threshold,
    only_if_gross_income_over = -Infinity,
    only_if_last_year_tax_at_least = 0,
  } = terms;
  const lastYear = settings.prior_year_state_tax_cents ?? Infinity;
  return (
    payable >= moneyOf(threshold, household) &&
    household.measures.gross_income > moneyOf(only_if_gross_income_over, household) &&
    lastYear >= moneyOf(only_if_last_year_tax_at_least, household)
  );
}

function safeHarbor(terms: Installments, tax: number, settings: TaxSettings, household: Household) {
  const { high_income, no_last_year_option_from_agi = Infinity } = terms;
  const lastYear = settings.prior_year_state_tax_cents;
  const thisYear = percentOf(orZero(tax), terms.this_year_pct);
  const isTooRich =
    household.measures.federal_agi >= moneyOf(no_last_year_option_from_agi, household);
  if (lastYear === null || isTooRich) return thisYear;

  // Without last year's income, only the larger share is sure to be enough.
  const lastAgi = settings.prior_year_agi_cents ?? Infinity;
  const tier =
    high_income && lastAgi > moneyOf(high_income.agi_over, household) ? high_income : terms;
  return Math.min(thisYear, percentOf(lastYear, tier.last_year_pct));
}

export const stateYearOf = (known: StateTables, year: number) =>
  known.reduce((found, each) => (each.year <= year ? each : found));

export type StateDates = ReturnType<typeof stateDates>;

/** When and where a state is paid, which is the same for everyone. */
export function stateDates(code: StateCode, known: StateTables, asOf: { year: number; on: Day }) {
  const { installments, website = null } = stateYearOf(known, asOf.year);
  return {
    code,
    name: STATE_NAMES[code],
    has_income_tax: hasIncomeTax(code),
    website,
    shares_pct: (installments ?? NO_INSTALLMENTS).shares_pct,
    return_due_date: installments
      ? stateDueDate(asOf.year + 1, 1, installments.due[0])
      : returnDueDate(asOf.year),
    quarters: quarterLines(asOf, 0, [], installments ?? undefined),
  };
}

export type StateEstimate = ReturnType<typeof estimateFor>;

function estimateFor(code: StateCode, known: StateTables, facts: TaxYearFacts, federal: Estimate) {
  const { year, on, settings } = facts;
  const tables = stateYearOf(known, year);
  const federalAt = returnsByPeriod(facts, federal.to_date, federal.annual.net_cents);
  const household = householdOf(federalAt(4), settings, tables);
  const annual = stateReturn(tables, household);

  const withheld = settings.state_withholding_cents;
  const balance = annual.total_cents - withheld;
  const payable = orZero(balance);
  const payments = paymentsMade(facts, code);
  const paid = totalPaid(payments);

  const { installments } = tables;
  const isAsked =
    installments !== null && asksInstallments(installments, payable, settings, household);
  const terms = isAsked ? installments : { ...NO_INSTALLMENTS, due: installments?.due ?? [] };
  const requiredAnnual = isAsked
    ? safeHarbor(installments, annual.total_cents, settings, household)
    : 0;
  const { quarters } = withSafeHarbor(
    quarterLines(facts, payable, payments, terms),
    requiredInstallments(
      requiredAnnual,
      (quarter) =>
        stateReturn(tables, householdOf(federalAt(quarter), settings, tables)).total_cents,
      terms,
    ),
    { withheld, paid, terms },
  );

  return {
    ...stateDates(code, known, facts),
    locality: household.locality || null,
    /** True while a state with county taxes has no county chosen, and a usual one stands in. */
    locality_assumed: household.locality !== '' && !localityOf(settings),
    tables_pending: tables.year !== year,
    tables_year: tables.year,
    basis: tables.basis,
    unverified: tables.unverified ?? [],
    left_out: (tables.left_out ?? [])
      .filter((tax) => applies(tax, household))
      .map(({ name }) => name),
    form: tables.form ?? null,
    ...annual,
    withholding_cents: withheld,
    payable_cents: payable,
    paid_cents: paid,
    remaining_cents: orZero(payable - paid),
    overpaid_cents: orZero(paid - payable),
    refund_cents: balance < 0 ? paid - balance : 0,
    threshold_cents: installments && moneyOf(installments.threshold, household),
    /** When false, the quarters ask nothing and the whole tax is due with the return. */
    installments_required: isAsked,
    required_annual_cents: requiredAnnual,
    due_to_date_cents: throughQuarter(payable, lineDueNext(quarters, on).quarter, terms),
    quarters,
  };
}

/** `state_pending` is true while a state is chosen, but its tables have not loaded. */
export function stateEstimate(facts: TaxYearFacts, federal: Estimate) {
  const code = facts.settings.state;
  const known = code && (hasIncomeTax(code) ? facts.states?.[code] : [untaxed(facts.year)]);
  return {
    state: code && known ? estimateFor(code, known, facts, federal) : null,
    state_pending: code !== null && !known,
  };
}
