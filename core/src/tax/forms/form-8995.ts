// Forms 8995 and 8995-A, Qualified Business Income Deduction, for a business with no payroll.
import { percentOf, scaleCents } from '../../model';
import type { TaxSettings } from '../settings';
import { centsOf, type YearTables } from '../tables';
import { orZero } from './amounts';

const DEDUCTION_PCT = 20;

export interface QualifiedIncome {
  own: number;
  spouse: number;
  taxableIncomeBefore: number;
  /** Qualified dividends and net long-term gains. */
  netCapitalGain: number;
}

export function qbiDeduction(
  { own, spouse, taxableIncomeBefore, netCapitalGain }: QualifiedIncome,
  { filing_status, specified_service }: TaxSettings,
  tables: YearTables,
): number {
  const range = centsOf(tables.qbi_phase_in_range[filing_status]);
  const excess = orZero(taxableIncomeBefore - centsOf(tables.qbi_threshold[filing_status]));
  const afterPhaseIn = (cents: number) => scaleCents(cents, orZero(range - excess), range);

  // Schedule A: a specified service's income itself stops qualifying across the range.
  const line2 = orZero((specified_service ? afterPhaseIn(own) : own) + spouse);
  const line3 = percentOf(line2, DEDUCTION_PCT);
  const line26 = afterPhaseIn(line3); // Part III: the wage limit, which is zero, phases in
  const line36 = percentOf(orZero(taxableIncomeBefore - netCapitalGain), DEDUCTION_PCT);
  const line37 = Math.min(line26, line36);

  const minimum = tables.qbi_minimum;
  return minimum && line2 >= centsOf(minimum.least_qbi)
    ? Math.max(line37, centsOf(minimum.deduction))
    : line37;
}
