import * as z from 'zod';

import { yearOf, type Day } from '../day';
import * as field from '../fields';
import { rowSchema, type RowOf } from './row';

export const filingStatus = z.enum(
  ['single', 'married_joint', 'married_separate', 'head_of_household'],
  'Choose a filing status',
);
export type FilingStatus = z.output<typeof filingStatus>;

export const FILING_STATUS_LABELS: Record<FilingStatus, string> = {
  single: 'Single',
  married_joint: 'Married, filing jointly',
  married_separate: 'Married, filing separately',
  head_of_household: 'Head of household',
};

export const incomeTaxRate = field.percent(50);

/** A year that someone could be keeping books for today. */
export function taxYearOn(today: Day) {
  const [first, last] = [yearOf(today) - 10, yearOf(today) + 1];
  const message = `Use a year from ${first} to ${last}`;
  return z.int(message).min(first, message).max(last, message);
}

export const DEFAULT_TIME_ZONE = 'America/New_York';

export const USUAL_DAYS_TO_PAY = 30;
const DAYS_MESSAGE = 'Use a whole number from 0 to 365';

/** One row, whose id is the user's id. */
export const profileSchema = rowSchema({
  business_name: field.requiredText('name'),
  filing_status: filingStatus,
  income_tax_rate: incomeTaxRate,
  tax_year: field.year,
  payment_link: field.optional(field.httpsLink),
  logo_key: field.optional(field.text('name')),
  time_zone: field.timeZone.default(DEFAULT_TIME_ZONE),

  address: field.optional(field.text('line')),
  /** For clients. It need not be the address that signs in. */
  contact_email: field.optional(field.email),
  phone: field.optional(field.text('name')),
  days_to_pay: z
    .int(DAYS_MESSAGE)
    .min(0, DAYS_MESSAGE)
    .max(365, DAYS_MESSAGE)
    .default(USUAL_DAYS_TO_PAY),
  invoice_terms: field.optional(field.text('note')),
  payment_instructions: field.optional(field.text('note')),
});

/** Set by the server alone. */
export type PlanFields = {
  trial_started_at?: string;
  pro_active?: boolean;
  pro_expires_at?: string | null;
};

export type Profile = RowOf<typeof profileSchema> & PlanFields;
