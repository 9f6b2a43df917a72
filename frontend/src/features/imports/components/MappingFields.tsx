import { useState } from 'react';

import { Field, FieldRow } from '@/components/form';
import { Button, Notice, optionsOf, Segmented, SelectBox, Toggle } from '@/components/ui';
import {
  mappingProblem,
  OTHER_PROCESSOR,
  PROCESSOR_NAMES,
  withColumn,
  type Doubts,
  type Mapping,
  type StatementFile,
} from '@bookkeeping/core/imports';

const SOURCES = [
  { value: 'bank', label: 'Bank account' },
  { value: 'card', label: 'Credit card' },
  ...[...PROCESSOR_NAMES, OTHER_PROCESSOR].map((name) => ({ value: name, label: name })),
];
const ROLES = optionsOf({
  date: 'Date',
  description: 'Description',
  amount: 'Amount',
  fee: 'Fee',
  in: 'Money in',
  out: 'Money out',
});
const DATE_ORDERS = optionsOf({ month_first: 'Month first', day_first: 'Day first' });

interface MappingFieldsProps {
  file: StatementFile;
  mapping: Mapping;
  doubts: Doubts;
  onChange: (mapping: Mapping) => void;
}

export function MappingFields({ file, mapping, doubts, onChange }: MappingFieldsProps) {
  const [showsColumns, setShowsColumns] = useState(() => mappingProblem(file, mapping) !== null);
  const columns = [
    { value: undefined, label: 'Not in this file' },
    ...file.columns.map(({ name, example }, at) => ({
      value: at,
      label: name,
      hint: example.slice(0, 60),
    })),
  ];

  return (
    <>
      <Field label="Kind of account">
        <SelectBox
          label="Kind of account"
          options={SOURCES}
          value={mapping.source}
          onChange={(source) => onChange({ ...mapping, source })}
        />
      </Field>
      {doubts.flip_signs && <Notice tone="caution" message={doubts.flip_signs} />}
      <Toggle
        label="Flip the signs"
        hint="Switch this if money in and money out are swapped."
        value={mapping.flip_signs}
        onChange={(flip_signs) => onChange({ ...mapping, flip_signs })}
      />
      {(showsColumns || doubts.date_order) && (
        <Field
          label="Order of dates"
          doubtful={Boolean(doubts.date_order)}
          hint={doubts.date_order}
        >
          <Segmented
            label="Order of dates"
            options={DATE_ORDERS}
            value={mapping.date_order}
            onChange={(date_order) => onChange({ ...mapping, date_order })}
          />
        </Field>
      )}
      {showsColumns && (
        <FieldRow>
          {ROLES.map(({ value: role, label }) => (
            <Field key={role} inRow label={label}>
              <SelectBox
                label={label}
                options={columns}
                value={mapping.columns[role]}
                onChange={(column) => onChange(withColumn(mapping, role, column))}
              />
            </Field>
          ))}
        </FieldRow>
      )}
      {!showsColumns && file.columns.length > 0 && (
        <Button
          small
          variant="tinted"
          label="Correct the columns"
          onPress={() => setShowsColumns(true)}
        />
      )}
    </>
  );
}
