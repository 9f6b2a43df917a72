import { router, type Href } from 'expo-router';
import { View } from 'react-native';

import { Button, ListRow, RowGroup, Text, useFeedback } from '@/components/ui';
import { useOpenSession } from '@/providers/use-session';

import { shownDifferences } from '../compare-versions';
import { describeRow } from '../describe-row';
import { useOpenConflicts, useQueuedFiles, useRejectedRows } from '../hooks/use-sync-status';

const MOST_SHOWN = 50;

const differingLabels = (current: object, lost: object) =>
  shownDifferences(current, lost)
    .map(({ label }) => label.toLowerCase())
    .join(', ');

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
  const files = useQueuedFiles().flatMap(({ key, refusal }) =>
    refusal
      ? { key, title: 'An attached file', reason: refusal, discard: () => media.dequeue(key) }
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
          {conflicts.slice(0, MOST_SHOWN).map(({ conflict, table, current, lost }) => (
            <ListRow
              key={conflict.id}
              icon="git-compare-outline"
              tone="caution"
              title={describeRow(table, current).title}
              subtitle={`Compare the two versions: ${differingLabels(current, lost)}`}
              onPress={() => router.push(`/settings/conflicts/${conflict.id}`)}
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
