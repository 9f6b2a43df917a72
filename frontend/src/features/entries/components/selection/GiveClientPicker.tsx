import { ClientPicker } from '@/features/clients';
import { useSave } from '@/hooks/use-save';
import { giveClient, rowsWithClient, type NamedClient } from '@bookkeeping/core/books';
import { countOf } from '@bookkeeping/core/model';

import type { BulkEditProps } from './bulk-edit';

export function GiveClientPicker({ entries, onSaved, onClose }: BulkEditProps) {
  const save = useSave();
  const payments = countOf(rowsWithClient(entries).length, 'payment');

  async function give(client: NamedClient) {
    if (await save(giveClient(entries, client), `Set the client of ${payments}`)) onSaved();
  }

  return <ClientPicker title={`Client of ${payments}`} onPick={give} onClose={onClose} />;
}
