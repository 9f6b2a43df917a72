import { CATEGORY_IDS, describeRange, totalsByCategory } from '../books';
import { byId, formatMoney, yearToDate } from '../model';
import { deductionsByCategory, DISCLAIMER, type EstimateInput, type NetProfit } from '../tax';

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

export interface ReportHead {
  title: string;
  business: string;
  year: number;
  period: string;
  notes: string[];
}

/** A report made of sums. The screen, the CSV and the PDF all show these same rows. */
export interface Statement extends ReportHead {
  net_cents: number;
  sections: { title: string; rows: StatementRow[] }[];
}

export function reportHead(title: string, input: EstimateInput, notes: string[]): ReportHead {
  const { books, year, on } = input;
  const range = yearToDate(year, on);
  return {
    title,
    business: books.profiles[0]?.business_name ?? '',
    year,
    period: range.from <= range.to ? describeRange(range) : String(year),
    notes: [...notes, DISCLAIMER],
  };
}

export const unlessZero = <Row extends Amount>(rows: Row[]) =>
  rows.filter(({ cents }) => cents !== 0);

export const largestFirst = (amounts: Amount[]) =>
  unlessZero(amounts).sort((a, b) => b.cents - a.cents);

/** Each category's year, with what the estimate deducts for it. */
export function categoryYears(input: EstimateInput) {
  const categories = byId(input.books.categories);
  const deductions = deductionsByCategory(input);
  return [...totalsByCategory(input.books, yearToDate(input.year, input.on))].map(
    ([id, totals]) => ({
      ...totals,
      id,
      label: categories.get(id)?.name ?? 'Uncategorized',
      line: categories.get(id)?.schedule_line,
      deducted_cents: deductions.get(id) ?? 0,
    }),
  );
}

export type CategoryYear = ReturnType<typeof categoryYears>[number];

export function carNotes({ car }: NetProfit): string[] {
  if (car.method === 'mileage' && car.costs_cents !== 0) {
    return [
      `Car costs of ${formatMoney(car.costs_cents)} are left out: the mileage rate covers them.`,
    ];
  }
  return car.method === 'actual' && car.trips_cents !== 0
    ? [
        `Trips worth ${formatMoney(car.trips_cents)} are left out: this year deducts actual car costs.`,
      ]
    : [];
}

export function uncategorizedNotes(categories: CategoryYear[]): string[] {
  const cents = categories.find(
    ({ id }) => id === CATEGORY_IDS.uncategorizedExpense,
  )?.expense_cents;
  return cents
    ? [`Expenses of ${formatMoney(cents)} have no category yet, and are not deducted.`]
    : [];
}

/** What a row is made of, unless that only repeats its name. */
export const describeParts = ({ label, parts = [] }: StatementRow) =>
  parts.length > 1
    ? parts.map((part) => `${part.label} ${formatMoney(part.cents)}`).join(' · ')
    : parts.find((part) => part.label !== label)?.label;
