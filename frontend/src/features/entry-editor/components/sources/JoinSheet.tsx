import { useDeferredValue, useMemo, useState } from 'react';

import { ListRow, RowGroup, SearchBox, Sheet, Text, useFeedback } from '@/components/ui';
import { entryLooks } from '@/features/entries';
import { useLedger } from '@/hooks/use-ledger';
import { useSave } from '@/hooks/use-save';
import { joinCandidates, joinRows, showRow, type LedgerRow } from '@bookkeeping/core/books';
import { formatDay, formatMoney } from '@bookkeeping/core/model';

interface JoinSheetProps {
  entry: LedgerRow;
  onJoined: () => void;
  onClose: () => void;
}

export function JoinSheet({ entry, onJoined, onClose }: JoinSheetProps) {
  const books = useLedger('categories', 'clients');
  const save = useSave();
  const { confirm, toastError } = useFeedback();
  const [text, setText] = useState('');
  const query = useDeferredValue(text);
  const candidates = useMemo(() => joinCandidates(books, entry, query), [books, entry, query]);
  const lookOf = entryLooks(books);

  async function join(other: LedgerRow) {
    const changes = joinRows(entry, other);
    if (typeof changes === 'string') return toastError(changes);
    const isSure =
      other.amount_cents === entry.amount_cents ||
      (await confirm({
        title: 'The amounts differ',
        message: `One is ${formatMoney(entry.amount_cents)}, and the other is ${formatMoney(other.amount_cents)}.`,
        confirmLabel: 'Join anyway',
        harmless: true,
      }));
    if (isSure && (await save(changes, 'Counted once'))) onJoined();
  }

  return (
    <Sheet
      tall
      title="Which is the same money?"
      header={<SearchBox label="Search name or amount" value={text} onChangeText={setText} />}
      onClose={onClose}
    >
      <Text color="muted">
        {candidates.length > 0
          ? `Choose the other record of this ${formatMoney(entry.amount_cents)}: a repeat, a refund, or the other side of a transfer.`
          : 'No entry comes close. Search for it by name or amount.'}
      </Text>
      {candidates.length > 0 && (
        <RowGroup>
          {candidates.map((other) => {
            const { title, amount, color, spoken } = lookOf(other);
            return (
              <ListRow
                key={other.id}
                title={title}
                subtitle={`${formatDay(other.date)} · ${showRow(other, title).source}`}
                amount={amount}
                amountColor={color}
                aria-label={`Join with ${spoken}`}
                onPress={() => join(other)}
              />
            );
          })}
        </RowGroup>
      )}
    </Sheet>
  );
}
