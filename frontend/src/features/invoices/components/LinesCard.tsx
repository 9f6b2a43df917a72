import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { AmountField, FieldRow, NumberField, TextField } from '@/components/form';
import { Button, Card, Divider, FigureLine, IconButton, Notice, Text } from '@/components/ui';
import { BLANK_LINE, typedTotals } from '@bookkeeping/core/invoices';
import { formatMoney, MAX_INVOICE_LINES } from '@bookkeeping/core/model';

import type { EditorPartProps, InvoiceControl } from './invoice-control';

export function LinesCard({ control, opened }: EditorPartProps) {
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const importedTax = opened?.imported_tax_cents;

  return (
    <Card form>
      {fields.map(({ id }, index) => (
        <LineFields
          key={id}
          control={control}
          index={index}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      <Button
        small
        variant="tinted"
        icon="add"
        label="Add a line"
        disabled={fields.length >= MAX_INVOICE_LINES}
        onPress={() => append(BLANK_LINE)}
      />
      <NumberField
        control={control}
        name="tax_pct"
        label="Sales tax"
        unit="%"
        placeholder="None"
        hint={
          importedTax
            ? `Imported with ${formatMoney(importedTax)} of sales tax. A rate replaces that.`
            : undefined
        }
      />
      <Totals control={control} opened={opened} />
    </Card>
  );
}

interface LineFieldsProps {
  control: InvoiceControl;
  index: number;
  onRemove?: () => void;
}

function LineFields({ control, index, onRemove }: LineFieldsProps) {
  const line = useWatch({ control, name: `lines.${index}` });
  const amount = typedTotals({ lines: [line], tax_pct: '' }).subtotal_cents;
  const name = `Line ${index + 1}`;

  return (
    <View role="group" aria-label={name} className="gap-3">
      <View className="min-h-6 flex-row items-center gap-2">
        <Text variant="eyebrow" className="flex-1">
          {name}
        </Text>
        <Text variant="amount">{formatMoney(amount)}</Text>
        {onRemove && (
          <IconButton
            label={`Remove line ${index + 1}`}
            icon="trash-outline"
            variant="neutral"
            onPress={onRemove}
          />
        )}
      </View>
      <TextField
        control={control}
        name={`lines.${index}.description`}
        label="Description"
        enterKeyHint="next"
        placeholder="What you did or sold"
        multiline={line.description.includes('\n')}
      />
      <FieldRow>
        <NumberField inRow control={control} name={`lines.${index}.qty`} label="Quantity" />
        <AmountField
          inRow
          signed
          control={control}
          name={`lines.${index}.unit_cents`}
          label="Unit price"
          hint={index > 0 && !line.unit_cents ? 'Negative for a discount.' : undefined}
        />
      </FieldRow>
      <View className="pt-1">
        <Divider />
      </View>
    </View>
  );
}

function Totals({ control, opened }: EditorPartProps) {
  const [lines, tax_pct] = useWatch({ control, name: ['lines', 'tax_pct'] });
  const error = useFormState({ control, name: 'lines' }).errors.lines;
  const problem = (error?.root ?? error)?.message;
  const totals = typedTotals({ lines, tax_pct }, opened);

  return (
    <View className="gap-2">
      {totals.tax_cents > 0 && (
        <>
          <FigureLine label="Subtotal" value={formatMoney(totals.subtotal_cents)} />
          <FigureLine label="Tax" value={formatMoney(totals.tax_cents)} />
        </>
      )}
      <FigureLine total label="Total" value={formatMoney(totals.total_cents)} />
      {problem && <Notice tone="negative" message={problem} />}
    </View>
  );
}
