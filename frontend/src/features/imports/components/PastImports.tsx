import { useMemo } from 'react';

import { Button, ListRow, RowGroup, useFeedback } from '@/components/ui';
import { useBooksStore } from '@/hooks/use-books';
import { useLedger } from '@/hooks/use-ledger';
import { useSave } from '@/hooks/use-save';
import { formatLocalDay, nowInstant } from '@/services/clock';
import { pastImports, undoImport } from '@bookkeeping/core/books/imports';
import { countEntries, type Account, type Import } from '@bookkeeping/core/model';

interface PastImportsProps {
  /** All accounts' imports are listed without it. */
  account?: Account;
  onUndone?: () => void;
}

export function PastImports({ account: only, onUndone }: PastImportsProps) {
  const { ledger } = useLedger();
  const store = useBooksStore();
  const save = useSave();
  const { confirm } = useFeedback();
  const imports = useMemo(
    () => pastImports(ledger).filter(({ account }) => !only || account.id === only.id),
    [ledger, only],
  );
  if (imports.length === 0) return null;

  async function undo(statement: Import) {
    const isSure = await confirm({
      title: 'Undo this import?',
      message: `What only ${statement.file_name} lists leaves your books. What you typed or marked paid stays, and importing the file again brings back how you filed it.`,
      confirmLabel: 'Undo import',
    });
    if (!isSure) return;
    // Sync may have changed the books while the question was open.
    const current = { imports: store.rows('imports'), entries: store.rows('entries') };
    if (await save(undoImport(current, statement.id, nowInstant()), 'Import undone')) onUndone?.();
  }

  return (
    <RowGroup label="Past imports">
      {imports.map(({ row: statement, account, lines }) => (
        <ListRow
          key={statement.id}
          icon="document-text-outline"
          title={`${account.name} · ${countEntries(lines.length)}`}
          subtitle={`${formatLocalDay(statement.imported_at)} · ${statement.file_name}`}
          trailing={<Button small variant="tinted" label="Undo" onPress={() => undo(statement)} />}
        />
      ))}
    </RowGroup>
  );
}
