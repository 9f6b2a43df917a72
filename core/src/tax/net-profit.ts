import { totalsByCategory } from '../books';
import { yearToDate } from '../model';
import { yearElapsed } from './elapsed';
import { chooseCar, scheduleC, type CarChoice, type ScheduleC } from './forms/schedule-c';
import { taxSettingsOf, type TaxSettings } from './settings';
import {
  carCostCategoryIds,
  yearActivityOf,
  type EstimateInput,
  type YearActivity,
} from './year-activity';

export type NetProfit = ScheduleC & { car: CarChoice };

export function netProfitToDate(
  input: EstimateInput,
  yearActivity: YearActivity,
  settings: TaxSettings,
): NetProfit {
  const activity = yearActivity.through(12);
  const car = chooseCar(activity, settings);
  const elapsed = yearElapsed(input.year, input.on, settings.method);
  return { ...scheduleC(activity, car.method, settings.home_office_sqft, elapsed), car };
}

/** The estimate's own lines from income to net profit, for reports that must agree with it. */
export const scheduleCOf = (input: EstimateInput): NetProfit =>
  netProfitToDate(input, yearActivityOf(input), taxSettingsOf(input.books, input.year));

/** What each category deducts. With trips and the home office, these are all the deductions. */
export function deductionsByCategory(input: EstimateInput): Map<string, number> {
  const { books, year, on } = input;
  const leftOut = scheduleCOf(input).car.method === 'mileage' ? carCostCategoryIds(books) : null;
  return new Map(
    [...totalsByCategory(books, yearToDate(year, on))].map(([id, totals]) => [
      id,
      leftOut?.has(id) ? 0 : totals.deductible_cents,
    ]),
  );
}
