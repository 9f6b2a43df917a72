// Schedule 8812, Credits for Qualifying Children and Other Dependents.
import { percentOf } from '../../model';
import { dependentsOf, perFiler } from '../household';
import type { TaxSettings } from '../settings';
import { centsOf, type YearTables } from '../tables';
import { orZero } from './amounts';

interface ReturnSoFar {
  agi: number;
  /** The income tax that other credits leave. */
  tax: number;
  earnedIncome: number;
  /** The employees' payroll tax, and half of the self-employment tax. */
  socialSecurityTaxes: number;
  earnedIncomeCredit: number;
}

export function schedule8812(soFar: ReturnSoFar, settings: TaxSettings, tables: YearTables) {
  const { children } = settings;
  const line5 = children * centsOf(tables.child_credit.per_child);
  const line7 = (dependentsOf(settings) - children) * centsOf(500);
  const line10 = orZero(soFar.agi - perFiler(200_000, settings));
  const line11 = Math.ceil(line10 / centsOf(1_000)) * centsOf(50);
  const line12 = orZero(line5 + line7 - line11);
  const line14 = Math.min(line12, soFar.tax);

  // Part II: what the tax could not use is paid out, within limits.
  const line17 = Math.min(line12 - line14, children * centsOf(tables.child_credit.refundable));
  const line20 = percentOf(orZero(soFar.earnedIncome - centsOf(2_500)), 15);
  const line25 = children >= 3 ? soFar.socialSecurityTaxes - soFar.earnedIncomeCredit : 0;
  const line27 = Math.min(line17, Math.max(line20, line25));

  return { nonrefundable: line14, refundable: line27 };
}
