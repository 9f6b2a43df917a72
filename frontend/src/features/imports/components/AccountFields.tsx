import { View } from 'react-native';

import { Field } from '@/components/form';
import { Chip, optionsOf, Segmented, TextBox } from '@/components/ui';
import { useLedger } from '@/hooks/use-ledger';
import { listAccounts } from '@bookkeeping/core/books';
import type { Destination } from '@bookkeeping/core/books/imports';
import type { StatementAccount } from '@bookkeeping/core/files/statements';
import { field } from '@bookkeeping/core/model';

const USES = optionsOf({ mixed: 'Business and private', business: 'Only business' });

interface AccountFieldsProps {
  label: string;
  value: Destination | undefined;
  /** What the file says of the account. */
  read: StatementAccount;
  /** Whether the file is read as this account's last one was. */
  isRemembered: boolean;
  onChange: (choice: Partial<Destination>) => void;
}

export function AccountFields({ label, value, read, isRemembered, onChange }: AccountFieldsProps) {
  const accounts = listAccounts(useLedger().ledger);
  const name = value?.name ?? '';
  const advice =
    read.kind === 'processor' && !read.processor
      ? 'Name this processor as your bank does, so that its payouts count once.'
      : 'Give each account a name of its own.';

  return (
    <>
      <Field
        label={label}
        hint={
          isRemembered
            ? 'Read like this account’s last file. For another account, type its name.'
            : advice
        }
        error={name.trim() ? undefined : advice}
      >
        <TextBox
          label={label}
          value={name}
          maxLength={field.TEXT_LIMITS.name}
          onChangeText={(typed) => onChange({ name: typed })}
        />
        {accounts.length > 0 && (
          <View className="flex-row flex-wrap gap-2">
            {accounts.map((account) => (
              <Chip
                key={account.id}
                label={account.name}
                active={account.name === name}
                onPress={() => onChange({ name: account.name })}
              />
            ))}
          </View>
        )}
      </Field>
      <Field label="What runs through it">
        <Segmented
          label={`What runs through ${name || 'it'}`}
          options={USES}
          value={value?.use}
          onChange={(use) => onChange({ use })}
        />
      </Field>
    </>
  );
}
