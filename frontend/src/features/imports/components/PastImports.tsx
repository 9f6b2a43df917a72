import { useMemo } from 'react';

import { Button, ListRow, RowGroup, useFeedback } from '@/components/ui';
import { useBooks, useBooksStore } from '@/hooks/use-books';
import { useSave } from '@/hooks/use-save';
import { formatLocalDay, nowInstant } from '@/services/clock';
import { pastImports, undoImport } from '@bookkeeping/core/books/imports';
import { countEntries, type Import } from '@bookkeeping/core/model';

export function PastImports({ onUndone }: { onUndone: () => void }) {
  const books = useBooks('imports', 'entries');
  const store = useBooksStore();
  const save = useSave();
  const { confirm } = useFeedback();
  const imports = useMemo(() => pastImports(books), [books]);
  if (imports.length === 0) return null;

  async function undo(statement: Import) {
    const isSure = await confirm({
      title: 'Undo this import?',
      message: `The entries that ${statement.file_name} added are removed, with your changes to them. Entries that you typed, invoice payments, confirmed tax payments and rows that another import also lists stay.`,
      confirmLabel: 'Undo import',
    });
    if (!isSure) return;
    // Sync may have changed the books while the question was open.
    const current = { imports: store.rows('imports'), entries: store.rows('entries') };
    if (await save(undoImport(current, statement, nowInstant()), 'Import undone')) onUndone();
  }

  return (
    <RowGroup label="Past imports">
      {imports.map(({ statement, count }) => (
        <ListRow
          key={statement.id}
          icon="document-text-outline"
          title={`${statement.account} · ${countEntries(count)}`}
          subtitle={`${formatLocalDay(statement.imported_at)} · ${statement.file_name}`}
          trailing={<Button small variant="tinted" label="Undo" onPress={() => undo(statement)} />}
        />
      ))}
    </RowGroup>
  );
}
