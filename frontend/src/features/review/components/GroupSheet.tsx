import { router } from 'expo-router';

import { NumberField, ToggleField, useCloseGuard, useSchemaForm } from '@/components/form';
import { Button, ListRow, RowGroup, Sheet } from '@/components/ui';
import { CategoryField } from '@/features/categories/components/CategoryField';
import { useBooksStore } from '@/hooks/use-books';
import { usePaged } from '@/hooks/use-paged';
import { filingFormSchema } from '@bookkeeping/core/books/review';
import type { ReviewGroup } from '@bookkeeping/core/books/suggestions';
import { countOf, formatDay } from '@bookkeeping/core/model';

import { useFileGroup } from '../hooks/use-file-group';
import { amountProps } from '../words';

/** Files a vendor with a business share or a rule, and leads to each of its rows. */
export function GroupSheet({ group, onClose }: { group: ReviewGroup; onClose: () => void }) {
  const { type, rows } = group;
  const suggestion = group.suggestion ?? group.ifBusiness;
  const store = useBooksStore();
  const file = useFileGroup();
  const [shown, more] = usePaged(rows, 'rows');
  const { control, handleSubmit, formState } = useSchemaForm(filingFormSchema, {
    category_id: suggestion?.category.id ?? '',
    business_pct: String(suggestion?.business_pct ?? 100),
    always: false,
  });
  const close = useCloseGuard(formState.isDirty, onClose);

  const submit = handleSubmit(async ({ category_id, business_pct, always }) => {
    const category = store.find('categories', category_id);
    if (category && (await file(group, { category, business_pct }, always))) onClose();
  });

  const openEntry = (id: string) => {
    onClose();
    router.push(`/entries/${id}`);
  };

  return (
    <Sheet title={group.name} onClose={close}>
      <CategoryField control={control} name="category_id" label="Category" kind={type} />
      {type === 'expense' && (
        <NumberField control={control} name="business_pct" label="Business share" unit="%" />
      )}
      {group.vendor ? (
        <ToggleField
          control={control}
          name="always"
          label="Always file this vendor here"
          hint="Later imports follow this rule."
        />
      ) : null}
      <Button
        label={`File ${countOf(rows.length, 'row')}`}
        busy={formState.isSubmitting}
        onPress={submit}
      />
      <RowGroup label="Or open one row">
        {shown.map(({ id, date, note, line, refund, amount_cents }) => (
          <ListRow
            key={id}
            title={formatDay(date)}
            subtitle={[line?.account.name, note ?? line?.text].filter(Boolean).join(' · ')}
            {...amountProps(type, refund ? -amount_cents : amount_cents)}
            onPress={() => openEntry(id)}
          />
        ))}
      </RowGroup>
      {more}
    </Sheet>
  );
}
