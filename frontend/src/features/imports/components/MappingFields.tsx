import { useState } from 'react';

import { Field } from '@/components/form';
import { Button, optionsOf, SelectBox, Toggle } from '@/components/ui';
import {
  mappingProblem,
  OTHER_PROCESSOR,
  PROCESSOR_NAMES,
  withColumn,
  type Doubts,
  type Mapping,
  type StatementFile,
} from '@bookkeeping/core/files/statements';

import { ColumnFields, DateOrderField } from './table-fields';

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

interface MappingFieldsProps {
  file: StatementFile;
  mapping: Mapping;
  doubts: Doubts;
  onChange: (mapping: Mapping) => void;
}

export function MappingFields({ file, mapping, doubts, onChange }: MappingFieldsProps) {
  const [showsColumns, setShowsColumns] = useState(() => mappingProblem(file, mapping) !== null);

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
      <Toggle
        label="Flip the signs"
        hint="Switch this if money in and money out are swapped."
        value={mapping.flip_signs}
        onChange={(flip_signs) => onChange({ ...mapping, flip_signs })}
      />
      {showsColumns && (
        <ColumnFields
          roles={ROLES}
          columns={file.columns}
          value={mapping.columns}
          onChange={(role, column) => onChange(withColumn(mapping, role, column))}
        />
      )}
      {(showsColumns || doubts.date_order) && (
        <DateOrderField
          value={mapping.date_order}
          doubt={doubts.date_order}
          onChange={(date_order) => onChange({ ...mapping, date_order })}
        />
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
