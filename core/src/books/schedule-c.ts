import type { EntryType } from '../model';

export interface ScheduleLine {
  /** As printed on the 2025 form, such as "24b". */
  line: string;
  name: string;
  kind: EntryType;
}

const income = (line: string, name: string): ScheduleLine => ({ line, name, kind: 'income' });
const expense = (line: string, name: string): ScheduleLine => ({ line, name, kind: 'expense' });

/** The lines of Schedule C that a category can be filed under, in the form's order. */
export const SCHEDULE_LINES: readonly ScheduleLine[] = [
  income('1', 'Gross receipts or sales'),
  expense('4', 'Cost of goods sold'),
  income('6', 'Other income'),
  expense('8', 'Advertising'),
  expense('9', 'Car and truck expenses'),
  expense('10', 'Commissions and fees'),
  expense('11', 'Contract labor'),
  expense('12', 'Depletion'),
  expense('13', 'Depreciation and section 179 expense'),
  expense('14', 'Employee benefit programs'),
  expense('15', 'Insurance (other than health)'),
  expense('16a', 'Interest: mortgage'),
  expense('16b', 'Interest: other'),
  expense('17', 'Legal and professional services'),
  expense('18', 'Office expense'),
  expense('19', 'Pension and profit-sharing plans'),
  expense('20a', 'Rent or lease: vehicles, machinery, and equipment'),
  expense('20b', 'Rent or lease: other business property'),
  expense('21', 'Repairs and maintenance'),
  expense('22', 'Supplies'),
  expense('23', 'Taxes and licenses'),
  expense('24a', 'Travel'),
  expense('24b', 'Deductible meals'),
  expense('25', 'Utilities'),
  expense('26', 'Wages'),
  expense('27a', 'Energy efficient commercial buildings deduction'),
  expense('27b', 'Other expenses'),
];
