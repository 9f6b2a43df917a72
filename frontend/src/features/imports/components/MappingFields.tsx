import { useState } from 'react';

import { Field } from '@/components/form';
import { Button, optionsOf, SelectBox, Toggle } from '@/components/ui';
import type { ReadBatchFile } from '@bookkeeping/core/books/batch';
import type { Answers } from '@bookkeeping/core/files/statements';

import { ColumnFields, DateOrderField } from './table-fields';

const KINDS = optionsOf({
  bank: 'Bank account',
  card: 'Credit card',
  processor: 'Payment processor or platform',
  cash: 'Cash',
});
const ROLES = optionsOf({
  date: 'Date',
  description: 'Description',
  amount: 'Amount',
  fee: 'Fee',
  in: 'Money in',
  out: 'Money out',
});

interface MappingFieldsProps {
  file: ReadBatchFile;
  /** Whether the columns show at once. */
  startsOpen: boolean;
  onAnswer: (answer: Answers) => void;
}

/** How a file was read, for a user who wants to correct it. */
export function MappingFields({ file, startsOpen, onAnswer }: MappingFieldsProps) {
  const { columns, layout } = file.content;
  const { statements, used, mapping } = file.read;
  // A PDF's signs are proved, or else they were asked about.
  const canFlip = layout !== 'pdf' || mapping.flip_signs !== undefined;
  const hasColumns = columns.length > 0;
  const [showsColumns, setShowsColumns] = useState(hasColumns && startsOpen);

  return (
    <>
      {statements.length === 1 && (
        <Field label="Kind of account">
          <SelectBox
            label="Kind of account"
            options={KINDS}
            value={statements[0]?.account.kind}
            onChange={(kind) => onAnswer({ kind })}
          />
        </Field>
      )}
      {canFlip && (
        <Toggle
          label="Flip the signs"
          hint="Switch this if money in and money out are swapped."
          value={used.flip_signs}
          onChange={(flip_signs) => onAnswer({ flip_signs })}
        />
      )}
      {showsColumns && (
        <>
          <ColumnFields
            roles={ROLES}
            columns={columns}
            value={used.columns}
            onChange={(role, column) => onAnswer({ columns: { [role]: column ?? null } })}
          />
          <DateOrderField
            value={used.date_order}
            doubt={null}
            onChange={(date_order) => onAnswer({ date_order })}
          />
        </>
      )}
      {!showsColumns && hasColumns && (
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
