// The two ways from a year's books to its tax and its four payments.
import { monthRange, type Quarter, type TaxPayment } from '../model';
import { annualize, prorate, wholeMonths, yearElapsed } from './elapsed';
import { flatRateTax } from './flat-rate';
import { orZero } from './forms/amounts';
import { form1040ES } from './forms/form-1040-es';
import { MONTHS_IN_PERIOD, requiredAnnualPayment, requiredInstallments } from './forms/form-2210';
import { underpaymentPenalty } from './forms/penalty';
import { scheduleSE } from './forms/schedule-se';
import { netProfitThrough, netProfitToDate, type NetProfit } from './net-profit';
import { premiumsOf } from './premiums';
import { quarterLines, totalPaid, withSafeHarbor } from './quarters';
import type { TaxSettings } from './settings';
import { tablesFor } from './tables';
import type { EstimateInput, YearActivity } from './year-activity';

export interface TaxYearFacts extends EstimateInput {
  yearActivity: YearActivity;
  settings: TaxSettings;
  payments: TaxPayment[];
}

export function byFlatRate(facts: TaxYearFacts) {
  const { yearActivity, year, on, payments } = facts;
  const settings = { ...facts.settings, method: 'rate' as const };
  const tables = tablesFor(facts.tables, year);
  const soFar = netProfitToDate(facts, yearActivity, settings);
  const projected = annualize(soFar.net_cents, yearElapsed(year, on, 'rate'));
  const premiums = premiumsOf(facts, settings);

  const annual = flatRateTax(
    { profit: projected, premiums: premiums.year },
    settings.income_tax_rate,
    tables,
  );
  const toDate = flatRateTax(
    { profit: soFar.net_cents, profitForFloor: projected, premiums: premiums.soFar },
    settings.income_tax_rate,
    tables,
  );
  return {
    method: settings.method,
    to_date: { ...soFar, ...toDate },
    annual,
    balance_cents: annual.total_cents,
    payable_cents: annual.total_cents,
    quarters: quarterLines(facts, annual.total_cents, payments),
  };
}

/**
 * The household's return on a year's `projected` profit, at the pace of each quarter's Schedule AI
 * period. A period that is still open, and the fourth, which is the whole year, go by the projection.
 */
export function returnsByPeriod(facts: TaxYearFacts, soFar: NetProfit, projected: number) {
  const { year, on } = facts;
  const settings = {
    ...facts.settings,
    health_insurance_cents: premiumsOf(facts, facts.settings).year,
  };
  const tables = tablesFor(facts.tables, year);
  const elapsed = yearElapsed(year, on, settings.method);
  const annual = form1040ES({ profit: projected }, settings, tables);

  // Expected profit that the books leave out, and that is not still to come, was earned evenly.
  const areBooksBehind = soFar.income_cents === 0 || elapsed.part === elapsed.whole;
  const unrecorded = areBooksBehind ? orZero(projected - annualize(soFar.net_cents, elapsed)) : 0;

  return (quarter: Quarter) => {
    const months = MONTHS_IN_PERIOD[quarter];
    if (quarter === 4 || on < monthRange(year, months).to) return annual;
    const period = wholeMonths(months);
    const profit = netProfitThrough(months, soFar, facts) + prorate(unrecorded, period);
    const annualized = { profit: annualize(profit, period), profitForFloor: profit };
    return form1040ES(annualized, settings, tables);
  };
}

export function byBrackets(facts: TaxYearFacts) {
  const { yearActivity, year, on, payments } = facts;
  const settings = { ...facts.settings, method: 'brackets' as const };
  const elapsed = yearElapsed(year, on, 'brackets');
  const soFar = netProfitToDate(facts, yearActivity, settings);
  const projected = settings.expected_profit_cents ?? annualize(soFar.net_cents, elapsed);
  const returnAt = returnsByPeriod({ ...facts, settings }, soFar, projected);

  const annual = returnAt(4);
  const balance = annual.total_cents - settings.withholding_cents;
  const payable = orZero(balance);
  const { se_tax_cents } = scheduleSE(
    { profit: soFar.net_cents, profitForFloor: projected, wages: settings.wages_cents },
    tablesFor(facts.tables, year),
  );

  const requiredAnnual = requiredAnnualPayment(annual.total_cents, settings);
  const paid = totalPaid(payments);
  const { quarters, owedThrough } = withSafeHarbor(
    quarterLines(facts, payable, payments),
    requiredInstallments(requiredAnnual, (quarter) => returnAt(quarter).total_cents),
    { withheld: settings.withholding_cents, paid },
  );

  return {
    method: settings.method,
    // Brackets apply to a whole year, so the income tax so far is the elapsed share of it.
    to_date: {
      ...soFar,
      se_tax_cents,
      income_tax_cents: prorate(annual.income_tax_cents, elapsed),
    },
    annual,
    /** The year's tax less withholding, below zero when a refund is coming. */
    balance_cents: balance,
    payable_cents: payable,
    quarters,
    required_annual_cents: requiredAnnual,
    penalty_cents: underpaymentPenalty({ year, on, owedThrough, payments }, facts.tables),
    /** Due with the return if, from now on, only the required installments are paid. */
    april_balance_cents: orZero(payable - Math.max(paid, owedThrough(4))),
  };
}

export type Estimate = ReturnType<typeof byFlatRate> | ReturnType<typeof byBrackets>;
