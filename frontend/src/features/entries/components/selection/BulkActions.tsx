import { Button, IconButton } from '@/components/ui';
import { rowsWithClient, type LedgerRow } from '@bookkeeping/core/books';

import type { BulkField } from './bulk-edit';

interface BulkActionsProps {
  entries: readonly LedgerRow[];
  onEdit: (field: BulkField) => void;
  onDelete: () => void;
}

export function BulkActions({ entries, onEdit, onDelete }: BulkActionsProps) {
  const editing = (field: BulkField, label: string, isPossible: boolean) => (
    <Button
      small
      variant="tinted"
      className="grow"
      label={label}
      disabled={!isPossible}
      onPress={() => onEdit(field)}
    />
  );
  return (
    <>
      {editing('category', 'Category', entries.length > 0)}
      {editing(
        'share',
        'Business %',
        entries.some(({ type }) => type === 'expense'),
      )}
      {editing('client', 'Client', rowsWithClient(entries).length > 0)}
      <IconButton
        label="Delete selected"
        icon="trash-outline"
        variant="destructive"
        disabled={entries.length === 0}
        onPress={onDelete}
      />
    </>
  );
}
