import type { Books } from '../model';
import { asFiled } from './as-filed';
import { wholeMonths, yearElapsed } from './elapsed';
import { scheduleC, type ScheduleC } from './forms/schedule-c';
import { taxSettingsOf, type CarMethod, type TaxSettings } from './settings';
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
export function scheduleCOf(given: EstimateInput): NetProfit {
  const input = asFiled(given);
  return netProfitToDate(input, yearActivityOf(input), taxSettingsOf(input.books, input.year));
}

/** The categories that deduct nothing, because the mileage rate covers them. */
export const leftOutCategoryIds = (books: Books<'categories'>, method: CarMethod) =>
  method === 'mileage' ? carCostCategoryIds(books) : new Set<string>();
