// Schedule C, Profit or Loss From Business.
import type { YearShare } from '../elapsed';
import type { CarMethod, TaxSettings } from '../settings';
import type { Activity } from '../year-activity';
import { homeOffice, type HomeOffice } from './form-8829';

export interface CarChoice {
  method: CarMethod;
  /** True when the year has both trips and car costs, and the user has not yet chosen. */
  undecided: boolean;
  trips_cents: number;
  costs_cents: number;
}

/** The mileage rate covers what a car costs to run, so a year deducts one or the other. */
function chooseCar(activity: Activity, settings: TaxSettings): CarChoice {
  const { trips_cents, car_costs_cents } = activity;
  const larger = trips_cents > 0 && trips_cents >= car_costs_cents ? 'mileage' : 'actual';
  return {
    method: settings.car_method ?? larger,
    undecided: settings.car_method === null && trips_cents > 0 && car_costs_cents > 0,
    trips_cents,
    costs_cents: car_costs_cents,
  };
}

export interface ScheduleC {
  income_cents: number;
  expense_cents: number;
  /** Half of meals, and whatever has no category yet. */
  not_deductible_cents: number;
  car_costs_left_out_cents: number;
  trips_cents: number;
  home_office_cents: number;
  /** Everything that the tax counts: expenses, trips and the home office. */
  deductible_cents: number;
  net_cents: number;
  car: CarChoice;
  home_office: HomeOffice;
}

export function scheduleC(
  activity: Activity,
  settings: TaxSettings,
  elapsed: YearShare,
): ScheduleC {
  const car = chooseCar(activity, settings);
  const carCostsLeftOut = car.method === 'mileage' ? activity.car_costs_cents : 0;
  const trips = car.method === 'mileage' ? activity.trips_cents : 0;

  const line7 = activity.income_cents; // Gross income
  const line28 = activity.deductible_cents - carCostsLeftOut + trips; // Total expenses
  const line29 = line7 - line28; // Tentative profit or loss
  const office = homeOffice(
    { costs: activity.home_costs_cents, profit: line29 },
    settings,
    elapsed,
  );
  const line30 = office.deduction_cents; // Business use of home
  const line31 = line29 - line30; // Net profit or loss

  return {
    income_cents: line7,
    expense_cents: activity.expense_cents,
    not_deductible_cents: activity.expense_cents - activity.deductible_cents,
    car_costs_left_out_cents: carCostsLeftOut,
    trips_cents: trips,
    home_office_cents: line30,
    deductible_cents: line28 + line30,
    net_cents: line31,
    car,
    home_office: office,
  };
}
