// The most that may be deducted for a retirement plan or a health savings account.
import { percentOf, scaleCents } from '../model';
import { orZero } from './forms/amounts';
import { filersAged } from './household';
import type { TaxSettings } from './settings';
import { centsOf, type YearTables } from './tables';

function catchUpLimit(age: number | null, { retirement_limits }: YearTables): number {
  if (age === null || age < 50) return 0;
  return centsOf(retirement_limits[age >= 60 && age <= 63 ? 'catch_up_60_to_63' : 'catch_up']);
}

/**
 * Publication 560's Deduction Worksheet for Self-Employed. `earnings` is net profit less half of the
 * self-employment tax. A plan that is not named gets the larger limit, the solo 401(k)'s.
 */
export function retirementLimit(
  earnings: number,
  { retirement_plan, job_deferrals_cents, age }: TaxSettings,
  tables: YearTables,
): number {
  const step3 = orZero(earnings);
  const step5 = percentOf(step3, 20); // The employer's part
  const step8 = centsOf(tables.retirement_limits.total);
  if (retirement_plan === 'sep') return Math.min(step5, step8);

  // Deferrals and catch-ups have one limit for each person, across all of their plans.
  const deferralsLeft = centsOf(tables.retirement_limits.deferrals) - job_deferrals_cents;
  const catchUpLeft = catchUpLimit(age, tables) - orZero(-deferralsLeft);

  const step9 = Math.min(orZero(deferralsLeft), step3); // Elective deferrals
  const step13 = Math.min(step5, step8 - step9, scaleCents(step3 - step9, 1, 2));
  const step18 = Math.min(orZero(catchUpLeft), step3 - step9 - step13);
  return step9 + step13 + step18;
}

const HSA_CATCH_UP = centsOf(1_000);

/** Form 8889, for a whole year of coverage. Coverage that is not named gets the family's limit. */
export function hsaLimit(settings: TaxSettings, { hsa_limits }: YearTables): number {
  const coverage = settings.hsa_coverage ?? 'family';
  const covered = coverage === 'family' ? settings : { ...settings, spouse_age: null };
  return centsOf(hsa_limits[coverage]) + filersAged(covered, 55) * HSA_CATCH_UP;
}
