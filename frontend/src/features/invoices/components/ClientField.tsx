import { useMemo, useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Field } from '@/components/form';
import { ChoiceBox, IconButton, SelectBox } from '@/components/ui';
import { ClientSheet } from '@/features/clients';
import { useBooks } from '@/hooks/use-books';
import { sortClients } from '@bookkeeping/core/invoices';
import { isLive } from '@bookkeeping/core/model';

import type { InvoiceControl } from './invoice-control';

export function ClientField({ control }: { control: InvoiceControl }) {
  const { field, fieldState } = useController({ control, name: 'client_id' });
  const { clients } = useBooks('clients');
  const [adding, setAdding] = useState(false);
  const options = useMemo(
    () =>
      sortClients(clients.filter((client) => isLive(client) || client.id === field.value)).map(
        ({ id, name, email }) => ({ value: id, label: name, hint: email ?? undefined }),
      ),
    [clients, field.value],
  );
  const box = { label: 'Client', invalid: fieldState.invalid };

  return (
    <Field label="Client" error={fieldState.error?.message}>
      {options.length === 0 ? (
        <ChoiceBox
          {...box}
          chosen={undefined}
          placeholder="Add your first client"
          icon="person-add-outline"
          onPress={() => setAdding(true)}
        />
      ) : (
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <SelectBox {...box} options={options} value={field.value} onChange={field.onChange} />
          </View>
          <IconButton
            label="New client"
            icon="person-add-outline"
            variant="tinted"
            onPress={() => setAdding(true)}
          />
        </View>
      )}
      {adding && <ClientSheet onSaved={field.onChange} onClose={() => setAdding(false)} />}
    </Field>
  );
}
