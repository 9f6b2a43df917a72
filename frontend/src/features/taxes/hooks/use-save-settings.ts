import { useBooks } from '@/hooks/use-books';
import { useSave } from '@/hooks/use-save';
import type { Books } from '@bookkeeping/core/model';
import { settingsChanges, type SettingsEdits } from '@bookkeeping/core/tax';

/** A form gives the rows that it `opened`, so that a change made meanwhile is merged. */
export function useSaveSettings(year: number, opened?: Books<'profiles' | 'tax_years'>) {
  const books = useBooks('profiles', 'tax_years');
  const save = useSave();
  return (edits: SettingsEdits) =>
    save(settingsChanges({ ...books, ...opened }, year, edits), 'Estimate updated');
}
