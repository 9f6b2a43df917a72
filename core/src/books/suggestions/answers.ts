// What the two answers to a group mean.
import { isPersonalCategory, isTransferCategory, personalId } from '..';
import type { ReviewGroup } from './groups';
import type { Books } from '../../model';
import { payerKey, type Answer, type Filing } from '../review';

const countsNowhere = ({ category: { id } }: Filing) =>
  isPersonalCategory(id) || isTransferCategory(id);

/** How a group is filed if it counts toward the tax, as business or as a cost of home or health. */
export const countedFiling = ({ suggestion, ifBusiness }: ReviewGroup): Filing | null =>
  suggestion && !countsNowhere(suggestion) ? suggestion : ifBusiness;

/** How a group is filed if it does not count: as Personal, or as the transfer that it reads as. */
export function privateFiling(
  { categories }: Books<'categories'>,
  { type, suggestion = null }: Pick<ReviewGroup, 'type'> & Partial<ReviewGroup>,
): Filing | null {
  if (suggestion && countsNowhere(suggestion)) return suggestion;
  const category = categories.find(({ id }) => id === personalId(type));
  return category ? { category, business_pct: 100 } : null;
}

/** An answer for each group that `filingOf` has one for. */
export const answersTo = (
  groups: readonly ReviewGroup[],
  filingOf: (group: ReviewGroup) => Filing | null,
): Answer[] =>
  groups.flatMap((group) => {
    const filing = filingOf(group);
    return filing ? { rows: group.rows, filing } : [];
  });

/** Business income that names nobody, so that only the user can say who paid. */
export const needsPayer = ({ type, suggestion, vendor, rows }: ReviewGroup) =>
  type === 'income' &&
  !!suggestion?.category.business &&
  !vendor &&
  rows.every((row) => !row.client_id && !payerKey(row));
