import { useWatch } from 'react-hook-form';

import {
  NumberField,
  TextField,
  ToggleField,
  useCloseGuard,
  useSchemaForm,
} from '@/components/form';
import { Button, Sheet } from '@/components/ui';
import { CategoryField } from '@/features/categories/components/CategoryField';
import { useRow } from '@/hooks/use-books';
import { useLedger } from '@/hooks/use-ledger';
import { useSave, useDelete } from '@/hooks/use-save';
import { nowInstant } from '@/services/clock';
import { newId } from '@/services/ids';
import { applyRule, keepFiledBy, ruleFormSchema } from '@bookkeeping/core/books/review';
import { countEntries, type Rule } from '@bookkeeping/core/model';

export function RuleSheet({ rule, onClose }: { rule?: Rule; onClose: () => void }) {
  const books = useLedger('categories', 'rules');
  const save = useSave();
  const kept = () => (rule ? keepFiledBy(books, rule.id) : {});
  const remove = useDelete('rules', (rules) => ({ ...kept(), rules }));
  const { control, handleSubmit, formState } = useSchemaForm(ruleFormSchema, {
    contains: rule?.contains ?? '',
    category_id: rule?.category_id ?? '',
    business_pct: String(rule?.business_pct ?? 100),
    earlier: false,
  });
  const close = useCloseGuard(formState.isDirty, onClose);
  const isIncome =
    useRow('categories', useWatch({ control, name: 'category_id' }))?.kind === 'income';

  const submit = handleSubmit(async ({ earlier, ...fields }) => {
    const business_pct = isIncome ? 100 : fields.business_pct;
    const draft = { ...(rule ?? { id: newId() }), ...fields, business_pct };
    const applied = earlier && applyRule(books, draft, nowInstant());
    const moved = applied ? `, and ${countEntries(applied.count)} filed` : '';
    const changes = { ...(applied ? applied.changes : kept()), rules: [draft] };
    if (await save(changes, `Rule saved${moved}`)) onClose();
  });

  return (
    <Sheet title={rule ? 'Edit rule' : 'New rule'} onClose={close}>
      <TextField
        control={control}
        name="contains"
        label="Vendor or payer contains"
        hint="Whole words, in any letter case."
      />
      <CategoryField control={control} name="category_id" label="Category" />
      {!isIncome && (
        <NumberField control={control} name="business_pct" label="Business share" unit="%" />
      )}
      <ToggleField
        control={control}
        name="earlier"
        label="Apply to earlier entries"
        hint="In every year. Transfers, splits and invoice payments stay as they are."
      />
      <Button label="Save rule" busy={formState.isSubmitting} onPress={submit} />
      {rule && (
        <Button
          label="Delete rule"
          variant="destructive"
          onPress={async () =>
            (await remove([rule], 'rule', 'The entries that it filed stay as they are.')) &&
            onClose()
          }
        />
      )}
    </Sheet>
  );
}
