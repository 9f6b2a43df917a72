import * as z from 'zod';

import * as field from '../fields';
import { stateCode } from '../states';
import { filingStatus, incomeTaxRate } from './profile';
import { rowSchema, type RowOf } from './row';

const yearlyFigure = field.yearlyCents.default(0);
const gainOrLoss = field.signedYearlyCents.default(0);
const squareFeet = z.number().nonnegative('Must be 0 or more').max(100_000, 'Too large').default(0);

function wholeNumber(min: number, max: number) {
  const message = `Use a whole number from ${min} to ${max}`;
  return z.int(message).min(min, message).max(max, message);
}

export const MAX_AGE = 120;

const people = wholeNumber(0, 20).default(0);
const ageAtYearEnd = field.optional(wholeNumber(0, MAX_AGE));

/** One year's tax settings. Amounts are for the whole year, and a spouse's count only if joint. */
export const taxYearSchema = rowSchema({
  year: field.year,
  method: z.enum(['rate', 'brackets']).default('rate'),
  // While these two are null, the profile's apply.
  filing_status: field.optional(filingStatus),
  income_tax_rate: field.optional(incomeTaxRate),

  expected_profit_cents: field.optional(field.signedYearlyCents),
  specified_service: z.boolean().default(false),
  /** Qualified tips, which the business's income already counts. */
  tips_cents: yearlyFigure,
  car_method: field.optional(z.enum(['mileage', 'actual'])),
  home_office_method: field.optional(z.enum(['simplified', 'actual'])),
  home_office_sqft: squareFeet,
  home_sqft: squareFeet,
  /** The office's real costs that earlier years could not deduct. */
  home_carryover_cents: yearlyFigure,

  age: ageAtYearEnd,
  spouse_age: ageAtYearEnd,
  /** Under 17 at the year's end. */
  children: people,
  /** Aged 17 or 18, students under 24, or disabled: they count for the earned income credit. */
  older_children: people,
  other_dependents: people,

  wages_cents: yearlyFigure,
  spouse_wages_cents: yearlyFigure,
  /** The premium part of overtime, which the wages already count. */
  overtime_premium_cents: yearlyFigure,
  withholding_cents: yearlyFigure,
  spouse_net_profit_cents: gainOrLoss,
  /** Neither earned nor from investments, such as a pension. */
  other_income_cents: yearlyFigure,
  /** All investment income that is taxed at the ordinary rates. */
  interest_cents: yearlyFigure,
  qualified_dividends_cents: yearlyFigure,
  long_term_gains_cents: gainOrLoss,

  health_insurance_cents: yearlyFigure,
  /** The months in which an employer's subsidized plan was open, so premiums do not count. */
  employer_plan_months: z.array(wholeNumber(1, 12)).max(12).default([]),
  marketplace_insurance: z.boolean().default(false),
  hsa_cents: yearlyFigure,
  hsa_coverage: field.optional(z.enum(['self', 'family'])),
  retirement_cents: yearlyFigure,
  retirement_plan: field.optional(z.enum(['sep', 'solo_401k'])),
  /** What the owner puts in a job's 401(k), which uses up the limit of a solo one. */
  job_deferrals_cents: yearlyFigure,
  student_loan_interest_cents: yearlyFigure,

  state_local_tax_cents: yearlyFigure,
  mortgage_interest_cents: yearlyFigure,
  charity_cents: yearlyFigure,
  medical_cents: yearlyFigure,
  /** Itemized deductions beside the four above. */
  itemized_cents: yearlyFigure,
  /** Nonrefundable credits beside those for dependents. */
  credits_cents: yearlyFigure,

  prior_year_tax_cents: field.optional(field.yearlyCents),
  prior_year_agi_cents: field.optional(field.signedYearlyCents),

  state: field.optional(stateCode),
  locality: field.optional(field.text('name')),
  state_withholding_cents: yearlyFigure,
  prior_year_state_tax_cents: field.optional(field.yearlyCents),
  /** Stands in while no state is chosen. */
  state_rate_pct: field.percent(50).default(0),
});

export type TaxYear = RowOf<typeof taxYearSchema>;
