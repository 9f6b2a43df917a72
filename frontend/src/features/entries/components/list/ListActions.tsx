import { router } from 'expo-router';
import { useState } from 'react';

import { Button, IconButton, ListRow, RowGroup, Sheet, type IconName } from '@/components/ui';
import { useHasAccounts } from '@/hooks/use-ledger';
import { useHasColumns } from '@/theme/use-theme';
import { countEntries } from '@bookkeeping/core/model';

import { useExportEntries } from '../../hooks/use-export-entries';
import type { Listing } from '../../hooks/use-listing';

interface ListActionsProps {
  listing: Listing;
  onAdd: () => void;
  onSelect: () => void;
}

export function ListActions({ listing, onAdd, onSelect }: ListActionsProps) {
  const [isOpen, setOpen] = useState(false);
  const exportEntries = useExportEntries(listing);
  const hasAccounts = useHasAccounts();
  const count = listing.entries.length;
  const openImport = () => router.push('/import');

  const item = (icon: IconName, title: string, subtitle: string, act: () => unknown) => (
    <ListRow
      {...{ icon, title, subtitle }}
      aria-label={title}
      onPress={() => {
        setOpen(false);
        act();
      }}
    />
  );

  return (
    <>
      {useHasColumns() && (
        <>
          <Button
            small
            label="Import"
            icon="download-outline"
            variant="secondary"
            onPress={openImport}
          />
          <Button
            small
            label="Export CSV"
            icon="share-outline"
            variant="secondary"
            disabled={count === 0}
            onPress={exportEntries}
          />
        </>
      )}
      <IconButton
        label="Entries menu"
        icon="ellipsis-horizontal"
        variant="secondary"
        onPress={() => setOpen(true)}
      />
      <Button small label="Add" aria-label="Add entry" icon="add" onPress={onAdd} />
      {isOpen && (
        <Sheet title="Entries" onClose={() => setOpen(false)}>
          <RowGroup>
            {item(
              'download-outline',
              'Import a statement',
              'From a bank, card or processor',
              openImport,
            )}
            {item('checkmark-done', 'To review', 'File what was imported', () =>
              router.push('/review'),
            )}
            {hasAccounts &&
              item('wallet-outline', 'Accounts', 'Your statements, month by month', () =>
                router.push('/accounts'),
              )}
            {count > 0 &&
              item(
                'checkbox-outline',
                'Select entries',
                'To change or delete many at once',
                onSelect,
              )}
            {count > 0 &&
              item(
                'share-outline',
                'Export as CSV',
                `The ${countEntries(count)} shown`,
                exportEntries,
              )}
            {item('pricetags-outline', 'Categories', 'Add, rename or archive', () =>
              router.push('/settings/categories'),
            )}
            {item('trash-outline', 'Trash', 'Restore deleted entries', () =>
              router.push('/entries/trash'),
            )}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
