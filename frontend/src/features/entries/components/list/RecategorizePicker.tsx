import { useFeedback } from '@/components/ui';
import { CategoryPicker } from '@/features/categories/components/CategoryPicker';
import { useBooksStore } from '@/hooks/use-books';
import { useSave } from '@/hooks/use-save';
import { movingParts, recategorize, revertEntries } from '@bookkeeping/core/books';
import { countEntries, type Category, type Entry } from '@bookkeeping/core/model';

interface RecategorizePickerProps {
  entries: readonly Entry[];
  /** The category that the list is filtered to. */
  from: string | undefined;
  onMoved: () => void;
  onClose: () => void;
}

export function RecategorizePicker({ entries, from, onMoved, onClose }: RecategorizePickerProps) {
  const store = useBooksStore();
  const save = useSave();
  const { toast } = useFeedback();
  const kinds = [...new Set(entries.map((entry) => entry.type))];

  const move = async (category: Category) => {
    const before = entries.filter((entry) => entry.type === category.kind);
    const parts = movingParts({ categories: store.rows('categories') }, from);
    if (!(await save({ entries: recategorize(before, category, parts) }))) return;

    const left = entries.length - before.length;
    const undo = () =>
      save(revertEntries(before, { entries: store.rows('entries') }), 'Moved back');
    toast({
      text: `Moved ${countEntries(before.length)} to ${category.name}${left ? `; ${left} of the other type stayed` : ''}`,
      action: { label: 'Undo', onPress: undo },
    });
    onMoved();
  };

  return (
    <CategoryPicker
      title={`Move ${countEntries(entries.length)} to`}
      kind={kinds.length === 1 ? kinds[0] : undefined}
      onPick={move}
      onClose={onClose}
    />
  );
}
