import type { Totals } from '../books';
import { sumOf } from '../model';
import { periodOf, type ReportInput } from './period';
import { byCategory, largestFirst, statementOf, unlessZero, type Statement } from './statement';

export function profitAndLoss(input: ReportInput): Statement {
  const period = periodOf(input);
  const total = (figure: keyof Totals) => sumOf(period.categories, (each) => each[figure]);
  const side = (figure: keyof Totals, label: string) => [
    ...largestFirst(byCategory(period.categories, figure)),
    { label, cents: total(figure), isTotal: true },
  ];
  const spent = total('expense_cents');

  return statementOf('Profit and loss', period, [
    { title: 'Income', rows: side('income_cents', 'Total income') },
    { title: 'Expenses', rows: side('expense_cents', 'Total expenses') },
    {
      title: 'From profit to net profit',
      rows: [
        { label: 'Profit (income less expenses)', cents: total('income_cents') - spent },
        ...unlessZero([
          { label: 'Spending that is not deductible', cents: spent - total('deductible_cents') },
          { label: 'Car costs left out', cents: period.car_costs_left_out_cents },
          { label: 'Business miles', cents: -period.trips_cents },
          { label: 'Home office', cents: -period.home_office_cents },
        ]),
        { label: 'Net profit', cents: period.net_cents, isTotal: true },
      ],
    },
  ]);
}
