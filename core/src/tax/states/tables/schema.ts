// The language in which a state's law is written down. docs/state-tax.md explains each field.
import * as z from 'zod';

import { field, filingStatus, sumOf, type StateCode } from '../../../model';

const count = z.enum([
  'filer',
  'senior',
  'child',
  'older_child',
  'qualifying_child',
  'dependent',
  'dependent_over_16',
  'dependent_after_first',
  'person',
  'person_after_first',
]);
export type Count = z.output<typeof count>;

const measure = z.enum([
  'gross_income',
  'wages',
  'net_profit',
  'business_loss',
  'other_income',
  'investment_income',
  'dividends',
  'gains',
  'capital_loss',
  'earned_income',
  'lower_earner_income',
  'spouse_wages',
  'owner_se_earnings',
  'spouse_se_earnings',
  'owner_payroll_and_se_tax',
  'spouse_payroll_and_se_tax',
  'payroll_and_se_tax',
  'half_se_tax',
  'health_insurance',
  'retirement',
  'solo_401k',
  'hsa',
  'student_loan_deduction',
  'tips_deduction',
  'overtime_deduction',
  'senior_deduction',
  'qbi_deduction',
  'mortgage_interest',
  'charity',
  'itemizable',
  'itemized',
  'federal_agi',
  'federal_standard_deduction',
  'federal_deduction',
  'federal_other_deductions',
  'federal_tax_before_credits',
  'federal_income_tax',
  'federal_child_credit',
  'federal_refundable_child_credit',
  'federal_eitc',
  'state_agi',
  'lower_earner_state_agi',
  'state_deductions',
  'state_taxable',
  'state_tax',
  'tax_so_far',
  'credits_used',
]);
export type Measure = z.output<typeof measure>;

/** One value, or one for each filing status, or one for each number of people from 0 up. */
function choice<Leaf extends z.ZodType>(leaf: Leaf) {
  const counted = z.union([leaf, z.strictObject({ by: count, values: z.array(leaf).min(1) })]);
  return z.union([counted, z.record(filingStatus, counted)]);
}

const dollars = z.number().nonnegative().max(99_999_999);
const figure = choice(dollars);
const percent = field.percent(1_000);

const rising = <Row extends z.ZodType<{ over: number }>>(row: Row) =>
  choice(
    z
      .array(row)
      .refine(
        (rows) => rows[0]?.over === 0 && rows.every((r, i) => r.over >= (rows[i - 1]?.over ?? 0)),
        'Rows start at 0 and rise',
      ),
  );

const bracket = z.strictObject({
  over: dollars,
  rate_pct: field.percent(),
  plus: dollars.optional(),
});
export type Bracket = z.output<typeof bracket>;

const brackets = rising(bracket);
const steps = rising(z.strictObject({ over: dollars, value: dollars }));
const width = choice(dollars.positive());
const stairs = z.strictObject({ start: figure, step: width, round: z.enum(['up', 'down']) });
export type Stairs = z.output<typeof stairs>;

const fading = { floor: figure.optional(), applies_to: z.literal('total').optional() };
const phaseOut = z.union([
  stairs.extend({ ...fading, less: figure }),
  stairs.extend({ ...fading, less_pct: percent }),
  z.strictObject({ ...fading, start: figure, width }),
  z.strictObject({ ...fading, taper: brackets }),
]);
export type PhaseOut = z.output<typeof phaseOut>;

const amountIn = <Money extends z.ZodType>(money: Money) =>
  z
    .strictObject({
      statuses: z.array(filingStatus),
      localities: z.array(z.string()),
      from_age: z.int(),
      to_age: z.int(),
      needs: z.partialRecord(measure, dollars),
      limits: z.partialRecord(measure, dollars),
      on: money,
      income_over: money,
      income_limit: money,

      amount: figure,
      of: money,
      steps,
      brackets,
      phase_in: stairs.extend({ add: figure }),
      above: money,
      pct: choice(percent).or(z.literal('local_rate')),
      pct_steps: steps,
      phase_out: phaseOut,
      per: count,
      plus: money,
      minus: money,
      max: money,
      at_least: money,
    })
    .partial();

const innerAmount = amountIn(choice(z.union([dollars, measure])));
const money = choice(z.union([dollars, measure, innerAmount]));
const amount = amountIn(money);
export type Money = z.output<typeof money>;
export type Amount = z.output<typeof amount>;

const item = amount.extend({ name: field.requiredText('name') });
export type Item = z.output<typeof item>;

const rule = z.discriminatedUnion('kind', [
  item.extend({ kind: z.enum(['add', 'at_most', 'at_least']) }),
  item.extend({
    kind: z.literal('credit'),
    each_spouse_if_split: z.boolean().optional(),
    excess_refunded: z.boolean().optional(),
    or_refundable: money.optional(),
  }),
  item.extend({ kind: z.literal('marriage_credit'), credit_max: dollars }),
  item.extend({
    kind: z.literal('benefit_recapture'),
    income_over: dollars,
    width: dollars.positive(),
    tiers: choice(
      z.array(z.strictObject({ taxable_over: dollars, base: dollars, benefit: dollars })),
    ),
  }),
]);
export type Rule = z.output<typeof rule>;

const fourOf = <T extends z.ZodType>(each: T) => z.tuple([each, each, each, each]);
const monthDay = z.string().refine((text) => field.day.safeParse(`2001-${text}`).success, {
  error: 'Write a month and a day, such as 04-15',
});

const installments = z.strictObject({
  /** The least tax, after credits and withholding, that must be paid during the year. */
  threshold: figure,
  only_if_gross_income_over: figure.optional(),
  only_if_last_year_tax_at_least: dollars.optional(),
  due: fourOf(monthDay),
  shares_pct: fourOf(field.wholePercent).refine(
    (shares) => sumOf(shares, (share) => share) === 100,
    'Shares add up to 100',
  ),
  this_year_pct: percent,
  last_year_pct: percent,
  high_income: z.strictObject({ last_year_pct: percent, agi_over: figure }).optional(),
  no_last_year_option_from_agi: figure.optional(),
});
export type Installments = z.output<typeof installments>;

const items = z.array(item).optional();
const rules = z.array(rule).optional();

/** One state's law for one year, in dollars. */
export const stateYearSchema = z.strictObject({
  year: field.year,
  basis: z.enum(['published', 'projected', 'partly_borrowed']).default('published'),
  unverified: z.array(field.requiredText('name')).optional(),
  /** Taxes that the estimate does not count, named to those whom they may reach. */
  left_out: items,
  website: field.httpsLink.optional(),
  form: field.requiredText('name').optional(),
  /** Null where the year's tax is paid with the return. */
  installments: installments.nullable(),

  start: z.enum(['federal_agi', 'gross_income']),
  additions: items,
  subtractions: items,
  deductions: items,
  brackets,
  own_rates: z.strictObject({ income: money, brackets }).optional(),
  high_income_tax: amount.optional(),
  spouses_split: z
    .enum(['deductions_halved', 'deductions_each', 'deductions_at_best', 'by_income'])
    .optional(),
  rules,
  refundable_credits: items,

  usual_locality: z.string().optional(),
  local_rates_pct: z.record(z.string(), field.percent()).optional(),
  local_rules: rules,
  local_refundable_credits: items,
  commuter_taxes: items,
});
export type StateYear = z.output<typeof stateYearSchema>;

/** Every year that is known of a state, oldest first. */
export const stateTablesSchema = z.array(stateYearSchema).min(1);
export type StateTables = z.output<typeof stateTablesSchema>;

export type KnownStates = Partial<Record<StateCode, StateTables>>;
