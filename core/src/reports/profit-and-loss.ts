import { profitOf } from '../books';
import { scheduleCOf, type EstimateInput } from '../tax';
import {
  carNotes,
  categoryYears,
  largestFirst,
  reportHead,
  uncategorizedNotes,
  unlessZero,
  type Statement,
} from './statement';

export function profitAndLoss(input: EstimateInput): Statement {
  const year = scheduleCOf(input);
  const categories = categoryYears(input);
  const side = (key: 'income_cents' | 'expense_cents', total: string) => [
    ...largestFirst(
      categories.map((category) => ({ label: category.label, cents: category[key] })),
    ),
    { label: total, cents: year[key], isTotal: true },
  ];

  return {
    ...reportHead('Profit and loss', input, [...uncategorizedNotes(categories), ...carNotes(year)]),
    net_cents: year.net_cents,
    sections: [
      { title: 'Income', rows: side('income_cents', 'Total income') },
      { title: 'Expenses', rows: side('expense_cents', 'Total expenses') },
      {
        title: 'From profit to net profit',
        rows: [
          { label: 'Profit (income less expenses)', cents: profitOf(year) },
          ...unlessZero([
            { label: 'Spending that is not deductible', cents: year.not_deductible_cents },
            { label: 'Car costs left out', cents: year.car_costs_left_out_cents },
            { label: 'Business miles', cents: -year.trips_cents },
            { label: 'Home office', cents: -year.home_office_cents },
          ]),
          { label: 'Net profit', cents: year.net_cents, isTotal: true },
        ],
      },
    ],
  };
}
