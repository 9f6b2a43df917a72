import { useMemo, useState } from 'react';

import { Button, ListRow, RowGroup, Screen, Segmented } from '@/components/ui';
import { useLedger } from '@/hooks/use-ledger';
import { categoryUses, describeCategory, listCategories } from '@bookkeeping/core/books';
import { countEntries, type Category, type EntryType } from '@bookkeeping/core/model';

import { CategoryActions } from '../components/CategoryActions';
import { CategorySheet } from '../components/CategorySheet';

const KINDS = [
  { value: 'expense', label: 'Expenses' },
  { value: 'income', label: 'Income' },
] as const;

const GROUPS: Record<string, (category: Category) => boolean> = {
  Business: ({ archived, business }) => !archived && business,
  'Not business': ({ archived, business }) => !archived && !business,
  Archived: ({ archived }) => archived,
};

export function CategoriesScreen() {
  const books = useLedger('categories', 'rules');
  const uses = useMemo(() => categoryUses(books), [books]);
  const [kind, setKind] = useState<EntryType>('expense');
  const [editing, setEditing] = useState<{ opened?: Category }>();
  const close = () => setEditing(undefined);

  const categories = listCategories(books, uses).filter((category) => category.kind === kind);
  const groups = Object.entries(GROUPS)
    .map(([label, belongs]) => ({ label, members: categories.filter(belongs) }))
    .filter(({ members }) => members.length > 0);

  const subtitleOf = (category: Category) => {
    const count = uses.get(category.id)?.entries;
    return describeCategory(category) + (count ? ` · ${countEntries(count)}` : '');
  };

  return (
    <Screen
      narrow
      eyebrow="Settings"
      title="Categories"
      subtitle="Each one adds up on a line of Schedule C, your return’s business form."
      back="/settings"
      actions={
        <Button
          small
          label="Add"
          aria-label="Add category"
          icon="add"
          onPress={() => setEditing({})}
        />
      }
    >
      <Segmented<EntryType> label="Kind" options={KINDS} value={kind} onChange={setKind} />
      {groups.map(({ label, members }) => (
        <RowGroup key={label} label={label}>
          {members.map((category) => (
            <ListRow
              key={category.id}
              title={category.name}
              subtitle={subtitleOf(category)}
              onPress={() => setEditing({ opened: category })}
            />
          ))}
        </RowGroup>
      ))}
      {editing && (
        <CategorySheet kind={kind} opened={editing.opened} onClose={close}>
          {editing.opened && (
            <CategoryActions
              category={editing.opened}
              use={uses.get(editing.opened.id)}
              onDone={close}
            />
          )}
        </CategorySheet>
      )}
    </Screen>
  );
}
