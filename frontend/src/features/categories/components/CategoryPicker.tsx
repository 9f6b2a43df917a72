import { useState } from 'react';

import { Button, OptionSheet } from '@/components/ui';
import { useBooks, useBooksStore } from '@/hooks/use-books';
import { choosableCategories } from '@bookkeeping/core/books';
import type { Category, EntryType } from '@bookkeeping/core/model';

import { categoryOptions } from '../category-options';
import { CategorySheet } from './CategorySheet';

interface CategoryPickerProps {
  /** Both kinds are offered without it. */
  kind?: EntryType;
  title?: string;
  value?: string;
  onPick: (category: Category) => void;
  onClose: () => void;
}

/** Chooses a category, or adds the one that is missing. It is open for as long as it is mounted. */
export function CategoryPicker({
  kind,
  title = 'Category',
  value,
  onPick,
  onClose,
}: CategoryPickerProps) {
  const store = useBooksStore();
  const books = useBooks('categories');
  const [adding, setAdding] = useState(false);

  const pick = (id: string) => {
    const category = store.find('categories', id);
    if (category) onPick(category);
  };

  return adding ? (
    <CategorySheet kind={kind ?? 'expense'} onSaved={pick} onClose={onClose} />
  ) : (
    <OptionSheet
      label={title}
      options={categoryOptions(choosableCategories(books, kind, value))}
      value={value}
      onChange={pick}
      onClose={onClose}
      footer={
        <Button label="New category" icon="add" variant="tinted" onPress={() => setAdding(true)} />
      }
    />
  );
}
