import { View } from 'react-native';

import { Button, Divider, Text, useFeedback } from '@/components/ui';
import { useLedger } from '@/hooks/use-ledger';
import { useDelete, useSave } from '@/hooks/use-save';
import { openSection } from '@/services/navigation';
import {
  archiveCategory,
  categoryRemoval,
  restoredCategory,
  type CategoryUse,
} from '@bookkeeping/core/books';
import { countEntries, countOf, type Category } from '@bookkeeping/core/model';

interface CategoryActionsProps {
  category: Category;
  use: CategoryUse | undefined;
  onDone: () => void;
}

function whyItStays(use: CategoryUse | undefined) {
  if (!use) return 'Imports and invoices file entries here';
  const users = use.entries ? countEntries(use.entries) : countOf(use.rules, 'rule');
  return `It is used by ${users}`;
}

export function CategoryActions({ category, use, onDone }: CategoryActionsProps) {
  const books = useLedger('categories');
  const save = useSave();
  const deleteCategories = useDelete('categories');
  const { confirm } = useFeedback();
  const removal = categoryRemoval(category.id, use);

  const setArchived = async (archived: boolean) => {
    const changes = archived
      ? archiveCategory(books, category)
      : { categories: [restoredCategory(books, category)] };
    if (await save(changes, archived ? 'Category archived' : 'Category restored')) onDone();
  };

  const remove = async () => {
    if (removal === 'delete') {
      if (await deleteCategories([category], 'category')) onDone();
      return;
    }
    const wantsArchive = await confirm({
      title: 'Archive it instead?',
      message: `${whyItStays(use)}, so it can’t be deleted. An archived category keeps its entries and takes no new ones.`,
      confirmLabel: 'Archive',
      harmless: true,
    });
    if (wantsArchive) await setArchived(true);
  };

  const showEntries = () => {
    onDone();
    openSection({ pathname: '/entries', params: { category: category.id } });
  };

  const action = { small: true, variant: 'secondary', className: 'flex-auto' } as const;
  return (
    <>
      <Divider />
      {category.archived && (
        <Text variant="hint">Archived: its entries still count, but new ones can’t use it.</Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        {use?.entries ? <Button {...action} label="See entries" onPress={showEntries} /> : null}
        {removal !== 'none' && (
          <Button
            {...action}
            label={category.archived ? 'Unarchive' : 'Archive'}
            onPress={() => setArchived(!category.archived)}
          />
        )}
        {(removal === 'delete' || (removal === 'archive' && !category.archived)) && (
          <Button {...action} label="Delete" variant="destructive" onPress={remove} />
        )}
      </View>
    </>
  );
}
