import { useState } from 'react';
import { View } from 'react-native';

import { Field } from '@/components/form';
import { Button, FigureLine, SelectBox, Sheet } from '@/components/ui';
import type { BatchFile, Part } from '@bookkeeping/core/books/batch';
import { countOf, formatDay, formatMovement } from '@bookkeeping/core/model';

import { AccountNameField } from './AccountNameField';
import { MappingFields } from './MappingFields';
import type { Batch } from '../hooks/use-batch';

const EXAMPLES = 3;

/** Some files, and the parts of them that go into one account. A file that gives no rows has none. */
export interface Correcting {
  files: readonly BatchFile[];
  parts: readonly Part[];
}

interface CorrectionSheetProps extends Correcting {
  batch: Batch;
  onLeaveOut: (fileIds: string[]) => void;
  onClose: () => void;
}

/** Changes where some files go and how they are read: all of them, or one. */
export function CorrectionSheet({ batch, onLeaveOut, onClose, ...opened }: CorrectionSheetProps) {
  const firstName = opened.parts[0]?.account_name ?? '';
  const [name, setName] = useState(firstName);
  const [onlyId, setOnlyId] = useState<string>();

  const all = batch.files.filter(({ id }) => opened.files.some((file) => file.id === id));
  const files = all.filter(({ id }) => id === (onlyId ?? id));
  const parts = files
    .flatMap((file) => file.parts)
    .filter(({ id }) => !firstName || opened.parts.some((part) => part.id === id));
  const [file] = files;
  const examples = parts[0]?.statement.lines.slice(0, EXAMPLES);

  function finish() {
    if (name.trim() && name !== firstName)
      batch.rename(
        parts.map(({ id }) => id),
        name,
      );
    onClose();
  }

  return (
    <Sheet title={firstName || 'Correct the columns'} onClose={finish}>
      {all.length > 1 && (
        <Field label="Files to change">
          <SelectBox
            label="Files to change"
            options={[
              { value: undefined, label: `All ${countOf(all.length, 'file')}` },
              ...all.map(({ id, name: label }) => ({ value: id, label })),
            ]}
            value={onlyId}
            onChange={setOnlyId}
          />
        </Field>
      )}
      {firstName ? (
        <AccountNameField label="Account" files={batch.files} value={name} onChange={setName} />
      ) : null}
      {file && (
        <MappingFields
          file={file}
          startsOpen={!firstName}
          onAnswer={(answer) => batch.correct(files, answer)}
        />
      )}
      {examples && (
        <View className="gap-2 rounded-field bg-sunken px-4 py-3">
          {examples.map(({ date, description, amount_cents }, at) => (
            <FigureLine
              key={at}
              label={description || 'No description'}
              hint={formatDay(date)}
              value={formatMovement(amount_cents)}
            />
          ))}
        </View>
      )}
      <Button label="Done" onPress={finish} />
      <Button
        small
        variant="plain"
        label={files.length > 1 ? 'Leave these files out' : 'Leave this file out'}
        onPress={() => {
          onLeaveOut(files.map(({ id }) => id));
          onClose();
        }}
      />
    </Sheet>
  );
}
