import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { NumberField, ToggleField, useCloseGuard, useSchemaForm } from '@/components/form';
import { Button, ListRow, RowGroup, Sheet, Tick } from '@/components/ui';
import { CategoryField } from '@/features/categories';
import { openEntry, useSelection } from '@/features/entries';
import { useRow } from '@/hooks/use-books';
import { useLedger } from '@/hooks/use-ledger';
import { usePaged } from '@/hooks/use-paged';
import { nowInstant } from '@/services/clock';
import { newId } from '@/services/ids';
import type { LedgerRow } from '@bookkeeping/core/books';
import { filingFormSchema, saveRule, type Filing } from '@bookkeeping/core/books/review';
import { privateFiling } from '@bookkeeping/core/books/suggestions';
import { countOf, formatDay } from '@bookkeeping/core/model';

import { useFiling } from '../hooks/use-filing';
import { amountProps } from '../words';

interface RowsSheetProps {
  title: string;
  rows: readonly [LedgerRow, ...LedgerRow[]];
  /** What the form starts on. */
  filing: Filing | null;
  /** The words for a rule, where one may be made. */
  vendor?: string | null;
  onClose: () => void;
}

/** Files all of some rows, or those that are picked out, with a share or a rule. */
export function RowsSheet({ title, rows, filing, vendor, onClose }: RowsSheetProps) {
  const [{ type }] = rows;
  const books = useLedger('categories', 'rules');
  const file = useFiling();
  const [shown, more] = usePaged(rows, 'rows', 60);
  const { entries: picked, has, mark } = useSelection(rows);
  const chosen = picked.length > 0 ? picked : rows;
  const ruleWords = chosen.length === rows.length && vendor;

  const { control, handleSubmit, getValues, formState } = useSchemaForm(filingFormSchema, {
    category_id: filing?.category.id ?? '',
    business_pct: String(filing?.business_pct ?? 100),
    always: false,
  });
  const category = useRow('categories', useWatch({ control, name: 'category_id' }));
  const hasShare = type === 'expense' && category?.business;
  const personal = privateFiling(books, { type });

  async function fileAs(answer: Filing) {
    const rule = ruleWords &&
      getValues('always') && {
        id: newId(),
        contains: ruleWords,
        category_id: answer.category.id,
        business_pct: answer.business_pct,
      };
    const also = rule ? saveRule(books, rule, { now: nowInstant() }).changes : {};
    if (await file([{ rows: chosen, filing: answer }], also)) onClose();
  }
  const submit = handleSubmit(
    ({ business_pct }) =>
      category && fileAs({ category, business_pct: hasShare ? business_pct : 100 }),
  );

  function openRow() {
    onClose();
    openEntry(picked[0] ?? rows[0]);
  }

  return (
    <Sheet
      title={title}
      onClose={useCloseGuard(formState.isDirty || picked.length > 1, onClose)}
      footer={
        <View className="flex-row flex-wrap gap-2">
          {chosen.length === 1 && (
            <Button variant="plain" label="Edit" aria-label="Edit this row" onPress={openRow} />
          )}
          {personal && (
            <Button
              variant="neutral"
              label={personal.category.name}
              onPress={() => fileAs(personal)}
            />
          )}
          <Button
            className="grow"
            label={`File ${countOf(chosen.length, 'row')}`}
            busy={formState.isSubmitting}
            onPress={submit}
          />
        </View>
      }
    >
      <CategoryField control={control} name="category_id" label="Category" kind={type} />
      {hasShare && (
        <NumberField control={control} name="business_pct" label="Business share" unit="%" />
      )}
      <RowGroup label={rows.length > 1 ? 'Tick rows to file only those' : undefined}>
        {shown.map((row) => (
          <ListRow
            key={row.id}
            title={formatDay(row.date)}
            subtitle={[row.note, row.line?.text ?? row.vendor, row.line?.account.name]
              .filter(Boolean)
              .join(' · ')}
            {...amountProps([row])}
            {...(rows.length > 1 && {
              role: 'checkbox',
              'aria-checked': has(row),
              trailing: <Tick checked={has(row)} />,
              onPress: () => mark([row], !has(row)),
            })}
          />
        ))}
      </RowGroup>
      {more}
      {ruleWords ? (
        <ToggleField
          control={control}
          name="always"
          label={`Always file ${ruleWords} this way`}
          hint="Makes a rule, so that its rows no longer wait for review."
        />
      ) : null}
    </Sheet>
  );
}
