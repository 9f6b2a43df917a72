import { View } from 'react-native';

import { Field } from '@/components/form';
import { Chip, TextBox } from '@/components/ui';
import { useRows } from '@/hooks/use-books';
import { accountNames } from '@bookkeeping/core/imports';
import { field } from '@bookkeeping/core/model';

interface AccountFieldProps {
  value: string;
  onChange: (account: string) => void;
}

export function AccountField({ value, onChange }: AccountFieldProps) {
  const names = accountNames(useRows('imports'));
  return (
    <Field
      label="Account"
      hint="Give each account its own name and keep to it, so that nothing is added twice."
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
