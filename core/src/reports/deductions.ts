import { SCHEDULE_LINES, totalsBy } from '../books';
import { byId, sumOf, yearOf, type EntryType } from '../model';
import { periodOf, type Period, type ReportInput } from './period';
import {
  byCategory,
  largestFirst,
  statementOf,
  unlessZero,
  type Statement,
  type StatementRow,
} from './statement';
import { printedLine } from '../tax/tables';

const LINES = { sales: '1', goodsSold: '4', otherIncome: '6', car: '9', otherExpenses: '27b' };
const EXPENSE_LINES = SCHEDULE_LINES.filter(({ kind }) => kind === 'expense');

/** The line that a category's money counts on, also if it names none of the form's. */
export function countedLine(type: EntryType, named: string | null | undefined): string {
  if (type === 'income') return named === LINES.otherIncome ? named : LINES.sales;
  return EXPENSE_LINES.find(({ line }) => line === named)?.line ?? LINES.otherExpenses;
}

export const inFormOrder = ({ line: a = '' }: StatementRow, { line: b = '' }: StatementRow) =>
  parseInt(a, 10) - parseInt(b, 10) || (a < b ? -1 : 1);

/** Deductions by Schedule C line, numbered as on that year's form. */
export function deductionsReport(input: ReportInput): Statement {
  const period = periodOf(input);
  const on = (type: EntryType, line: string) =>
    period.categories.filter((category) => countedLine(type, category.line) === line);

  const lines = EXPENSE_LINES.map(({ line, name }) => {
    const parts = largestFirst([
      ...byCategory(on('expense', line), 'deducted_cents'),
      { label: 'Business miles', cents: line === LINES.car ? period.trips_cents : 0 },
    ]);
    const printed = printedLine(input.tables, yearOf(period.range.to), line);
    return { line: printed, label: name, cents: sumOf(parts, ({ cents }) => cents), parts };
  })
    .filter(({ parts }) => parts.length > 0)
    .sort(inFormOrder);
  const goodsSold = lines.filter(({ line }) => line === LINES.goodsSold);
  const expenses = lines.filter(({ line }) => line !== LINES.goodsSold);

  const incomeOn = (line: string) => sumOf(on('income', line), (each) => each.income_cents);
  const [sales, otherIncome] = [incomeOn(LINES.sales), incomeOn(LINES.otherIncome)];
  const grossIncome = sales + otherIncome - sumOf(goodsSold, ({ cents }) => cents);
  const returns = sumOf(period.years, salesReturned);
  const totalExpenses = sumOf(expenses, ({ cents }) => cents);

  return statementOf('Deductions by Schedule C line', period, [
    {
      title: 'Income',
      rows: [
        { line: LINES.sales, label: 'Gross receipts or sales', cents: sales + returns },
        ...unlessZero([
          { line: '2', label: 'Returns and allowances', cents: returns },
          ...goodsSold,
          { line: LINES.otherIncome, label: 'Other income', cents: otherIncome },
        ]),
        { line: '7', label: 'Gross income', cents: grossIncome, isTotal: true },
      ],
    },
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
          { line: '30', label: 'Business use of home', cents: period.home_office_cents },
        ]),
        { line: '31', label: 'Net profit', cents: period.net_cents, isTotal: true },
      ],
    },
  ]);
}

/** The form lists refunds apart, so that line 1 can be matched with what clients reported. */
function salesReturned({ books, days }: Period['years'][number]): number {
  const refunds = books.ledger.rows.filter(({ refund }) => refund);
  const categories = byId(books.categories);
  const totals = totalsBy({ ...books, ledger: { rows: refunds } }, days, (_row, id) =>
    countedLine('income', categories.get(id)?.schedule_line),
  );
  return 0 - (totals.get(LINES.sales)?.income_cents ?? 0);
}
