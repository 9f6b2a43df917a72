// The days that a report covers. Each year in them counts by its own answers, and as it was filed.
import { describeRange, isSameRange, totalsByCategory } from '../books';
import { mileageLog } from '../mileage';
import {
  byId,
  formatMoney,
  sumOf,
  untilToday,
  yearOf,
  yearRange,
  yearToDate,
  type DayRange,
} from '../model';
import { asFiled, DISCLAIMER, leftOutCategoryIds, scheduleCOf, type EstimateInput } from '../tax';

export interface ReportInput extends EstimateInput {
  /** Without it, the report covers `year`. */
  range?: Required<DayRange>;
}

export interface ReportHead {
  title: string;
  business: string;
  period: string;
  /** Whether it covers one year as far as that has come, as the estimate does. */
  isYear: boolean;
  /** Without an extension: "profit-and-loss-2026". */
  fileName: string;
  notes: string[];
}

function yearWithin(given: EstimateInput, range: Required<DayRange>) {
  const input = asFiled(given);
  const { books, tables } = input;
  const whole = yearToDate(input.year, input.on);
  const days = {
    from: range.from > whole.from ? range.from : whole.from,
    to: range.to < whole.to ? range.to : whole.to,
  };
  const { car, home_office_cents } = scheduleCOf(input);
  const [known, leftOut] = [byId(books.categories), leftOutCategoryIds(books, car.method)];
  const isWhole = isSameRange(days, whole);

  return {
    books,
    days,
    isWhole,
    categories: [...totalsByCategory(books, days)].map(([id, totals]) => ({
      ...totals,
      id,
      label: known.get(id)?.name ?? 'Uncategorized',
      line: known.get(id)?.schedule_line,
      deducted_cents: leftOut.has(id) ? 0 : totals.deductible_cents,
    })),
    log: mileageLog(books.trips, tables, days),
    deductsTrips: car.method === 'mileage',
    home_office_cents: isWhole ? home_office_cents : 0,
    lacksHomeOffice: !isWhole && home_office_cents > 0,
  };
}

export type Period = ReturnType<typeof periodOf>;
export type CategoryTotals = Period['categories'][number];

/** It ends today at the latest. */
export function periodOf(input: ReportInput) {
  const range = untilToday(input.range ?? yearRange(input.year), input.on);
  const firstYear = yearOf(range.from);
  const years = Array.from({ length: yearOf(range.to) - firstYear + 1 }, (_, index) =>
    yearWithin({ ...input, year: firstYear + index }, range),
  );
  const categories = years.flatMap((year) => year.categories);
  const tripsWorth = (areDeducted: boolean) =>
    sumOf(years, (year) => (year.deductsTrips === areDeducted ? year.log.deduction_cents : 0));
  const home_office_cents = sumOf(years, (year) => year.home_office_cents);
  const earned = sumOf(categories, (each) => each.income_cents - each.deducted_cents);

  return {
    business: input.books.profiles[0]?.business_name ?? '',
    range,
    years,
    /** Each year's, so one category can come several times. */
    categories,
    trips_cents: tripsWorth(true),
    trips_left_out_cents: tripsWorth(false),
    car_costs_left_out_cents: sumOf(
      categories,
      (each) => each.deductible_cents - each.deducted_cents,
    ),
    home_office_cents,
    net_cents: earned - tripsWorth(true) - home_office_cents,
  };
}

/** The notes that apply, of those that are each a sentence or false. */
export const notesOf = (...notes: (string | false)[]) => notes.filter((note) => note !== false);

export function reportHead(title: string, period: Period, notes: string[]): ReportHead {
  const { business, range, years, car_costs_left_out_cents, trips_left_out_cents } = period;
  const isYear = years.length === 1 && years.every(({ isWhole }) => isWhole);
  const days = isYear ? yearOf(range.from) : `${range.from}-to-${range.to}`;
  return {
    title,
    business,
    period: describeRange(range),
    isYear,
    fileName: `${title.toLowerCase().replaceAll(' ', '-')}-${days}`,
    notes: notesOf(
      ...notes,
      car_costs_left_out_cents !== 0 &&
        `Car costs of ${formatMoney(car_costs_left_out_cents)} are left out: the mileage rate covers them.`,
      trips_left_out_cents !== 0 &&
        `Trips worth ${formatMoney(trips_left_out_cents)} are left out: this year deducts actual car costs.`,
      DISCLAIMER,
    ),
  };
}
