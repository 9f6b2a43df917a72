import { View } from 'react-native';

import { Field } from '@/components/form';
import { Chip, TextBox } from '@/components/ui';
import { useRows } from '@/hooks/use-books';
import { accountNames } from '@bookkeeping/core/imports';
import { field } from '@bookkeeping/core/model';

interface AccountFieldProps {
  value: string;
  /** Whether the file is read as this account's last one was. */
  isRemembered: boolean;
  onChange: (account: string) => void;
}

export function AccountField({ value, isRemembered, onChange }: AccountFieldProps) {
  const names = accountNames(useRows('imports'));
  return (
    <Field
      label="Account"
      hint={
        isRemembered
          ? 'Read like this account’s last file. For another account, type its name.'
          : 'Give each account a name of its own.'
      }
      error={value.trim() ? undefined : 'Name the account'}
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
