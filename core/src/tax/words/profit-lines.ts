import { countOf, formatMoney } from '../../model';
import { SIMPLIFIED_OFFICE } from '../forms/form-8829';
import type { HomeOfficeMethod } from '../settings';
import type { Worksheet } from '../worksheet';
import { line, section, unlessZero } from './lines';

export const isWholeYear = (worksheet: Worksheet) => worksheet.months_elapsed === 12;

export function projectionNote({ to_date, months_elapsed }: Worksheet): string {
  const months = Number(months_elapsed.toFixed(2));
  const elapsed = `${countOf(months, 'month')} elapsed`;
  return `Your pace so far, carried over the year: ${formatMoney(to_date.net_cents)} × 12 ÷ ${elapsed}.`;
}

/** What each way of counting the home office rests on. */
export function homeOfficeNotes({
  to_date,
  settings,
}: Worksheet): Record<HomeOfficeMethod, string> {
  const { home_office_sqft, home_sqft, home_carryover_cents } = settings;
  const { dollarsPerSqft, maxSqft } = SIMPLIFIED_OFFICE;
  const costs = formatMoney(to_date.home_office.home_costs_cents);
  const carried =
    home_carryover_cents > 0 ? `, and ${formatMoney(home_carryover_cents)} from earlier years` : '';
  return {
    simplified: `${Math.min(home_office_sqft, maxSqft)} square feet at $${dollarsPerSqft} a year`,
    actual: `${home_office_sqft} of ${home_sqft} square feet, as a share of ${costs} of home costs${carried}`,
  };
}

// prettier-ignore
export function profitSection(worksheet: Worksheet) {
  const soFar = worksheet.to_date;
  const office = soFar.home_office;
  const adjustments = unlessZero(
    line('add', 'Not deductible', soFar.not_deductible_cents,
      'Spending that the tax does not count, such as half of meals and expenses with no category yet.'),
    line('add', 'Car costs left out', soFar.car_costs_left_out_cents,
      'The mileage rate already covers fuel, repairs and insurance.'),
    line('subtract', 'Trips', soFar.trips_cents,
      "Your business miles, at the IRS rate for each trip's date."),
    line('subtract', 'Home office', soFar.home_office_cents,
      `${homeOfficeNotes(worksheet)[office.method]}${isWholeYear(worksheet) ? '' : ', for the months so far'}. It is never more than your profit.`),
  );
  const profit = line('result', 'Profit', soFar.income_cents - soFar.expense_cents,
    'Income less expenses, as on Home.');

  return section(isWholeYear(worksheet) ? 'Your profit' : 'Your profit so far', [
    line('start', 'Income', soFar.income_cents, 'What the business took in, less refunds.'),
    line('subtract', 'Expenses', soFar.expense_cents, 'What the business spent.'),
    ...(adjustments.length > 0 ? [profit, ...adjustments] : []),
    line('result', 'Net profit', soFar.net_cents,
      `Income less ${formatMoney(soFar.deductible_cents)} of deductions. Your tax is worked out from this.`),
    ...(isWholeYear(worksheet) ? unlessZero(line('note', 'Home costs left for next year', office.carry_forward_cents,
      'Real costs of your home office that this year could not deduct.')) : []),
  ]);
}
