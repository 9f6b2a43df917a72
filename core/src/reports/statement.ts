import { CATEGORY_IDS } from '../books';
import { formatMoney, groupBy, sumOf } from '../model';
import { notesOf, reportHead, type CategoryTotals, type Period, type ReportHead } from './period';

export interface Amount {
  label: string;
  cents: number;
}

export interface StatementRow extends Amount {
  /** Its number on the tax form. */
  line?: string;
  /** What it is made of. */
  parts?: Amount[];
  isTotal?: boolean;
}

/** A report made of sums. The screen, the CSV and the PDF all show these same rows. */
export interface Statement extends ReportHead {
  net_cents: number;
  sections: { title: string; rows: StatementRow[] }[];
}

export function statementOf(
  title: string,
  period: Period,
  sections: Statement['sections'],
): Statement {
  const uncategorized = sumOf(period.categories, ({ id, expense_cents }) =>
    id === CATEGORY_IDS.uncategorizedExpense ? expense_cents : 0,
  );
  const notes = notesOf(
    uncategorized !== 0 &&
      `Expenses of ${formatMoney(uncategorized)} have no category yet, and are not deducted.`,
    period.years.some((year) => year.lacksHomeOffice) &&
      'The home office is worked out by the year, so it is left out of a part of one.',
  );
  return { ...reportHead(title, period, notes), net_cents: period.net_cents, sections };
}

export const unlessZero = <Row extends Amount>(rows: Row[]) =>
  rows.filter(({ cents }) => cents !== 0);

export const largestFirst = (amounts: Amount[]) =>
  unlessZero(amounts).sort((a, b) => b.cents - a.cents);

export const byCategory = (
  categories: CategoryTotals[],
  figure: Extract<keyof CategoryTotals, `${string}_cents`>,
) =>
  [...groupBy(categories, ({ id }) => id).values()].map((years): Amount => ({
    label: years[0].label,
    cents: sumOf(years, (year) => year[figure]),
  }));

/** What a row is made of, unless that only repeats its name. */
export const describeParts = ({ label, parts = [] }: StatementRow) =>
  parts.length > 1
    ? parts.map((part) => `${part.label} ${formatMoney(part.cents)}`).join(' · ')
    : parts.find((part) => part.label !== label)?.label;

export const isBlank = ({ sections }: Statement) =>
  sections.every(({ rows }) => rows.every(({ cents }) => cents === 0));
