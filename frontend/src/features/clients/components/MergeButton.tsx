import { useState } from 'react';

import { Button, useFeedback } from '@/components/ui';
import { useBooksStore, useRows } from '@/hooks/use-books';
import { useSave } from '@/hooks/use-save';
import { nowInstant } from '@/services/clock';
import { mergeClients } from '@bookkeeping/core/invoices';
import type { Client } from '@bookkeeping/core/model';
import { tablesIn } from '@bookkeeping/core/sync';

import { ClientPicker } from './ClientPicker';

/** For a client who is in the list twice, under two spellings. */
export function MergeButton({ client, onMerged }: { client: Client; onMerged: () => void }) {
  const hasOthers = useRows('clients').some(({ id }) => id !== client.id);
  const store = useBooksStore();
  const save = useSave();
  const { confirm } = useFeedback();
  const [isChoosing, setChoosing] = useState(false);
  if (!hasOthers) return null;

  async function mergeInto(id: string) {
    const name = store.find('clients', id)?.name;
    const isSure = await confirm({
      title: `Merge into ${name}?`,
      message: `The income and invoices of ${client.name} move to ${name}, and so do later deposits in that name.`,
      confirmLabel: 'Merge',
      harmless: true,
    });
    if (!isSure) return;
    const books = tablesIn(store, ['clients', 'entries', 'invoices']);
    const changes = mergeClients(books, { from: client.id, into: id }, nowInstant());
    if (await save(changes, `Merged into ${name}`)) onMerged();
  }

  return (
    <>
      <Button
        variant="neutral"
        label="Merge into another client"
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <ClientPicker
          title={`Merge ${client.name} into`}
          besides={client.id}
          onPick={({ id }) => mergeInto(id)}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
