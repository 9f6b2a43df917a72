// A batch that holds another bookkeeping tool's export.
import {
  filedYears,
  proposeCategories,
  type CategoryProposal,
  type FiledYear,
} from '../../files/moving-in';
import { byId, formatMoney, sumOf, yearOf, type Books, type EntryType } from '../../model';
import { HOUSEHOLD_COSTS, isUncategorized } from '../default-categories';
import { emptyTotals, totalsBy, type Totals } from '../totals';
import type { BatchPlan } from './plan';
import type { ReadBatchFile } from './reading';

export interface Move {
  tool: string;
  /** What the user confirms. Personal rows stay personal, and need no category. */
  categories: (CategoryProposal & { key: string })[];
  years: FiledYear[];
}

const keyOf = ({ type, name }: Pick<CategoryProposal, 'type' | 'name'>) => `${type} ${name}`;

/** One mapping for all of a batch's exports, if it has any. `chosen` has category ids by `key`. */
export function moveOf(
  { categories }: Books<'categories'>,
  files: readonly ReadBatchFile[],
  chosen: Readonly<Record<string, string>> = {},
): Move | undefined {
  const readings = files.map(({ read }) => read).filter(({ tool }) => tool);
  const statements = readings.flatMap((read) => read.statements);
  if (statements.length === 0) return undefined;

  const years = filedYears(statements);
  const business = new Set(years.flatMap((year) => year.categories.map(keyOf)));
  return {
    tool: [...new Set(readings.map(({ tool }) => tool))].join(' and '),
    years,
    categories: proposeCategories(statements, categories).flatMap((proposal) => {
      const key = keyOf(proposal);
      const category_id = chosen[key] ?? proposal.category_id;
      return business.has(key) ? { ...proposal, key, category_id } : [];
    }),
  };
}

/** The mapping as an import keeps it. The rows of a category that has no match wait for review. */
export const toolCategoriesOf = ({ categories }: Move) =>
  categories.flatMap(({ name, category_id }) =>
    isUncategorized(category_id) ? [] : { name, category_id },
  );

export interface ComparedYear {
  year: number;
  theirs: FiledYear;
  ours: Totals;
  /** What the other tool counts as business, and these books keep out of Income and Expenses. */
  apart: (FiledYear['categories'][number] & { category_id: string })[];
}

/** Each year as the other tool had it, and as the ledger will count the same accounts. */
export function compareYears(
  books: Books<'categories'>,
  move: Move,
  plan: BatchPlan,
): ComparedYear[] {
  const categories = byId(books.categories);
  const mapped = new Map(move.categories.map(({ key, category_id }) => [key, category_id]));
  const moved = new Set(
    plan.accounts.flatMap(({ id, parts }) => (parts.some(({ file }) => file.read.tool) ? id : [])),
  );
  const rows = plan.ledger.rows.filter(({ line }) => line && moved.has(line.import.account_id));
  const totals = totalsBy({ ...books, ledger: { rows } }, {}, ({ date }) => yearOf(date));

  return move.years.map((theirs) => ({
    year: theirs.year,
    theirs,
    ours: totals.get(theirs.year) ?? emptyTotals(),
    apart: theirs.categories.flatMap((filed) => {
      const category_id = mapped.get(keyOf(filed)) as string;
      const counts =
        categories.get(category_id)?.business &&
        (filed.type === 'income' || !isUncategorized(category_id));
      return counts ? [] : { ...filed, category_id };
    }),
  }));
}

function whereItWent({ name, cents, category_id }: ComparedYear['apart'][number]): string {
  const fate = HOUSEHOLD_COSTS.has(category_id)
    ? 'has its own line in your tax'
    : isUncategorized(category_id)
      ? 'waits for your review'
      : 'is no part of your profit';
  return `${name || 'No category'}, ${formatMoney(cents)}, ${fate}.`;
}

/** How one of a year's totals stands to the other tool's, and why. */
export function describeDifference({ theirs, ours, apart }: ComparedYear, type: EntryType): string {
  const [before, after] = [theirs[`${type}_cents`], ours[`${type}_cents`]];
  if (before === after) return 'The same as in the export.';
  const named = apart.filter((filed) => filed.type === type);
  const rest = before - after - sumOf(named, ({ cents }) => cents);
  return [
    `The export has ${formatMoney(before)}.`,
    ...named.map(whereItWent),
    ...(rest === 0
      ? []
      : [
          `${formatMoney(Math.abs(rest))} ${rest < 0 ? 'more' : 'less'} comes from rows that were unsorted, or that your books have already.`,
        ]),
  ].join(' ');
}
