// Schedule 1, Part II: the adjustments that lead from total income to adjusted gross income.
import { scaleCents } from '../../model';
import { hsaLimit, retirementLimit } from '../contribution-limits';
import { filesSeparately, marriageOf, perFiler, type Earner } from '../household';
import type { TaxSettings } from '../settings';
import { centsOf, type YearTables } from '../tables';
import { orZero } from './amounts';

function studentLoanDeduction(incomeBefore: number, settings: TaxSettings, tables: YearTables) {
  if (filesSeparately(settings)) return 0;
  const interest = Math.min(settings.student_loan_interest_cents, centsOf(2_500));
  const start = centsOf(tables.student_loan_phase_out_over[marriageOf(settings)]);
  const range = perFiler(15_000, settings);
  return scaleCents(interest, orZero(range - orZero(incomeBefore - start)), range);
}

export function schedule1(
  totalIncome: number,
  [owner, spouse]: [Earner, Earner],
  settings: TaxSettings,
  tables: YearTables,
) {
  const earnings = owner.net_cents - owner.half_se_cents;

  const line13 = Math.min(settings.hsa_cents, hsaLimit(settings, tables));
  const line15 = owner.half_se_cents + spouse.half_se_cents;
  const line16 = Math.min(settings.retirement_cents, retirementLimit(earnings, settings, tables));
  const line17 = Math.min(settings.health_insurance_cents, orZero(earnings - line16));
  const beforeLoans = line13 + line15 + line16 + line17;
  const line21 = studentLoanDeduction(totalIncome - beforeLoans, settings, tables);

  return {
    total: beforeLoans + line21,
    lines: {
      hsa_cents: line13,
      half_se_cents: line15,
      retirement_cents: line16,
      health_insurance_cents: line17,
      student_loan_deduction_cents: line21,
    },
  };
}
