import * as z from 'zod';

import {
  amountInput,
  field,
  filingStatus,
  incomeTaxRate,
  numberInput,
  optionalInput,
  plainAmount,
  taxYearSchema,
} from '../model';
import type { SettingsEdits, TaxSettings } from './settings';

const rules = taxYearSchema.shape;

const orZero = (input: z.ZodType<number, string>) =>
  optionalInput(input).transform((value) => value ?? 0);
const yearlyAmount = orZero(amountInput(field.yearlyCents));

const ANSWERS = {
  method: rules.method.unwrap(),
  filing_status: filingStatus,
  income_tax_rate: numberInput(incomeTaxRate),
  home_office_sqft: orZero(numberInput(rules.home_office_sqft.unwrap())),
  state_rate_pct: orZero(numberInput(rules.state_rate_pct.unwrap())),
  wages_cents: yearlyAmount,
  spouse_wages_cents: yearlyAmount,
  other_income_cents: yearlyAmount,
  withholding_cents: yearlyAmount,
  health_insurance_cents: yearlyAmount,
  retirement_cents: yearlyAmount,
  itemized_cents: yearlyAmount,
  credits_cents: yearlyAmount,
  prior_year_tax_cents: optionalInput(amountInput(field.yearlyCents)),
  prior_year_agi_cents: optionalInput(amountInput(field.signedYearlyCents)),
  expected_profit_cents: optionalInput(amountInput(field.signedYearlyCents)),
  specified_service: z.boolean(),
};

export const settingsFormSchema = z
  .object(ANSWERS)
  .refine((answers) => !answers.prior_year_tax_cents || answers.prior_year_agi_cents !== null, {
    path: ['prior_year_agi_cents'],
    error: 'Enter this too: it decides how much of that tax is enough',
  });

export type SettingsFormValues = z.input<typeof settingsFormSchema>;
export type SettingsFormOutput = z.output<typeof settingsFormSchema>;

export function settingsFormValues(settings: TaxSettings): SettingsFormValues {
  const given = (cents: number | null) => (cents === null ? '' : plainAmount(cents));
  const amount = (cents: number) => given(cents || null);
  return {
    method: settings.method,
    filing_status: settings.filing_status,
    income_tax_rate: String(settings.income_tax_rate),
    home_office_sqft: String(settings.home_office_sqft || ''),
    state_rate_pct: String(settings.state_rate_pct || ''),
    wages_cents: amount(settings.wages_cents),
    spouse_wages_cents: amount(settings.spouse_wages_cents),
    other_income_cents: amount(settings.other_income_cents),
    withholding_cents: amount(settings.withholding_cents),
    health_insurance_cents: amount(settings.health_insurance_cents),
    retirement_cents: amount(settings.retirement_cents),
    itemized_cents: amount(settings.itemized_cents),
    credits_cents: amount(settings.credits_cents),
    prior_year_tax_cents: given(settings.prior_year_tax_cents),
    prior_year_agi_cents: given(settings.prior_year_agi_cents),
    expected_profit_cents: given(settings.expected_profit_cents),
    specified_service: settings.specified_service,
  };
}

/**
 * The answers that were changed and can be read. So a half-typed form can be previewed, and a save
 * keeps what another device changed meanwhile.
 */
export function editsBetween(opened: SettingsFormValues, typed: SettingsFormValues): SettingsEdits {
  const names = Object.keys(ANSWERS) as (keyof typeof ANSWERS)[];
  return Object.fromEntries(
    names.flatMap((name) => {
      const answer = ANSWERS[name].safeParse(typed[name]);
      return answer.success && typed[name] !== opened[name] ? [[name, answer.data]] : [];
    }),
  );
}
