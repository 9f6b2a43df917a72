import { useMemo, useState } from 'react';

import { Button, EmptyState, ListRow, RowGroup, Screen } from '@/components/ui';
import { formatMoney } from '@bookkeeping/core/model';
import { awaitedForms, clientAsSender, receivedForms } from '@bookkeeping/core/year-end';

import { ReceivedFormCard } from '../components/ReceivedFormCard';
import { ReceivedFormSheet, type FormStart } from '../components/ReceivedFormSheet';
import { useYearEnd } from '../hooks/use-year-end';

export function ReceivedFormsScreen() {
  const input = useYearEnd();
  const [forms, awaited] = useMemo(() => [receivedForms(input), awaitedForms(input)], [input]);
  const [editing, setEditing] = useState<FormStart>();
  const record = <Button label="Record a 1099" icon="add" onPress={() => setEditing({})} />;

  return (
    <Screen
      narrow
      back={`/finish?year=${input.year}`}
      eyebrow={`Finish ${input.year}`}
      title="1099s received"
      subtitle="The IRS gets a copy of each. Recording one compares it with your books, and adds no income."
    >
      {forms.length + awaited.length > 0 ? (
        record
      ) : (
        <EmptyState
          icon="mail-open-outline"
          title="No forms yet"
          message="Clients and platforms send theirs by the end of January."
        >
          {record}
        </EmptyState>
      )}
      {forms.map((checked) => (
        <ReceivedFormCard
          key={checked.form.id}
          checked={checked}
          onEdit={() => setEditing({ form: checked.form })}
        />
      ))}
      {awaited.length > 0 && (
        <RowGroup label="Still expected">
          {awaited.map(({ client, paid_cents }) => (
            <ListRow
              key={client.id}
              title={client.name}
              amount={formatMoney(paid_cents)}
              onPress={() => setEditing({ sender: clientAsSender(client) })}
            />
          ))}
        </RowGroup>
      )}
      {editing && (
        <ReceivedFormSheet {...editing} input={input} onClose={() => setEditing(undefined)} />
      )}
    </Screen>
  );
}
