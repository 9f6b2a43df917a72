import { useWatch } from 'react-hook-form';

import {
  NumberField,
  TextField,
  ToggleField,
  useCloseGuard,
  useSchemaForm,
} from '@/components/form';
import { Button, Sheet } from '@/components/ui';
import { CategoryField } from '@/features/categories';
import { useBooksStore, useRow } from '@/hooks/use-books';
import { ledgerIn, useLedger } from '@/hooks/use-ledger';
import { useConfirmedDelete, useSave } from '@/hooks/use-save';
import { nowInstant } from '@/services/clock';
import { newId } from '@/services/ids';
import { dropRules, ruleFormSchema, saveRule } from '@bookkeeping/core/books/review';
import { countEntries, type Rule } from '@bookkeeping/core/model';

export function RuleSheet({ rule, onClose }: { rule?: Rule; onClose: () => void }) {
  const books = useLedger('categories', 'rules');
  const save = useSave();
  const store = useBooksStore();
  const deleteIfConfirmed = useConfirmedDelete();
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
    const { changes, refiled } = saveRule(books, draft, { earlier, now: nowInstant() });
    const moved = earlier ? `, and ${countEntries(refiled)} filed` : '';
    if (await save(changes, `Rule saved${moved}`)) onClose();
  });

  async function deleteRule(deleted: Rule) {
    const plan = (now: string) => dropRules({ ledger: ledgerIn(store) }, [deleted], now);
    const consequence = 'The entries that it filed stay as they are.';
    if (await deleteIfConfirmed(1, 'rule', plan, consequence)) onClose();
  }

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
        <Button label="Delete rule" variant="destructive" onPress={() => deleteRule(rule)} />
      )}
    </Sheet>
  );
}
