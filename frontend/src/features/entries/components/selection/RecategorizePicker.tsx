import { CategoryPicker } from '@/features/categories';
import { useBooksStore } from '@/hooks/use-books';
import { useSave } from '@/hooks/use-save';
import { movingParts, recategorize } from '@bookkeeping/core/books';
import { countEntries, type Category } from '@bookkeeping/core/model';

import type { BulkEditProps } from './bulk-edit';

export function RecategorizePicker({ entries, from, onSaved, onClose }: BulkEditProps) {
  const store = useBooksStore();
  const save = useSave();
  const kinds = [...new Set(entries.map((entry) => entry.type))];

  const move = async (category: Category) => {
    const before = entries.filter((entry) => entry.type === category.kind);
    const parts = movingParts({ categories: store.rows('categories') }, from);
    const left = entries.length - before.length;
    const moved = `Moved ${countEntries(before.length)} to ${category.name}${left ? `; ${left} of the other type stayed` : ''}`;
    if (await save(recategorize(before, category, parts), moved)) onSaved();
  };

  return (
    <CategoryPicker
      title={`Move ${countEntries(entries.length)} to`}
      kind={kinds.length === 1 ? kinds[0] : undefined}
      onPick={move}
      onClose={onClose}
    />
  );
}
