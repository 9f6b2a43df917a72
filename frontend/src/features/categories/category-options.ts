import type { Option } from '@/components/ui';
import { describeCategory } from '@bookkeeping/core/books';
import type { Category, EntryType } from '@bookkeeping/core/model';

export const KIND_LABELS: Record<EntryType, string> = { expense: 'Expense', income: 'Income' };

/** A list of both kinds names each one's kind, since Personal and Transfer are in it twice. */
export function categoryOptions(categories: readonly Category[]): Option<string>[] {
  const isMixed = categories.some(({ kind }) => kind !== categories[0]?.kind);
  return categories.map((category) => ({
    value: category.id,
    label: category.name,
    hint: [
      isMixed && KIND_LABELS[category.kind],
      (category.archived || category.deleted_at) && 'Archived',
      describeCategory(category),
    ]
      .filter(Boolean)
      .join(' · '),
  }));
}
