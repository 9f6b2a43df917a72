import { NumberField, useSchemaForm } from '@/components/form';
import { Button, Sheet } from '@/components/ui';
import { useBooks } from '@/hooks/use-books';
import { useSave } from '@/hooks/use-save';
import { giveShare, movingParts, rowsWithShare, shareFormSchema } from '@bookkeeping/core/books';
import { countOf } from '@bookkeeping/core/model';

import type { BulkEditProps } from './bulk-edit';

export function ShareSheet({ entries, from, onSaved, onClose }: BulkEditProps) {
  const save = useSave();
  const parts = movingParts(useBooks('categories'), from);
  const { length } = rowsWithShare(entries, parts);
  const expenses = countOf(length, 'expense');
  const { control, handleSubmit, formState } = useSchemaForm(shareFormSchema, { business_pct: '' });

  const submit = handleSubmit(async ({ business_pct }) => {
    const done = `Set ${expenses} to ${business_pct}% business`;
    if (!(await save(giveShare(entries, business_pct, parts), done))) return;
    onClose();
    onSaved();
  });

  return (
    <Sheet title="How much is for business?" onClose={onClose}>
      <NumberField
        control={control}
        name="business_pct"
        label="Business share"
        hint={
          length < entries.length
            ? 'Income and personal spending have no share, and stay as they are.'
            : undefined
        }
        unit="%"
        autoFocus
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      <Button
        label={`Set for ${expenses}`}
        disabled={length === 0}
        busy={formState.isSubmitting}
        onPress={submit}
      />
    </Sheet>
  );
}
