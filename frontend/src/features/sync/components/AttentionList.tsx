import { router, type Href } from 'expo-router';
import { View } from 'react-native';

import { Button, ListRow, RowGroup, Text, useFeedback } from '@/components/ui';
import { useOpenSession } from '@/providers/use-session';
import { nowInstant } from '@/services/clock';
import type { Row } from '@bookkeeping/core/model';
import { withoutFile, type BooksStore, type OpenConflict } from '@bookkeeping/core/sync';

import { fieldsToChoose } from '../compare-versions';
import { describeRow } from '../describe-row';
import { labelOf } from '../field-words';
import { useOpenConflicts, useQueuedFiles, useRejectedRows } from '../hooks/use-sync-status';

const MOST_SHOWN = 50;

const differingLabels = (open: OpenConflict) =>
  fieldsToChoose(open).map(labelOf).join(', ').toLowerCase();

function describeFile(store: BooksStore, key: string) {
  const { entries, invoices, profiles } = withoutFile(store, key, nowInstant());
  const [[entry], [invoice]] = [entries, invoices];
  if (entry) return `The receipt of ${describeRow('entries', entry).title}`;
  if (invoice) return `The PDF of invoice ${invoice.number}`;
  return profiles.length > 0 ? 'Your logo' : 'An attached file';
}

interface RefusedItem {
  key: string;
  title: string;
  reason: string;
  /** Where to fix it. */
  href?: Href;
  discard: () => Promise<void>;
}

function RefusedRow({ item: { title, reason, href, discard } }: { item: RefusedItem }) {
  const { confirm, toastError } = useFeedback();

  async function askAndDiscard() {
    const message = 'The server does not have it, so it cannot be brought back.';
    if (await confirm({ title: 'Discard this change?', message, confirmLabel: 'Discard' })) {
      await discard().catch(toastError);
    }
  }

  return (
    <ListRow
      icon="alert-circle-outline"
      tone="negative"
      title={title}
      subtitle={reason}
      footer={
        <>
          {href && (
            <Button
              small
              label="Fix"
              aria-label={`Fix ${title}`}
              variant="tinted"
              onPress={() => router.navigate(href)}
            />
          )}
          <Button
            small
            label="Discard"
            aria-label={`Discard ${title}`}
            variant="destructive"
            onPress={askAndDiscard}
          />
        </>
      }
    />
  );
}

function useRefusedItems(): RefusedItem[] {
  const { books, media } = useOpenSession();
  const rows = useRejectedRows().map(({ table, row, reason }) => ({
    key: `${table} ${row.id} ${row.rev}`,
    ...describeRow(table, row),
    reason,
    discard: () => books.discard(table, row.id),
  }));
  async function discardFile(key: string) {
    await books.save(withoutFile(books, key, nowInstant()));
    await media.dequeue(key);
  }
  const files = useQueuedFiles().flatMap(({ key, refusal }) =>
    refusal
      ? { key, title: describeFile(books, key), reason: refusal, discard: () => discardFile(key) }
      : [],
  );
  return [...files, ...rows];
}

/** What sync cannot settle without the user: conflicts, and what the server refused. */
export function AttentionList() {
  const conflicts = useOpenConflicts();
  const refused = useRefusedItems();
  if (conflicts.length + refused.length === 0) return null;

  return (
    <View className="gap-3">
      {conflicts.length > 0 && (
        <RowGroup label="Changed in two places">
          {conflicts.slice(0, MOST_SHOWN).map((open) => (
            <ListRow
              key={open.conflict.id}
              icon="git-compare-outline"
              tone="caution"
              title={describeRow(open.table, open.current as Row).title}
              subtitle={`Compare the two versions: ${differingLabels(open)}`}
              onPress={() => router.push(`/settings/conflicts/${open.conflict.id}`)}
            />
          ))}
        </RowGroup>
      )}
      {refused.length > 0 && (
        <RowGroup label="Not accepted by the server">
          {refused.slice(0, MOST_SHOWN).map((item) => (
            <RefusedRow key={item.key} item={item} />
          ))}
        </RowGroup>
      )}
      {Math.max(conflicts.length, refused.length) > MOST_SHOWN && (
        <Text variant="hint">More will show here as you settle these.</Text>
      )}
    </View>
  );
}
