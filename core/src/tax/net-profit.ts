import { totalsByCategory } from '../books';
import { yearToDate } from '../model';
import { wholeMonths, yearElapsed } from './elapsed';
import { scheduleC, type ScheduleC } from './forms/schedule-c';
import { taxSettingsOf, type TaxSettings } from './settings';
import {
  carCostCategoryIds,
  yearActivityOf,
  type EstimateInput,
  type YearActivity,
} from './year-activity';

export type NetProfit = ScheduleC;

export const netProfitToDate = (
  { year, on }: EstimateInput,
  yearActivity: YearActivity,
  settings: TaxSettings,
): NetProfit =>
  scheduleC(yearActivity.through(12), settings, yearElapsed(year, on, settings.method));

/** January to the end of a month, with the car and the home office counted as they are `soFar`. */
export function netProfitThrough(
  month: number,
  soFar: NetProfit,
  { yearActivity, settings }: { yearActivity: YearActivity; settings: TaxSettings },
): number {
  const methods = { car_method: soFar.car.method, home_office_method: soFar.home_office.method };
  const activity = yearActivity.through(month);
  return scheduleC(activity, { ...settings, ...methods }, wholeMonths(month)).net_cents;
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
