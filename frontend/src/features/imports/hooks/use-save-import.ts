import { useState } from 'react';

import { useFeedback } from '@/components/ui';
import { useBooks } from '@/hooks/use-books';
import { useSave } from '@/hooks/use-save';
import { nowInstant } from '@/services/clock';
import { newId } from '@/services/ids';
import { importChanges, type ImportPlan, type Reading } from '@bookkeeping/core/books/imports';
import { atPace } from '@bookkeeping/core/model';

export function useSaveImport() {
  const books = useBooks('entries', 'imports', 'rules', 'categories');
  const saveChanges = useSave();
  const { track } = useFeedback();
  const [isBusy, setBusy] = useState(false);

  /** Tells whether it saved. */
  async function save(plan: ImportPlan, reading: Reading, file_name: string) {
    const statement = { ...reading, id: newId(), file_name, imported_at: nowInstant() };
    setBusy(true);
    const work = importChanges(books, plan, statement);
    const changes = await track('Preparing the entries', (pace) => atPace(work, pace));
    const isSaved = changes !== undefined && (await saveChanges(changes));
    setBusy(isSaved);
    return isSaved;
  }

  return { save, isBusy };
}
