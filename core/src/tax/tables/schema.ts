import * as z from 'zod';

import { field, filingStatus, yearOf } from '../../model';

// Tables hold whole dollars, as the IRS prints them, so that they can be checked by eye.
const dollars = z.int().positive().max(99_999_999);
const byStatus = <T extends z.ZodType>(value: T) => z.record(filingStatus, value);

const rises = <T>(values: T[]) => values.every((value, i) => i === 0 || value > values[i - 1]!);

const brackets = z
  .array(z.object({ over: z.int().nonnegative(), rate_pct: field.percent() }))
  .refine(
    (list) => list[0]?.over === 0 && rises(list.map(({ over }) => over)),
    'Brackets start at 0 and rise',
  );

const mileageRate = z.object({
  from: field.day,
  cents_per_mile: z.number().min(1).max(1_000).multipleOf(0.1),
});
export type MileageRate = z.output<typeof mileageRate>;

const byMarriage = z.object({ unmarried: dollars, married: dollars });
const earnedIncomeCredit = z.object({
  maximum: dollars,
  phase_out_over: dollars,
  joint_phase_out_over: dollars,
});

const householdFigures = z.object({
  /** What each filer aged 65 adds to the standard deduction. */
  aged_deduction: byMarriage,
  gains_15_pct_over: byStatus(dollars),
  gains_20_pct_over: byStatus(dollars),
  child_credit: z.object({ per_child: dollars, refundable: dollars }),
  /** For no child, one, two, and three or more. */
  earned_income_credit: z.array(earnedIncomeCredit).length(4),
  earned_income_investment_limit: dollars,
  student_loan_phase_out_over: byMarriage,
  state_tax_deduction: z.object({ cap: dollars, phase_out_over: dollars.nullable() }),
  retirement_limits: z.object({
    deferrals: dollars,
    catch_up: dollars,
    catch_up_60_to_63: dollars,
    total: dollars,
  }),
  hsa_limits: z.object({ self: dollars, family: dollars }),
});

/** The figures that the IRS sets anew for each year. */
export const yearTablesSchema = z
  .object({
    year: field.year,
    social_security_wage_base: dollars,
    /** Empty until the year's rate is published. */
    mileage_rates: z.array(mileageRate),
    /** By calendar quarter, as far as they are published. */
    underpayment_rates_pct: z.array(field.percent()).max(4),
    form_1099_nec_threshold: dollars,
    /** Where Schedule C prints "Other expenses"; the buildings deduction has the other line. */
    other_expenses_line: z.enum(['27a', '27b']),
    standard_deduction: byStatus(dollars),
    qbi_threshold: byStatus(dollars),
    qbi_phase_in_range: byStatus(dollars),
    qbi_minimum: z.object({ deduction: dollars, least_qbi: dollars }).nullable(),
    brackets: byStatus(brackets),
    ...householdFigures.partial().shape,
  })
  .refine(
    ({ year, mileage_rates }) => {
      const days = mileage_rates.map(({ from }) => from);
      const startsWithTheYear = days[0] === undefined || days[0] === `${year}-01-01`;
      return startsWithTheYear && rises(days) && days.every((day) => yearOf(day) === year);
    },
    { path: ['mileage_rates'], error: "Rates start on the year's January 1 and follow in order" },
  );

/** A year as a host's file, a server or a device's cache gives it: household figures may be missing. */
export type StatedTables = z.output<typeof yearTablesSchema>;
export type YearTables = StatedTables & z.output<typeof householdFigures>;

/** Every year that is known, oldest first. */
export type TaxTables = readonly [YearTables, ...YearTables[]];
