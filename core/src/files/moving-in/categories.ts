import { CATEGORY_IDS, uncategorizedId } from '../../books';
import { groupBy, live, sumOf, type Category, type EntryType } from '../../model';
import type { AccountStatement } from '../statements';
import { wordsOf } from '../tables';
import { CATEGORY_WORDS } from './category-words';
import { filedLines } from './filed-lines';

export interface CategoryProposal {
  /** As the other tool has it. */
  name: string;
  type: EntryType;
  /** Uncategorized where none of ours is like it. */
  category_id: string;
  count: number;
  cents: number;
}

/** For each category of another tool's export, the one of ours that it is likely to be. Largest first. */
export function proposeCategories(
  statements: readonly AccountStatement[],
  categories: readonly Category[],
): CategoryProposal[] {
  const usable = live(categories).filter(({ archived }) => !archived);
  const groups = groupBy(filedLines(statements), ({ type, name }) => `${type} ${name}`);

  return [...groups.values()]
    .map((lines) => {
      const [{ name, type }] = lines;
      const words = wordsOf(name);
      const isPrivate = lines.every((line) => line.business_cents === 0);
      const own = usable.filter(({ kind, business }) => kind === type && !(isPrivate && business));
      const personal = type === 'income' ? 'personalIncome' : 'personalExpense';
      const key = isPrivate
        ? personal
        : CATEGORY_WORDS[type].find(([pattern]) => pattern.test(words))?.[1];
      const category =
        own.find((candidate) => wordsOf(candidate.name) === words) ??
        own.find(({ id }) => key && id === CATEGORY_IDS[key]);
      return {
        name,
        type,
        category_id: category?.id ?? uncategorizedId(type),
        count: lines.length,
        cents: sumOf(lines, (line) => line.cents),
      };
    })
    .sort((a, b) => b.cents - a.cents);
}
