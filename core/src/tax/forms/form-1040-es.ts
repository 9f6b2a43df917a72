// Form 1040-ES, the Estimated Tax Worksheet: a whole year's tax by the brackets.
import { percentOf, scaleCents, sumOf } from '../../model';
import type { TaxSettings } from '../settings';
import { centsOf, type YearTables } from '../tables';
import { orZero } from './amounts';
import { additionalMedicareTax } from './form-8959';
import { qbiDeduction } from './form-8995';
import { scheduleSE } from './schedule-se';

type Brackets = YearTables['brackets']['single'];

function taxByBrackets(taxableIncome: number, brackets: Brackets): number {
  const bands = brackets.map(({ over, rate_pct }, index) => {
    const top = centsOf(brackets[index + 1]?.over ?? Infinity);
    return { rate_pct, cents: orZero(Math.min(taxableIncome, top) - centsOf(over)) };
  });
  return sumOf(bands, ({ cents, rate_pct }) => percentOf(cents, rate_pct));
}

export type Form1040ES = ReturnType<typeof form1040ES>;

export function form1040ES(
  { profit, profitForFloor }: { profit: number; profitForFloor?: number },
  settings: TaxSettings,
  tables: YearTables,
) {
  const status = settings.filing_status;
  const spouseWages = status === 'married_joint' ? settings.spouse_wages_cents : 0;
  const wages = settings.wages_cents + spouseWages;
  const se = scheduleSE({ profit, profitForFloor, wages: settings.wages_cents }, tables);

  // Schedule 1. The last two adjustments cannot exceed what the business earned.
  const halfSE = scaleCents(se.se_tax_cents, 1, 2);
  const retirement = Math.min(settings.retirement_cents, orZero(profit - halfSE));
  const health = Math.min(settings.health_insurance_cents, orZero(profit - halfSE - retirement));
  const businessIncome = profit - halfSE - retirement - health;

  const line1 = businessIncome + wages + settings.other_income_cents; // Adjusted gross income
  const line2a = Math.max(centsOf(tables.standard_deduction[status]), settings.itemized_cents);
  const line2b = qbiDeduction(businessIncome, orZero(line1 - line2a), settings, tables);
  const line3 = orZero(line1 - line2a - line2b); // Taxable income
  const line4 = taxByBrackets(line3, tables.brackets[status]);
  const line7 = Math.min(settings.credits_cents, line4); // Credits
  const line8 = line4 - line7;
  const line9 = se.se_tax_cents;
  const line10 = additionalMedicareTax(wages, se.net_earnings_cents, status); // Other taxes
  const line11 = line8 + line9 + line10; // Total estimated tax

  return {
    net_cents: profit,
    wages_cents: wages,
    other_income_cents: settings.other_income_cents,
    half_se_cents: halfSE,
    retirement_cents: retirement,
    health_insurance_cents: health,
    agi_cents: line1,
    deduction_cents: line2a,
    qbi_deduction_cents: line2b,
    taxable_income_cents: line3,
    tax_before_credits_cents: line4,
    credits_cents: line7,
    income_tax_cents: line8,
    se_tax_cents: line9,
    additional_medicare_cents: line10,
    total_cents: line11,
  };
}
