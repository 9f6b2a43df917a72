import { useMemo, useState } from 'react';

import { Field, FieldRow } from '@/components/form';
import { Button, Card, CardHead, optionsOf, Segmented, SelectBox } from '@/components/ui';
import {
  dateOrderOf,
  INVOICE_FIELD_LABELS,
  type InvoiceField,
  type InvoiceMapping,
  type InvoiceTable,
} from '@bookkeeping/core/invoice-import';

const FIELDS = optionsOf(INVOICE_FIELD_LABELS);
const MAIN_FIELDS = 4;
const DATE_ORDERS = optionsOf({ month_first: 'Month first', day_first: 'Day first' });

interface ImportColumnsProps {
  table: InvoiceTable;
  mapping: InvoiceMapping;
  onChange: (mapping: InvoiceMapping) => void;
}

export function ImportColumns({ table, mapping, onChange }: ImportColumnsProps) {
  const [showsAll, setShowsAll] = useState(false);
  const { doubt } = useMemo(() => dateOrderOf(table, mapping.columns), [table, mapping.columns]);
  const options = [
    { value: undefined, label: 'Not in this file' },
    ...table.header.map((name, at) => ({
      value: at,
      label: name || `Column ${at + 1}`,
      hint: table.rows[0]?.cells[at]?.slice(0, 60),
    })),
  ];

  function choose(field: InvoiceField, column: number | undefined) {
    const columns = { ...mapping.columns, [field]: column };
    onChange({ columns, dateOrder: dateOrderOf(table, columns).order });
  }

  return (
    <Card form>
      <CardHead icon="grid-outline" title="Columns" hint="Guessed from the file’s headings" />
      <FieldRow>
        {(showsAll ? FIELDS : FIELDS.slice(0, MAIN_FIELDS)).map(({ value: field, label }) => (
          <Field key={field} inRow label={label}>
            <SelectBox
              label={label}
              options={options}
              value={mapping.columns[field]}
              onChange={(column) => choose(field, column)}
            />
          </Field>
        ))}
      </FieldRow>
      {!showsAll && (
        <Button small variant="tinted" label="Show all columns" onPress={() => setShowsAll(true)} />
      )}
      {doubt && (
        <Field label="Dates" doubtful hint="The file does not settle this. Check the dates below.">
          <Segmented
            label="Order of dates"
            options={DATE_ORDERS}
            value={mapping.dateOrder}
            onChange={(dateOrder) => onChange({ ...mapping, dateOrder })}
          />
        </Field>
      )}
    </Card>
  );
}
