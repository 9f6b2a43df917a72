import { useState } from 'react';

import { useBooks } from '@/hooks/use-books';
import { useSave } from '@/hooks/use-save';
import { nowInstant } from '@/services/clock';
import { newId } from '@/services/ids';
import { importChanges, partOf, type ImportPlan, type Reading } from '@bookkeeping/core/imports';

import { doWork, useProgress } from './use-progress';

/** Making the entries takes this share of an import's time, and storing them the rest. */
const MAKING = 0.3;

export function useSaveImport() {
  const books = useBooks('entries', 'imports', 'rules', 'categories');
  const saveChanges = useSave();
  const { share, track } = useProgress();
  const [isBusy, setBusy] = useState(false);

  /** Tells whether it saved. */
  async function save(plan: ImportPlan, reading: Reading, file_name: string) {
    const statement = { ...reading, id: newId(), file_name, imported_at: nowInstant() };
    setBusy(true);
    const isSaved = await track(async (pace) => {
      const changes = await doWork(partOf(importChanges(books, plan, statement), 0, MAKING), pace);
      return changes !== undefined && saveChanges(changes);
    });
    setBusy(false);
    return isSaved;
  }

  return { save, share, isBusy };
}
