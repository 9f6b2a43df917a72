import { router } from 'expo-router';
import { View } from 'react-native';

import { Button, ListRow, RowGroup } from '@/components/ui';
import { TaxPaymentRow } from '@/features/review';
import { HistoryButton } from '@/features/sync';
import { useRow } from '@/hooks/use-books';
import type { LedgerRow } from '@bookkeeping/core/books';
import { formatDay, formatMovement } from '@bookkeeping/core/model';

import { useDeleteEntries } from '../../hooks/use-delete-entries';

/** Where a saved entry came from, and what else can be done with it. */
export function EntryActions({ entry, onDone }: { entry: LedgerRow; onDone: () => void }) {
  const invoice = useRow('invoices', entry.invoice_id);
  const { line } = entry;
  const deleteEntries = useDeleteEntries();

  return (
    <>
      {(invoice || line) && (
        <RowGroup>
          {invoice && (
            <ListRow
              icon="document-text-outline"
              title={`Pays invoice ${invoice.number}`}
              onPress={() => router.push(`/invoices/${invoice.id}`)}
            />
          )}
          {line && (
            <ListRow
              icon="download-outline"
              title={line.account.name}
              subtitle={[formatDay(line.date), line.text, line.memo].filter(Boolean).join(' · ')}
              amount={formatMovement(line.cents)}
            />
          )}
          {entry.tax_payment_id && <TaxPaymentRow row={entry} onChanged={onDone} />}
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
        {entry.entries.length > 0 && (
          <HistoryButton table="entries" id={entry.id} className="flex-auto" onRestored={onDone} />
        )}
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
