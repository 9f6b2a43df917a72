// A year starts from a copy of another's household. From then on, neither follows the other.
import {
  ALL_MONTHS,
  live,
  MAX_AGE,
  taxYearSchema,
  yearOf,
  type Changes,
  type Draft,
} from '../model';
import { idOfYear, taxSettingsOf, type SettingsBooks, type TaxSettings } from './settings';
import { worksheetOf } from './worksheet';
import type { EstimateInput } from './year-activity';

/** What holds for one year only, at its defaults. */
const STARTED_AFRESH = taxYearSchema
  .pick({
    expected_profit_cents: true,
    long_term_gains_cents: true,
    car_method: true,
    home_office_method: true,
    home_carryover_cents: true,
    prior_year_tax_cents: true,
    prior_year_agi_cents: true,
    prior_year_state_tax_cents: true,
  })
  .parse({});

export function householdCopy(source: TaxSettings, year: number): TaxSettings {
  const aged = (age: number | null) =>
    age === null ? null : Math.min(Math.max(0, age + year - source.year), MAX_AGE);
  // An employer's plan is taken to stay as it was in the month next to the new year.
  const hasEmployerPlan = source.employer_plan_months.includes(year > source.year ? 12 : 1);
  return {
    ...source,
    ...STARTED_AFRESH,
    year,
    age: aged(source.age),
    spouse_age: aged(source.spouse_age),
    employer_plan_months: hasEmployerPlan ? ALL_MONTHS : [],
  };
}

/** It yields to answers that another device has saved for that year. */
export const startedYear = (source: TaxSettings, year: number): Draft<'tax_years'> => ({
  ...householdCopy(source, year),
  id: idOfYear(year),
  create_only: true,
});

/** For a year with no answers: those of the latest year before it, or else of the first after it. */
export function answersToBorrow(books: SettingsBooks, year: number): TaxSettings | undefined {
  const answered = live(books.tax_years).map((row) => row.year);
  if (answered.length === 0 || answered.includes(year)) return undefined;
  const earlier = answered.filter((other) => other < year);
  return taxSettingsOf(books, earlier.length > 0 ? Math.max(...earlier) : Math.min(...answered));
}

/** Starts the calendar's year, unless it already has an estimate by a rate that the user gave. */
export function newYearChanges(input: Omit<EstimateInput, 'year'>): Changes | undefined {
  const year = yearOf(input.on);
  const source = answersToBorrow(input.books, year);
  if (!source || source.year > year) return undefined;
  const { in_use, settings } = worksheetOf({ ...input, year });
  if (in_use && settings.income_tax_rate > 0) return undefined;
  return { tax_years: [startedYear(source, year)] };
}
