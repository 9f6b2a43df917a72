import { useMemo, useState } from 'react';
import { View } from 'react-native';

import {
  Field,
  SegmentedField,
  TextField,
  ToggleField,
  useCloseGuard,
  useSchemaForm,
} from '@/components/form';
import { Button, Chip, optionsOf, Sheet, Text } from '@/components/ui';
import { useBooks } from '@/hooks/use-books';
import { useDelete, useSave } from '@/hooks/use-save';
import {
  addedClient,
  clientFormSchema,
  editedClient,
  invoiceRepeatingTo,
} from '@bookkeeping/core/invoices';
import { isLive, type Client } from '@bookkeeping/core/model';

import { MergeButton } from './MergeButton';

const WAYS_TO_PAY = optionsOf({ direct: 'Directly', card_platform: 'By card or platform' });

interface ClientSheetProps {
  /** Absent for a new client. */
  client?: Client;
  onSaved?: (id: string) => void;
  onClose: () => void;
}

export function ClientSheet({ client, onSaved, onClose }: ClientSheetProps) {
  const id = client?.id;
  const { clients, invoices } = useBooks('clients', 'invoices');
  const save = useSave();
  const remove = useDelete('clients');
  const schema = useMemo(
    () => clientFormSchema(clients.filter((other) => other.id !== id)),
    [clients, id],
  );
  const { control, handleSubmit, formState } = useSchemaForm(schema, {
    name: client?.name ?? '',
    email: client?.email ?? '',
    contact: client?.contact ?? '',
    address: client?.address ?? '',
    form_expected: client?.form_expected ?? true,
    paid_via: client?.paid_via ?? 'direct',
  });
  const [aliases, setAliases] = useState(client?.aliases ?? []);
  const isDirty = formState.isDirty || aliases.length < (client?.aliases?.length ?? 0);
  const repeating = client && invoiceRepeatingTo(invoices, client);

  const submit = handleSubmit(async (values) => {
    const saved = client
      ? editedClient(client, { ...values, aliases })
      : addedClient(clients, values);
    if (!(await save({ clients: [saved] }, 'Client saved'))) return;
    onSaved?.(saved.id);
    onClose();
  });

  async function deleteClient(deleted: Client) {
    const consequence = 'If they have invoices or income, those stay and the client is archived.';
    if (await remove([deleted], 'client', consequence)) onClose();
  }

  return (
    <Sheet title={client ? 'Edit client' : 'New client'} onClose={useCloseGuard(isDirty, onClose)}>
      <TextField
        control={control}
        name="name"
        label="Name"
        enterKeyHint="next"
        autoFocus={!client}
        autoCapitalize="words"
        onSubmitEditing={submit}
      />
      <TextField
        control={control}
        name="email"
        label="Email"
        placeholder="Optional"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      <TextField
        control={control}
        name="contact"
        label="Contact"
        placeholder="Optional: a person or a department"
        autoCapitalize="words"
        onSubmitEditing={submit}
      />
      <TextField
        multiline
        control={control}
        name="address"
        label="Billing address"
        placeholder="Optional"
      />
      <SegmentedField
        control={control}
        name="paid_via"
        label="How they pay"
        hint="Directly means by check, cash or bank transfer."
        options={WAYS_TO_PAY}
      />
      <ToggleField
        control={control}
        name="form_expected"
        label="Expect a 1099"
        hint="Businesses send one. Private people do not."
      />
      {aliases.length > 0 && (
        <Field label="Also pays as" hint="Deposits in these names count for this client.">
          <View className="flex-row flex-wrap gap-2">
            {aliases.map((name) => (
              <Chip
                key={name}
                label={name}
                aria-label={`Remove ${name}`}
                trailingIcon="close"
                onPress={() => setAliases(aliases.filter((other) => other !== name))}
              />
            ))}
          </View>
        </Field>
      )}
      <Button
        label={client && !isLive(client) ? 'Restore client' : 'Save client'}
        busy={formState.isSubmitting}
        onPress={submit}
      />
      {client && <MergeButton client={client} onMerged={onClose} />}
      {repeating && (
        <Text variant="hint">{`To delete this client, first stop invoice ${repeating.number} from repeating.`}</Text>
      )}
      {client && isLive(client) && !repeating && (
        <Button label="Delete client" variant="destructive" onPress={() => deleteClient(client)} />
      )}
    </Sheet>
  );
}
