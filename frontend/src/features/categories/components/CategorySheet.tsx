import type { ReactNode } from 'react';

import { TextField, useCloseGuard, useSchemaForm } from '@/components/form';
import { Button, Sheet, Text } from '@/components/ui';
import { useBooks } from '@/hooks/use-books';
import { useSave } from '@/hooks/use-save';
import {
  blankCategoryValues,
  categoryFormSchema,
  categoryValues,
  describeCategory,
  isFixedCategory,
  newCategory,
} from '@bookkeeping/core/books';
import type { Category, EntryType } from '@bookkeeping/core/model';

import { TaxTreatmentFields } from './TaxTreatmentFields';

interface CategorySheetProps {
  kind: EntryType;
  /** The category to edit. Without it, the sheet adds one. */
  opened?: Category;
  onSaved?: (id: string) => void;
  onClose: () => void;
  /** Further actions. They are put away while there are unsaved changes, which they would drop. */
  children?: ReactNode;
}

export function CategorySheet({ kind, opened, onSaved, onClose, children }: CategorySheetProps) {
  const books = useBooks('categories');
  const save = useSave();
  const form = useSchemaForm(
    categoryFormSchema(books, opened),
    opened ? categoryValues(opened) : blankCategoryValues(kind),
  );
  const { isDirty, isSubmitting } = form.formState;
  const close = useCloseGuard(isDirty, onClose);

  const submit = form.handleSubmit(async (fields) => {
    const category = opened ? { ...opened, ...fields } : newCategory(books, fields);
    if (!(await save({ categories: [category] }, 'Category saved'))) return;
    onClose();
    onSaved?.(category.id);
  });

  return (
    <Sheet title={opened ? 'Edit category' : `New ${kind} category`} onClose={close}>
      <TextField
        control={form.control}
        name="name"
        label="Name"
        autoFocus={!opened}
        onSubmitEditing={() => submit()}
      />
      {opened && isFixedCategory(opened.id) ? (
        <Text color="muted">
          {describeCategory(opened)}. The books rely on this category, so only its name can change.
        </Text>
      ) : (
        <TaxTreatmentFields form={form} isNew={!opened} />
      )}
      <Button label="Save category" busy={isSubmitting} onPress={submit} />
      {!isDirty && children}
    </Sheet>
  );
}
