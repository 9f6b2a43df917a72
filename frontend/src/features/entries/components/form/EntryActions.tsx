import { router } from 'expo-router';
import { View } from 'react-native';

import { Button, ListRow, RowGroup } from '@/components/ui';
import { HistoryButton } from '@/features/sync';
import { useRow } from '@/hooks/use-books';
import type { Entry } from '@bookkeeping/core/model';

import { useDeleteEntries } from '../../hooks/use-delete-entries';

/** Where a saved entry came from, and what else can be done with it. */
export function EntryActions({ entry, onDone }: { entry: Entry; onDone: () => void }) {
  const invoice = useRow('invoices', entry.invoice_id);
  const deleteEntries = useDeleteEntries();

  return (
    <>
      {(invoice || entry.account) && (
        <RowGroup>
          {invoice && (
            <ListRow
              icon="document-text-outline"
              title={`Pays invoice ${invoice.number}`}
              onPress={() => router.push(`/invoices/${invoice.id}`)}
            />
          )}
          {entry.account && (
            <ListRow icon="download-outline" title={entry.account} subtitle="From a statement" />
          )}
        </RowGroup>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Duplicate"
          icon="copy-outline"
          variant="secondary"
          className="flex-auto"
          onPress={() => router.replace({ pathname: '/entries/new', params: { copy: entry.id } })}
        />
        <HistoryButton table="entries" id={entry.id} className="flex-auto" onRestored={onDone} />
        <Button
          label="Delete"
          aria-label="Delete entry"
          icon="trash-outline"
          variant="destructive"
          className="flex-auto"
          onPress={async () => (await deleteEntries([entry])) && onDone()}
        />
      </View>
    </>
  );
}
