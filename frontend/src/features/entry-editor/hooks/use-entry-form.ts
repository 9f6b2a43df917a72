import { useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useFutureGuard, useLeaveGuard, useSchemaForm } from '@/components/form';
import { useSaveNewEntry } from '@/features/questions';
import { useBooksStore } from '@/hooks/use-books';
import { useSave } from '@/hooks/use-save';
import { useNewPhoto, type NewPhoto } from '@/providers/use-new-photo';
import { nowInstant } from '@/services/clock';
import { newId } from '@/services/ids';
import {
  entryChanges,
  entryFormSchema,
  type CheckedEntryForm,
  type EntryFormValues,
  type LedgerRow,
} from '@bookkeeping/core/books';
import { withInvoiceStatus } from '@bookkeeping/core/invoices';
import { tablesIn } from '@bookkeeping/core/sync';

export type EntryForm = UseFormReturn<EntryFormValues, unknown, CheckedEntryForm>;

/** The entry form's state, its guard against losing what was typed, and its save. */
export function useEntryForm(
  values: EntryFormValues,
  opened?: LedgerRow,
  scanned?: NewPhoto,
  onDiscard?: () => void,
) {
  const store = useBooksStore();
  const save = useSave();
  const [saveNew, lookalikeSheet] = useSaveNewEntry();
  const newPhoto = useNewPhoto(scanned);
  const form: EntryForm = useSchemaForm(entryFormSchema, values);
  const leave = useLeaveGuard(form.formState.isDirty || values.new_receipt !== null, { onDiscard });
  const maySaveOn = useFutureGuard(opened?.date);
  // A second press must not add the entry twice, also while the screen is on its way out.
  const isTaken = useRef(false);

  function saveEntry(checked: CheckedEntryForm) {
    const books = tablesIn(store, ['entries', 'clients', 'receipts', 'invoices']);
    const changes = entryChanges(checked, { books, opened, now: nowInstant(), newId });
    const done = checked.type === 'income' ? 'Income saved' : 'Expense saved';
    return opened ? save(withInvoiceStatus(books, changes), done) : saveNew(changes, done);
  }

  const saveThen = (onSaved: (saved: CheckedEntryForm) => void) =>
    form.handleSubmit(async (checked) => {
      if (isTaken.current) return;
      isTaken.current = true;
      isTaken.current =
        (await maySaveOn(checked.date)) && (await newPhoto.store()) && (await saveEntry(checked));
      if (isTaken.current) onSaved(checked);
    })();

  return { form, newPhoto, saveThen, leave, lookalikeSheet };
}
