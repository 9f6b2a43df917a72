// The two ways from a year's books to its tax and its four payments.
import { monthRange, QUARTERS, sumOf, type Quarter, type TaxPayment } from '../model';
import { annualize, prorate, wholeMonths, yearElapsed } from './elapsed';
import { flatRateTax } from './flat-rate';
import { orZero } from './forms/amounts';
import { form1040ES } from './forms/form-1040-es';
import {
  MONTHS_IN_PERIOD,
  requiredAnnualPayment,
  requiredInstallments,
  throughQuarter,
} from './forms/form-2210';
import { underpaymentPenalty } from './forms/penalty';
import { scheduleC } from './forms/schedule-c';
import { scheduleSE } from './forms/schedule-se';
import { netProfitToDate } from './net-profit';
import { quarterLines, totalPaid } from './quarters';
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

  const annual = flatRateTax({ profit: projected }, settings.income_tax_rate, tables);
  const toDate = flatRateTax(
    { profit: soFar.net_cents, profitForFloor: projected },
    settings.income_tax_rate,
    tables,
  );
  return {
    method: settings.method,
    to_date: { ...soFar, ...toDate },
    annual,
    payable_cents: annual.total_cents,
    quarters: quarterLines(facts, annual.total_cents, payments),
  };
}

export function byBrackets(facts: TaxYearFacts) {
  const { yearActivity, year, on, payments } = facts;
  const settings = { ...facts.settings, method: 'brackets' as const };
  const tables = tablesFor(facts.tables, year);
  const elapsed = yearElapsed(year, on, 'brackets');
  const soFar = netProfitToDate(facts, yearActivity, settings);
  const projected = settings.expected_profit_cents ?? annualize(soFar.net_cents, elapsed);

  const annual = form1040ES({ profit: projected }, settings, tables);
  const payable = orZero(annual.total_cents - settings.withholding_cents);
  const { se_tax_cents } = scheduleSE(
    { profit: soFar.net_cents, profitForFloor: projected, wages: settings.wages_cents },
    tables,
  );

  // A period that is still open, and the whole year, go by the projection.
  function annualizedTax(quarter: Quarter): number {
    const months = MONTHS_IN_PERIOD[quarter];
    if (quarter === 4 || on < monthRange(year, months).to) return annual.total_cents;
    const period = wholeMonths(months);
    const activity = yearActivity.through(months);
    const profit = scheduleC(
      activity,
      soFar.car.method,
      settings.home_office_sqft,
      period,
    ).net_cents;
    const annualized = { profit: annualize(profit, period), profitForFloor: profit };
    return form1040ES(annualized, settings, tables).total_cents;
  }

  const requiredAnnual = requiredAnnualPayment(annual.total_cents, settings);
  const installments = requiredInstallments(requiredAnnual, annualizedTax);
  const owedThrough = (quarter: Quarter) =>
    sumOf(QUARTERS.slice(0, quarter), (each) => installments[each]) -
    throughQuarter(settings.withholding_cents, quarter);
  const paid = totalPaid(payments);

  return {
    method: settings.method,
    // Brackets apply to a whole year, so the income tax so far is the elapsed share of it.
    to_date: {
      ...soFar,
      se_tax_cents,
      income_tax_cents: prorate(annual.income_tax_cents, elapsed),
    },
    annual,
    payable_cents: payable,
    quarters: quarterLines(facts, payable, payments).map((line) => {
      const shortfall = orZero(owedThrough(line.quarter) - paid);
      return {
        ...line,
        status: line.status === 'late' && shortfall === 0 ? 'carried' : line.status,
        required_cents: installments[line.quarter],
        required_remaining_cents: shortfall,
      };
    }),
    required_annual_cents: requiredAnnual,
    penalty_cents: underpaymentPenalty({ year, on, owedThrough, payments }, facts.tables),
    /** Due with the return if, from now on, only the required installments are paid. */
    april_balance_cents: orZero(payable - Math.max(paid, owedThrough(4))),
  };
}

export type Estimate = ReturnType<typeof byFlatRate> | ReturnType<typeof byBrackets>;
