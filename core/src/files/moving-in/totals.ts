import { groupBy, sumOf, yearOf, type EntryType } from '../../model';
import type { AccountStatement } from '../statements';
import { filedLines } from './filed-lines';

export interface FiledYear {
  year: number;
  income_cents: number;
  expense_cents: number;
  categories: { name: string; type: EntryType; cents: number }[];
}

/** Each year's business totals as the other tool had them, to compare with its own reports. */
export function filedYears(statements: readonly AccountStatement[]): FiledYear[] {
  const business = filedLines(statements).filter((line) => line.business_cents !== 0);
  return [...groupBy(business, ({ date }) => yearOf(date))]
    .sort(([a], [b]) => a - b)
    .map(([year, lines]) => {
      const categories = [...groupBy(lines, ({ type, name }) => `${type} ${name}`).values()].map(
        (own) => ({
          name: own[0].name,
          type: own[0].type,
          cents: sumOf(own, (line) => line.business_cents),
        }),
      );
      const totalOf = (side: EntryType) =>
        sumOf(categories, ({ type, cents }) => (type === side ? cents : 0));
      return {
        year,
        income_cents: totalOf('income'),
        expense_cents: totalOf('expense'),
        categories,
      };
    });
}
