import { useMemo, useState } from 'react';

import { Badge, ListRow, RowGroup } from '@/components/ui';
import { CategoryPicker } from '@/features/categories';
import { openEntry } from '@/features/entries';
import { useLedger } from '@/hooks/use-ledger';
import { useSave } from '@/hooks/use-save';
import { recategorize, type LedgerRow } from '@bookkeeping/core/books';
import { byId, formatDay, formatMoney } from '@bookkeeping/core/model';

import type { ScanItem } from '../hooks/use-scan';

/** Where each receipt went. One that is not deducted is given its category here. */
export function SavedReceipts({ items }: { items: readonly ScanItem[] }) {
  const { ledger, categories: all } = useLedger('categories');
  const categories = byId(all);
  const save = useSave();
  const [filing, setFiling] = useState<LedgerRow>();
  const rows = useMemo(() => new Map(ledger.rows.map((row) => [row.receipt_id, row])), [ledger]);
  if (items.length === 0) return null;

  return (
    <>
      <RowGroup label="In your books">
        {items.map(({ name, saved }, at) => {
          const row = saved && rows.get(saved.receipt_id);
          if (!row || saved.isRepeat) {
            return (
              <ListRow
                key={at}
                icon="copy-outline"
                tone="neutral"
                title={row?.vendor ?? name}
                subtitle={row ? 'Scanned before, and counted once' : 'Added no entry'}
              />
            );
          }
          const category = categories.get(row.category_id);
          const isDeducted = row.reviewed && category?.business;
          const where = row.line && `On ${row.line.account.name}`;
          return (
            <ListRow
              key={at}
              icon={row.line ? 'link-outline' : 'receipt-outline'}
              title={row.vendor ?? name}
              subtitle={[formatDay(row.date), where, row.refund && 'Refund']
                .filter(Boolean)
                .join(' · ')}
              amount={formatMoney(row.amount_cents)}
              amountColor={row.refund ? 'positive' : undefined}
              footer={
                <Badge
                  tone={isDeducted ? 'neutral' : 'caution'}
                  label={(row.reviewed && category?.name) || 'Choose a category'}
                />
              }
              onPress={() => (isDeducted ? openEntry(row) : setFiling(row))}
            />
          );
        })}
      </RowGroup>
      {filing && (
        <CategoryPicker
          kind={filing.type}
          onPick={(category) => save(recategorize([filing], category), `Filed as ${category.name}`)}
          onClose={() => setFiling(undefined)}
        />
      )}
    </>
  );
}
