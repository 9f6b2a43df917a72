import { sumOf, type FilingStatus } from '../../model';
import { orZero } from '../forms/amounts';
import type { Form1040ES } from '../forms/form-1040-es';
import { filersAged, filesJointly, type Earner } from '../household';
import type { TaxSettings } from '../settings';
import { localitiesOf } from './places';
import type { Count, Measure, StateYear } from './tables/schema';

/** All that a state's tables can ask about a household. Measures are in cents. */
export interface Household {
  status: FilingStatus;
  locality: string;
  localRatePct: number;
  age: number | null;
  /** What the spouse earned, for states that tax a couple apart. The rest is the owner's. */
  spouseIncome: number;
  counts: Record<Count, number>;
  measures: Record<Measure, number>;
}

export const withMeasures = (
  household: Household,
  measures: Partial<Household['measures']>,
): Household => ({ ...household, measures: { ...household.measures, ...measures } });

function countsOf(settings: TaxSettings): Household['counts'] {
  const { children, older_children, other_dependents } = settings;
  const filers = filesJointly(settings) ? 2 : 1;
  const dependents = children + older_children + other_dependents;
  return {
    filer: filers,
    senior: filersAged(settings, 65),
    child: children,
    older_child: older_children,
    qualifying_child: children + older_children,
    dependent: dependents,
    dependent_over_16: dependents - children,
    dependent_after_first: orZero(dependents - 1),
    person: filers + dependents,
    person_after_first: filers + dependents - 1,
  };
}

const earningsOf = (earner: Earner) => earner.wages_cents + earner.net_cents - earner.half_se_cents;
const socialTaxOf = (earner: Earner) => earner.payroll_tax_cents + earner.se_tax_cents;

function measuresOf(federal: Form1040ES, settings: TaxSettings): Household['measures'] {
  const { earners, itemized, retirement_cents, health_insurance_cents } = federal;
  const [owner, spouse] = earners;
  const profit = owner.net_cents + spouse.net_cents;
  const yields = federal.interest_cents + federal.dividends_cents;
  const ownerIncome = earningsOf(owner) - retirement_cents - health_insurance_cents;
  // No state deducts its own income tax, and the answers do not tell property tax from that.
  const itemizable = orZero(itemized.total_cents - itemized.taxes_cents);

  return {
    gross_income:
      federal.wages_cents + profit + federal.other_income_cents + yields + federal.gains_cents,
    wages: federal.wages_cents,
    net_profit: profit,
    business_loss: sumOf(earners, (earner) => orZero(-earner.net_cents)),
    other_income: federal.other_income_cents,
    investment_income: yields + orZero(federal.gains_cents),
    dividends: federal.dividends_cents,
    gains: orZero(federal.gains_cents),
    capital_loss: orZero(-federal.gains_cents),
    earned_income: orZero(sumOf(earners, earningsOf)),
    lower_earner_income: orZero(Math.min(ownerIncome, earningsOf(spouse))),
    spouse_wages: spouse.wages_cents,
    owner_se_earnings: owner.net_earnings_cents,
    spouse_se_earnings: spouse.net_earnings_cents,
    owner_payroll_and_se_tax: socialTaxOf(owner),
    spouse_payroll_and_se_tax: socialTaxOf(spouse),
    payroll_and_se_tax: sumOf(earners, socialTaxOf) + federal.additional_medicare_cents,
    half_se_tax: federal.half_se_cents,
    health_insurance: health_insurance_cents,
    retirement: retirement_cents,
    solo_401k: settings.retirement_plan === 'solo_401k' ? retirement_cents : 0,
    hsa: federal.hsa_cents,
    student_loan_deduction: federal.student_loan_deduction_cents,
    tips_deduction: federal.tips_deduction_cents,
    overtime_deduction: federal.overtime_deduction_cents,
    senior_deduction: federal.senior_deduction_cents,
    qbi_deduction: federal.qbi_deduction_cents,
    mortgage_interest: itemized.mortgage_interest_cents,
    charity: settings.charity_cents,
    itemizable,
    itemized: federal.itemizes ? itemizable : 0,
    federal_agi: federal.agi_cents,
    federal_standard_deduction: federal.standard_deduction_cents,
    federal_deduction: federal.deduction_cents,
    federal_other_deductions:
      federal.charity_deduction_cents +
      federal.tips_deduction_cents +
      federal.overtime_deduction_cents +
      federal.senior_deduction_cents,
    federal_tax_before_credits: federal.tax_before_credits_cents,
    federal_income_tax: federal.income_tax_cents,
    federal_child_credit: federal.child_credit_cents + federal.refundable_ctc_cents,
    federal_refundable_child_credit: federal.refundable_ctc_cents,
    federal_eitc: federal.eitc_cents,
    // The state's return fills these in as it goes.
    state_agi: 0,
    lower_earner_state_agi: 0,
    state_deductions: 0,
    state_taxable: 0,
    state_tax: 0,
    tax_so_far: 0,
    credits_used: 0,
  };
}

/** The place that the answers name, if their state has it. */
export const localityOf = ({ state, locality }: TaxSettings) =>
  (state && localitiesOf(state).find(({ value }) => value === locality)) ?? null;

export function householdOf(
  federal: Form1040ES,
  settings: TaxSettings,
  tables: StateYear,
): Household {
  const locality = localityOf(settings)?.value ?? tables.usual_locality ?? '';
  return {
    status: settings.filing_status,
    locality,
    localRatePct: tables.local_rates_pct?.[locality] ?? 0,
    age: settings.age,
    spouseIncome: earningsOf(federal.earners[1]),
    counts: countsOf(settings),
    measures: measuresOf(federal, settings),
  };
}
