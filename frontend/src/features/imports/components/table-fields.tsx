import { Field, FieldRow } from '@/components/form';
import { optionsOf, Segmented, SelectBox, type Option } from '@/components/ui';
import type { Columns, ColumnSample, DateOrder } from '@bookkeeping/core/files/tables';

const DATE_ORDERS = optionsOf({ month_first: 'Month first', day_first: 'Day first' });

interface ColumnFieldsProps<Role extends string> {
  roles: readonly Option<Role>[];
  columns: readonly ColumnSample[];
  value: Columns<Role>;
  onChange: (role: Role, column: number | undefined) => void;
}

/** Which of a file's columns holds what. */
export function ColumnFields<Role extends string>({
  roles,
  columns,
  value,
  onChange,
}: ColumnFieldsProps<Role>) {
  const options = [
    { value: undefined, label: 'None' },
    ...columns.map(({ name, example }, at) => ({ value: at, label: name, hint: example })),
  ];
  return (
    <FieldRow>
      {roles.map(({ value: role, label }) => (
        <Field key={role} inRow label={label}>
          <SelectBox
            label={label}
            options={options}
            value={value[role]}
            onChange={(column) => onChange(role, column)}
          />
        </Field>
      ))}
    </FieldRow>
  );
}

interface DateOrderFieldProps {
  value: DateOrder;
  doubt: string | null | undefined;
  onChange: (order: DateOrder) => void;
}

export function DateOrderField({ doubt, ...choice }: DateOrderFieldProps) {
  return (
    <Field label="Order of dates" doubtful={Boolean(doubt)} hint={doubt ?? undefined}>
      <Segmented label="Order of dates" options={DATE_ORDERS} {...choice} />
    </Field>
  );
}
