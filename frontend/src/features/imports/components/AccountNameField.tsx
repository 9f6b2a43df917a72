import { View } from 'react-native';

import { Field } from '@/components/form';
import { Chip, TextBox } from '@/components/ui';
import { useLedger } from '@/hooks/use-ledger';
import { listAccounts } from '@bookkeeping/core/books';
import type { ReadBatchFile } from '@bookkeeping/core/books/batch';
import { field } from '@bookkeeping/core/model';

interface AccountNameFieldProps {
  label: string;
  hint?: string;
  /** Their accounts are offered beside those of the books. */
  files: readonly ReadBatchFile[];
  value: string;
  onChange: (name: string) => void;
}

export function AccountNameField({ label, hint, files, value, onChange }: AccountNameFieldProps) {
  const names = new Set([
    ...listAccounts(useLedger().ledger).map(({ name }) => name),
    ...files.flatMap(({ parts }) => parts.flatMap(({ account_name }) => account_name || [])),
  ]);

  return (
    <Field label={label} hint={hint}>
      <TextBox
        label={label}
        value={value}
        maxLength={field.TEXT_LIMITS.name}
        onChangeText={onChange}
      />
      {[...names].some((name) => name !== value) && (
        <View className="flex-row flex-wrap gap-2">
          {[...names].map((name) => (
            <Chip key={name} label={name} active={name === value} onPress={() => onChange(name)} />
          ))}
        </View>
      )}
    </Field>
  );
}
