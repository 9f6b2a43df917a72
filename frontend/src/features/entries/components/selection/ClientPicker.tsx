import { OptionSheet } from '@/components/ui';
import { useBooks } from '@/hooks/use-books';
import { useSave } from '@/hooks/use-save';
import { clientNamed, giveClient, rowsWithClient, type NamedClient } from '@bookkeeping/core/books';
import { countOf } from '@bookkeeping/core/model';

import type { BulkEditProps } from './bulk-edit';
import { clientOptions } from '../../client-options';

export function ClientPicker({ entries, onSaved, onClose }: BulkEditProps) {
  const { clients } = useBooks('clients');
  const save = useSave();
  const payments = countOf(rowsWithClient(entries).length, 'payment');

  async function give(client: NamedClient) {
    if (await save(giveClient(entries, client), `Set the client of ${payments}`)) onSaved();
  }

  return (
    <OptionSheet<string>
      label={`Client of ${payments}`}
      options={clientOptions(clients)}
      value={null}
      onChange={(id) => give({ id })}
      onAdd={(name) => give(clientNamed(clients, name))}
      onClose={onClose}
    />
  );
}
