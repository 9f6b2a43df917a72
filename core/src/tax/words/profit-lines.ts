import { formatMoney } from '../../model';
import { HOME_OFFICE } from '../forms/schedule-c';
import type { Worksheet } from '../worksheet';
import { line, section, unlessZero } from './lines';

export const isWholeYear = (worksheet: Worksheet) => worksheet.months_elapsed === 12;

export function projectionNote({ to_date, months_elapsed }: Worksheet): string {
  const months = Number(months_elapsed.toFixed(2));
  const elapsed = months === 1 ? '1 month elapsed' : `${months} months elapsed`;
  return `Your pace so far, carried over the year: ${formatMoney(to_date.net_cents)} × 12 ÷ ${elapsed}.`;
}

// prettier-ignore
export function profitSection(worksheet: Worksheet) {
  const { to_date: soFar, settings } = worksheet;
  const sqft = Math.min(settings.home_office_sqft, HOME_OFFICE.maxSqft);
  const adjustments = unlessZero(
    line('add', 'Not deductible', soFar.not_deductible_cents,
      'Spending that the tax does not count, such as half of meals and expenses with no category yet.'),
    line('add', 'Car costs left out', soFar.car_costs_left_out_cents,
      'The mileage rate already covers fuel, repairs and insurance.'),
    line('subtract', 'Trips', soFar.trips_cents,
      "Your business miles, at the IRS rate for each trip's date."),
    line('subtract', 'Home office', soFar.home_office_cents,
      `${sqft} square feet at $${HOME_OFFICE.dollarsPerSqft} a year, for the months so far and never more than your profit.`),
  );
  const profit = line('result', 'Profit', soFar.income_cents - soFar.expense_cents,
    'Income less expenses, as on Home.');

  return section(isWholeYear(worksheet) ? 'Your profit' : 'Your profit so far', [
    line('start', 'Income', soFar.income_cents, 'What the business took in, less refunds.'),
    line('subtract', 'Expenses', soFar.expense_cents, 'What the business spent.'),
    ...(adjustments.length > 0 ? [profit, ...adjustments] : []),
    line('result', 'Net profit', soFar.net_cents,
      `Income less ${formatMoney(soFar.deductible_cents)} of deductions. Your tax is worked out from this.`),
  ]);
}
