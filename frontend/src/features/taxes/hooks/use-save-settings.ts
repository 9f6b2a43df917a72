import { useBooks } from '@/hooks/use-books';
import { useSave } from '@/hooks/use-save';
import { settingsChanges, type SettingsEdits } from '@bookkeeping/core/tax';

export function useSaveSettings(year: number) {
  const books = useBooks('profiles', 'entries', 'tax_years');
  const save = useSave();
  return (edits: SettingsEdits) => save(settingsChanges(books, year, edits), 'Estimate updated');
}
