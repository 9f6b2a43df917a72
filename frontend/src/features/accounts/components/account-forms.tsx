import {
  DateField,
  SegmentedField,
  TextField,
  useCloseGuard,
  useSchemaForm,
} from '@/components/form';
import { Button, optionsOf, Sheet } from '@/components/ui';
import { useLedger } from '@/hooks/use-ledger';
import {
  ACCOUNT_USE_LABELS,
  accountFormSchema,
  closeAccount,
  closingFormSchema,
  editAccount,
} from '@bookkeeping/core/books';
import type { Account, Changes } from '@bookkeeping/core/model';

interface AccountFormProps {
  account: Account;
  onSave: (changes: Changes, done: string) => Promise<void>;
  onClose: () => void;
}

const USES = optionsOf(ACCOUNT_USE_LABELS);

export function EditAccountSheet({ account, onSave, onClose }: AccountFormProps) {
  const { control, handleSubmit, formState } = useSchemaForm(
    accountFormSchema(useLedger().ledger, account),
    {
      name: account.name,
      use: account.use,
    },
  );
  const close = useCloseGuard(formState.isDirty, onClose);
  const submit = handleSubmit((edit) => onSave(editAccount(account, edit), 'Account saved'));

  return (
    <Sheet title="Edit account" onClose={close}>
      <TextField control={control} name="name" label="Name" onSubmitEditing={() => submit()} />
      <SegmentedField
        control={control}
        name="use"
        label="Used for"
        hint="It changes what is suggested. What you have filed stays."
        options={USES}
      />
      <Button label="Save account" busy={formState.isSubmitting} onPress={submit} />
    </Sheet>
  );
}

export function ClosingSheet({ account, onSave, onClose }: AccountFormProps) {
  const [latest] = useLedger().ledger.imports.get(account) ?? [];
  const { control, handleSubmit, formState } = useSchemaForm(closingFormSchema, {
    closed_on: latest?.period.to ?? '',
  });
  const submit = handleSubmit(({ closed_on }) =>
    onSave(closeAccount(account, closed_on), 'Account closed'),
  );

  return (
    <Sheet title={`When did ${account.name} close?`} onClose={onClose}>
      <DateField
        past
        control={control}
        name="closed_on"
        label="Closed on"
        hint="You won’t be asked for statements after this day."
      />
      <Button label="Mark as closed" busy={formState.isSubmitting} onPress={submit} />
    </Sheet>
  );
}
