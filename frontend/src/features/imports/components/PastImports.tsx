import { useMemo } from 'react';

import { Button, ListRow, RowGroup, useFeedback } from '@/components/ui';
import { useBooksStore } from '@/hooks/use-books';
import { useLedger } from '@/hooks/use-ledger';
import { usePaged } from '@/hooks/use-paged';
import { useSave } from '@/hooks/use-save';
import { formatLocalDay, nowInstant } from '@/services/clock';
import { pastBatches, undoBatch, type PastBatch } from '@bookkeeping/core/books/imports';
import { countEntries, type Account } from '@bookkeeping/core/model';
import { tablesIn } from '@bookkeeping/core/sync';

interface PastImportsProps {
  /** Lists this account's files one by one. Without it, files that came in together are undone together. */
  account?: Account;
  onUndone?: () => void;
}

export function PastImports({ account, onUndone }: PastImportsProps) {
  const { ledger } = useLedger();
  const store = useBooksStore();
  const save = useSave();
  const { confirm } = useFeedback();
  const batches = useMemo(() => pastBatches(ledger, account), [ledger, account]);
  const [shown, more] = usePaged(batches, 'imports');
  if (batches.length === 0) return null;

  async function undo({ files, imports }: PastBatch) {
    const isSure = await confirm({
      title: 'Undo this import?',
      message: `What came only from ${files} leaves your books. What you typed or marked paid stays, and importing again brings back how you filed it.`,
      confirmLabel: 'Undo import',
    });
    if (!isSure) return;
    // Sync may have changed the books while the question was open.
    const changes = undoBatch(tablesIn(store, ['imports', 'entries']), imports, nowInstant());
    if (await save(changes, 'Import undone')) onUndone?.();
  }

  return (
    <RowGroup label="Past imports">
      {shown.map((batch) => (
        <ListRow
          key={batch.key}
          icon="document-text-outline"
          title={`${batch.accounts} · ${countEntries(batch.count)}`}
          subtitle={`${formatLocalDay(batch.imported_at)} · ${batch.files}`}
          trailing={<Button small variant="tinted" label="Undo" onPress={() => undo(batch)} />}
        />
      ))}
      {more}
    </RowGroup>
  );
}
