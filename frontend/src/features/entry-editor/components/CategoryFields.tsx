import { useEffect, useRef, type ReactNode } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { AmountField, FieldRow, NumberField } from '@/components/form';
import { Button, IconButton, Text } from '@/components/ui';
import { CategoryField } from '@/features/categories';
import { useReveal } from '@/services/keyboard';
import { useRoomForText } from '@/theme/use-theme';
import { describeUnassigned, nextPart, unassignedCents } from '@bookkeeping/core/books';
import type { EntryType } from '@bookkeeping/core/model';

import type { EntryForm } from '../hooks/use-entry-form';

interface CategoryFieldsProps {
  form: EntryForm;
  type: EntryType;
}

/** One category and business share, or several when the entry is split. */
export function CategoryFields({ form, type }: CategoryFieldsProps) {
  const { control, getValues, setValue } = form;
  const parts = useFieldArray({ control, name: 'splits' });

  const split = () => {
    const { category_id, business_pct } = getValues();
    const blank = { amount: '', category_id: '', business_pct: '100' };
    parts.replace([{ ...blank, category_id, business_pct }, blank]);
  };

  const removePart = (index: number) => {
    const [only, ...others] = getValues('splits').filter((_part, at) => at !== index);
    if (!only || others.length > 0) return parts.remove(index);
    setValue('category_id', only.category_id);
    setValue('business_pct', only.business_pct);
    parts.replace([]);
  };

  if (parts.fields.length === 0) {
    return (
      <View className="gap-1">
        <View className="flex-row flex-wrap gap-x-3 gap-y-4">
          <View className="min-w-[180px] flex-1">
            <CategoryField control={control} name="category_id" label="Category" kind={type} />
          </View>
          {type === 'expense' && (
            <ShareColumn>
              <NumberField control={control} name="business_pct" label="Business share" unit="%" />
            </ShareColumn>
          )}
        </View>
        <Button
          small
          label="Split into parts"
          icon="git-branch-outline"
          variant="plain"
          className="-mb-2 -ml-3 self-start"
          onPress={split}
        />
      </View>
    );
  }

  return (
    <View className="gap-2">
      {parts.fields.map(({ id }, index) => (
        <View key={id} className="gap-3 rounded-row border border-line p-3">
          <View className="flex-row items-start gap-1">
            <CategoryField
              control={control}
              name={`splits.${index}.category_id`}
              label={`Part ${index + 1} category`}
              kind={type}
              inRow
            />
            <IconButton
              label={`Remove part ${index + 1}`}
              icon="close"
              className="mt-[26px]"
              onPress={() => removePart(index)}
            />
          </View>
          <FieldRow>
            <AmountField
              control={control}
              name={`splits.${index}.amount`}
              label={`Part ${index + 1} amount`}
              inRow
            />
            {type === 'expense' && (
              <ShareColumn>
                <NumberField
                  control={control}
                  name={`splits.${index}.business_pct`}
                  label={`Part ${index + 1} share`}
                  unit="%"
                />
              </ShareColumn>
            )}
          </FieldRow>
        </View>
      ))}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Button
          small
          label="Add a part"
          icon="add"
          variant="tinted"
          onPress={() => parts.append(nextPart(getValues()))}
        />
        <Unassigned form={form} />
      </View>
    </View>
  );
}

/** How far the parts are from the amount, with one press to give the rest to an empty part. */
function Unassigned({ form: { control, setValue } }: { form: EntryForm }) {
  const [amount, splits] = useWatch({ control, name: ['amount', 'splits'] });
  const { isSubmitted, submitCount, errors } = useFormState({ control });
  const message = useRef<View>(null);
  const reveal = useReveal();
  // This error belongs to no one field, so the form focuses none.
  const isRefused = Boolean(errors.splits?.root ?? errors.splits?.message);
  useEffect(() => {
    if (isRefused) reveal(message.current);
  }, [isRefused, submitCount, reveal]);

  const cents = unassignedCents({ amount, splits });
  const empty = splits.filter((part) => part.amount === '');

  if (cents > 0 && empty.length === 1) {
    const index = splits.findIndex((part) => part.amount === '');
    const rest = nextPart({ amount, splits }).amount;
    return (
      <Button
        small
        label={`Put $${rest} in part ${index + 1}`}
        variant="plain"
        onPress={() => setValue(`splits.${index}.amount`, rest, { shouldValidate: isSubmitted })}
      />
    );
  }
  if (cents === 0) return null;
  return (
    <View ref={message} collapsable={false}>
      <Text variant="label" color={isSubmitted ? 'negative' : 'caution-ink'} aria-live="polite">
        {describeUnassigned(cents)}
      </Text>
    </View>
  );
}

function ShareColumn({ children }: { children: ReactNode }) {
  return (
    <View className="w-0" style={useRoomForText(108)}>
      {children}
    </View>
  );
}
