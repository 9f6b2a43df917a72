import { useMemo, useState } from 'react';

import { Button, Card, CardHead, optionsOf } from '@/components/ui';
import { ColumnFields, DateOrderField } from '@/features/imports';
import {
  dateOrderOf,
  INVOICE_FIELD_LABELS,
  type InvoiceField,
  type InvoiceMapping,
  type InvoiceTable,
} from '@bookkeeping/core/files/invoices';
import { columnSamples } from '@bookkeeping/core/files/tables';

const FIELDS = optionsOf(INVOICE_FIELD_LABELS);
const MAIN_FIELDS = 4;

interface ColumnsCardProps {
  table: InvoiceTable;
  mapping: InvoiceMapping;
  onChange: (mapping: InvoiceMapping) => void;
}

export function ColumnsCard({ table, mapping, onChange }: ColumnsCardProps) {
  const [showsAll, setShowsAll] = useState(false);
  const { doubt } = useMemo(() => dateOrderOf(table, mapping.columns), [table, mapping.columns]);
  const samples = useMemo(() => columnSamples(table), [table]);

  function choose(field: InvoiceField, column: number | undefined) {
    const columns = { ...mapping.columns, [field]: column };
    onChange({ columns, dateOrder: dateOrderOf(table, columns).order });
  }

  return (
    <Card form>
      <CardHead icon="grid-outline" title="Columns" hint="Guessed from the file’s headings" />
      <ColumnFields
        roles={showsAll ? FIELDS : FIELDS.slice(0, MAIN_FIELDS)}
        columns={samples}
        value={mapping.columns}
        onChange={choose}
      />
      {!showsAll && (
        <Button small variant="tinted" label="Show all columns" onPress={() => setShowsAll(true)} />
      )}
      {doubt && (
        <DateOrderField
          value={mapping.dateOrder}
          doubt={doubt}
          onChange={(dateOrder) => onChange({ ...mapping, dateOrder })}
        />
      )}
    </Card>
  );
}
