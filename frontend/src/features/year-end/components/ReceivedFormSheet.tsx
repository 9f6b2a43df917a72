import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import {
  AmountField,
  SegmentedField,
  SelectField,
  TextField,
  useCloseGuard,
  useSchemaForm,
} from '@/components/form';
import { Button, optionsOf, Sheet } from '@/components/ui';
import { useDelete, useSave } from '@/hooks/use-save';
import type { ReceivedForm } from '@bookkeeping/core/model';
import {
  ANOTHER_SENDER,
  receivedFormFields,
  recordForm,
  senderKey,
  sendersIn,
  typedForm,
  type Sender,
  type YearEndInput,
} from '@bookkeeping/core/year-end';

const KINDS = optionsOf({ '1099-NEC': '1099-NEC', '1099-K': '1099-K' });

/** The form to edit, or who sent a new one. */
export interface FormStart {
  form?: ReceivedForm;
  sender?: Sender;
}

interface ReceivedFormSheetProps extends FormStart {
  input: YearEndInput;
  onClose: () => void;
}

export function ReceivedFormSheet({ form, sender, input, onClose }: ReceivedFormSheetProps) {
  const [senders] = useState(() => sendersIn(input, form ?? sender));
  const { control, handleSubmit, formState } = useSchemaForm(
    receivedFormFields(senders),
    typedForm(form ?? sender),
  );
  const [kind, from] = useWatch({ control, name: ['kind', 'sender'] });
  const save = useSave();
  const remove = useDelete('received_forms');

  const submit = handleSubmit(async (fields) => {
    if (await save(recordForm(input, fields, form), '1099 saved')) onClose();
  });
  const options = [
    ...senders.map((each) => ({
      value: senderKey(each),
      label: each.payer + (each.account_id ? ' (all its sales)' : ''),
    })),
    { value: ANOTHER_SENDER, label: 'Someone else' },
  ];

  return (
    <Sheet
      title={form ? 'Edit 1099' : 'Record a 1099'}
      onClose={useCloseGuard(formState.isDirty, onClose)}
    >
      <SegmentedField control={control} name="kind" label="Form" options={KINDS} />
      <SelectField
        control={control}
        name="sender"
        label="From"
        placeholder="Choose the payer"
        options={options}
      />
      {from === ANOTHER_SENDER && (
        <TextField control={control} name="name" label="Their name" autoCapitalize="words" />
      )}
      <AmountField
        control={control}
        name="amount_cents"
        label="Amount"
        hint={
          kind === '1099-K' ? 'The gross amount, in box 1a.' : 'Nonemployee compensation, in box 1.'
        }
        onSubmitEditing={submit}
      />
      <Button label="Save 1099" busy={formState.isSubmitting} onPress={submit} />
      {form && (
        <Button
          label="Delete 1099"
          variant="destructive"
          onPress={async () => (await remove([form], '1099')) && onClose()}
        />
      )}
    </Sheet>
  );
}
