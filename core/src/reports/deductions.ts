import { SCHEDULE_LINES, totalsBy } from '../books';
import { byId, sumOf, yearToDate } from '../model';
import { scheduleCOf, type EstimateInput } from '../tax';
import {
  carNotes,
  categoryYears,
  largestFirst,
  reportHead,
  uncategorizedNotes,
  unlessZero,
  type CategoryYear,
  type Statement,
  type StatementRow,
} from './statement';
import { printedLine } from '../tax/tables';

const LINES = { goodsSold: '4', otherIncome: '6', car: '9', otherExpenses: '27b' };
const EXPENSE_LINES = SCHEDULE_LINES.filter(({ kind }) => kind === 'expense');

const expenseLineOf = (category: CategoryYear) =>
  EXPENSE_LINES.find(({ line }) => line === category.line)?.line ?? LINES.otherExpenses;

/** Deductions by Schedule C line, numbered as on that year's form. */
export function deductionsReport(input: EstimateInput): Statement {
  const year = scheduleCOf(input);
  const categories = categoryYears(input);

  const lines = EXPENSE_LINES.map(({ line, name }) => {
    const parts = largestFirst([
      ...categories
        .filter((category) => expenseLineOf(category) === line)
        .map(({ label, deducted_cents }) => ({ label, cents: deducted_cents })),
      { label: 'Business miles', cents: line === LINES.car ? year.trips_cents : 0 },
    ]);
    const printed = printedLine(input.tables, input.year, line);
    return { line: printed, label: name, cents: sumOf(parts, ({ cents }) => cents), parts };
  })
    .filter(({ parts }) => parts.length > 0)
    .sort((a, b) => formOrder(a.line) - formOrder(b.line));
  const goodsSold = lines.filter(({ line }) => line === LINES.goodsSold);
  const expenses = lines.filter(({ line }) => line !== LINES.goodsSold);
  const grossIncome = year.income_cents - sumOf(goodsSold, ({ cents }) => cents);

  const otherIncome = sumOf(categories, ({ line, income_cents }) =>
    line === LINES.otherIncome ? income_cents : 0,
  );
  const returns = salesReturned(input);
  const income: StatementRow[] = [
    {
      line: '1',
      label: 'Gross receipts or sales',
      cents: year.income_cents - otherIncome + returns,
    },
    ...unlessZero([
      { line: '2', label: 'Returns and allowances', cents: returns },
      ...goodsSold,
      { line: LINES.otherIncome, label: 'Other income', cents: otherIncome },
    ]),
    { line: '7', label: 'Gross income', cents: grossIncome, isTotal: true },
  ];
  const totalExpenses = sumOf(expenses, ({ cents }) => cents);

  return {
    ...reportHead('Deductions by Schedule C line', input, [
      ...uncategorizedNotes(categories),
      ...carNotes(year),
    ]),
    net_cents: year.net_cents,
    sections: [
      { title: 'Income', rows: income },
      {
        title: 'Deductions',
        rows: [
          ...expenses,
          { line: '28', label: 'Total expenses', cents: totalExpenses, isTotal: true },
        ],
      },
      {
        title: 'Result',
        rows: [
          { line: '29', label: 'Tentative profit', cents: grossIncome - totalExpenses },
          ...unlessZero([
            { line: '30', label: 'Business use of home', cents: year.home_office_cents },
          ]),
          { line: '31', label: 'Net profit', cents: year.net_cents, isTotal: true },
        ],
      },
    ],
  };
}

const formOrder = (printed: string) => SCHEDULE_LINES.findIndex(({ line }) => line === printed);

/** The form lists refunds apart, so that line 1 can be matched with what clients reported. */
function salesReturned({ books, year, on }: EstimateInput): number {
  const refunds = books.ledger.rows.filter(({ refund }) => refund);
  const categories = byId(books.categories);
  const totals = totalsBy(
    { ...books, ledger: { rows: refunds } },
    yearToDate(year, on),
    (_entry, id) => (categories.get(id)?.schedule_line === LINES.otherIncome ? 'other' : 'sales'),
  );
  return 0 - (totals.get('sales')?.income_cents ?? 0);
}
