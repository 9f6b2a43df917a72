import { useState } from 'react';
import { View } from 'react-native';

import { useLeaveGuard } from '@/components/form';
import { Button, ListRow, Notice, RowGroup, Screen, WorkProgress } from '@/components/ui';
import { countOf, formatDay, formatMoney } from '@bookkeeping/core/model';

import { STAGES } from './ReadingCard';
import { SavedReceipts } from './SavedReceipts';
import { ScannedExpense } from './ScannedExpense';
import { isUnread, type Scan, type ScanItem } from '../hooks/use-scan';

/** Several receipts: where each went, and the form for one doubtful receipt at a time. */
export function ScanBatch({ scan }: { scan: Scan }) {
  const [checking, setChecking] = useState<ScanItem>();
  if (!checking?.scanned) return <Overview scan={scan} onCheck={setChecking} />;

  const { scanned } = checking;
  const close = () => setChecking(undefined);
  const onSaved = () => {
    scan.update(checking, { scanned: undefined, saved: { receipt_id: scanned.image.id } });
    close();
  };
  return <ScannedExpense {...scanned} step={{ onSaved, onDiscard: close }} />;
}

function Overview({ scan, onCheck }: { scan: Scan; onCheck: (item: ScanItem) => void }) {
  const { items, reading } = scan;
  const { length: unread } = items.filter(isUnread);
  const doubtful = items.filter(({ scanned }) => scanned);
  const [next] = doubtful;
  const unsaved = unread + doubtful.length;
  const leave = useLeaveGuard(unsaved > 0, {
    question: {
      title: `Discard ${countOf(unsaved, 'receipt')}?`,
      message: 'What is still to read or to check has not been saved.',
      cancelLabel: 'Keep going',
    },
  });

  function footer() {
    if (reading) {
      const done = items.length - unread;
      const { stage, share = 0 } = reading.progress ?? {};
      const progress =
        stage === 'downloading'
          ? { label: STAGES.downloading, share }
          : {
              label: `Reading ${done + 1} of ${items.length}`,
              share: (done + share) / items.length,
            };
      return (
        <View className="flex-row items-center gap-4">
          <View className="flex-1">
            <WorkProgress {...progress} />
          </View>
          <Button small variant="neutral" label="Pause" onPress={scan.pause} />
        </View>
      );
    }
    if (unread > 0) return <Button label={`Read ${unread} more`} onPress={scan.resume} />;
    if (next) return <Button label="Check the next receipt" onPress={() => onCheck(next)} />;
    return <Button label="Done" onPress={() => leave('/entries')} />;
  }

  return (
    <Screen
      narrow
      eyebrow="Scan"
      title={countOf(items.length, 'receipt')}
      back="/"
      footer={footer()}
    >
      {items.map(
        ({ name, refusal }, at) =>
          refusal && <Notice key={at} tone="negative" title={name} message={refusal} />,
      )}
      {next && (
        <RowGroup label="To check">
          {doubtful.map((item, at) => {
            const { vendor, date, amount_cents } = item.scanned?.receipt.fields ?? {};
            return (
              <ListRow
                key={at}
                icon="eye-outline"
                tone="caution"
                title={vendor ?? item.name}
                subtitle={date ? formatDay(date) : 'Needs your details'}
                amount={amount_cents ? formatMoney(amount_cents) : undefined}
                onPress={() => onCheck(item)}
              />
            );
          })}
        </RowGroup>
      )}
      <SavedReceipts items={items.filter(({ saved }) => saved)} />
      {unsaved === 0 && <Button variant="plain" label="Scan more" onPress={scan.reset} />}
    </Screen>
  );
}
