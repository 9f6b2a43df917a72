import * as z from 'zod';

import * as field from '../fields';
import { filingStatus, incomeTaxRate } from './profile';
import { rowSchema, type RowOf } from './row';

const yearlyFigure = field.yearlyCents.default(0);

/** One year's tax settings. */
export const taxYearSchema = rowSchema({
  year: field.year,
  method: z.enum(['rate', 'brackets']).default('rate'),
  // While these two are null, the profile's apply.
  filing_status: field.optional(filingStatus),
  income_tax_rate: field.optional(incomeTaxRate),
  car_method: field.optional(z.enum(['mileage', 'actual'])),
  home_office_sqft: z
    .number()
    .nonnegative('Must be 0 or more')
    .max(100_000, 'Too large')
    .default(0),
  state_rate_pct: field.percent(50).default(0),
  wages_cents: yearlyFigure,
  spouse_wages_cents: yearlyFigure,
  other_income_cents: yearlyFigure,
  withholding_cents: yearlyFigure,
  health_insurance_cents: yearlyFigure,
  retirement_cents: yearlyFigure,
  itemized_cents: yearlyFigure,
  credits_cents: yearlyFigure,
  prior_year_tax_cents: field.optional(field.yearlyCents),
  prior_year_agi_cents: field.optional(field.signedYearlyCents),
  expected_profit_cents: field.optional(field.signedYearlyCents),
  specified_service: z.boolean().default(false),
});

export type TaxYear = RowOf<typeof taxYearSchema>;
