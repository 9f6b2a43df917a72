// Form 2210, Underpayment of Estimated Tax: the least that must be paid during the year.
import { percentOf, QUARTERS, scaleCents, sumOf, type Quarter } from '../../model';
import type { TaxSettings } from '../settings';
import { centsOf } from '../tables';
import { orZero } from './amounts';

const LEAST_PENALIZED_TAX = centsOf(1_000);

/** How a year's tax is spread, and how much of it avoids a penalty. A state may have its own. */
export interface InstallmentTerms {
  shares_pct: readonly number[];
  this_year_pct: number;
}

const FEDERAL_TERMS: InstallmentTerms = { shares_pct: [25, 25, 25, 25], this_year_pct: 90 };

/** The part of a yearly amount that falls due through a quarter. */
export const throughQuarter = (yearly: number, quarter: number, terms = FEDERAL_TERMS) =>
  scaleCents(
    yearly,
    sumOf(terms.shares_pct.slice(0, quarter), (share) => share),
    100,
  );

/** Part I, the safe harbor. Both years' tax is after refundable credits. */
export function requiredAnnualPayment(totalTax: number, settings: TaxSettings): number {
  const line5 = percentOf(totalTax, 90);
  const line7 = totalTax - settings.withholding_cents;
  if (line7 < LEAST_PENALIZED_TAX) return 0;
  if (settings.prior_year_tax_cents === null) return line5;

  const highIncome = centsOf(settings.filing_status === 'married_separate' ? 75_000 : 150_000);
  // Without last year's income, only the larger share is sure to be enough.
  const share = (settings.prior_year_agi_cents ?? Infinity) > highIncome ? 110 : 100;
  const line8 = percentOf(settings.prior_year_tax_cents, share);
  return Math.min(line5, line8);
}

/** Schedule AI's periods each start on January 1. */
export const MONTHS_IN_PERIOD = { 1: 3, 2: 5, 3: 8, 4: 12 };

/**
 * Schedule AI, which lowers the early installments when income arrives late in the year.
 * `annualizedTax` is a whole year's tax at the pace of a quarter's period.
 */
export function requiredInstallments(
  requiredAnnual: number,
  annualizedTax: (quarter: Quarter) => number,
  terms = FEDERAL_TERMS,
): Record<Quarter, number> {
  const installments = { 1: 0, 2: 0, 3: 0, 4: 0 };
  let line22 = 0; // The earlier columns' installments

  for (const quarter of QUARTERS) {
    const line20 = throughQuarter(100 * terms.this_year_pct, quarter, terms) / 100; // 22.5% a quarter
    const line21 = percentOf(annualizedTax(quarter), line20);
    const line23 = orZero(line21 - line22); // By annualized income
    const line26 = throughQuarter(requiredAnnual, quarter, terms) - line22; // By the usual shares
    installments[quarter] = Math.min(line23, line26);
    line22 += installments[quarter];
  }
  return installments;
}
