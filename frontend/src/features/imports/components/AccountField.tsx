import { View } from 'react-native';

import { Field } from '@/components/form';
import { Chip, TextBox } from '@/components/ui';
import { useRows } from '@/hooks/use-books';
import { accountNames } from '@bookkeeping/core/books/imports';
import { OTHER_PROCESSOR } from '@bookkeeping/core/files/statements';
import { field } from '@bookkeeping/core/model';

interface AccountFieldProps {
  value: string;
  source: string;
  /** Whether the file is read as this account's last one was. */
  isRemembered: boolean;
  onChange: (account: string) => void;
}

export function AccountField({ value, source, isRemembered, onChange }: AccountFieldProps) {
  const names = accountNames(useRows('imports'));
  const advice =
    source === OTHER_PROCESSOR
      ? 'Name this processor as your bank does, so that its payouts count once.'
      : 'Give each account a name of its own.';
  return (
    <Field
      label="Account"
      hint={
        isRemembered
          ? 'Read like this account’s last file. For another account, type its name.'
          : advice
      }
      error={value.trim() ? undefined : advice}
    >
      <TextBox
        label="Account"
        value={value}
        maxLength={field.TEXT_LIMITS.name}
        onChangeText={onChange}
      />
      {names.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {names.map((name) => (
            <Chip key={name} label={name} active={name === value} onPress={() => onChange(name)} />
          ))}
        </View>
      )}
    </Field>
  );
}
