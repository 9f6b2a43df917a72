import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { Button, ListRow, Notice, RowGroup, Sheet, Steady } from '@/components/ui';
import { useLedger } from '@/hooks/use-ledger';
import { usePaged } from '@/hooks/use-paged';
import {
  incomeWithoutClient,
  payerAsClient,
  payerKey,
  type Unassigned,
} from '@bookkeeping/core/books/review';
import { countOf, formatDay, formatMoney, sumOf, type DayRange } from '@bookkeeping/core/model';

import { ClientPicker } from './ClientPicker';
import { useGiveToClient } from '../hooks/use-give-to-client';

/** Says how much income is in no client's total, and lets the user say who paid it. */
export function UnassignedIncome({ range }: { range: DayRange }) {
  const books = useLedger('categories', 'clients');
  const payers = useMemo(() => incomeWithoutClient(books, range), [books, range]);
  const give = useGiveToClient();
  const [shown, more] = usePaged(payers, 'payers');
  const [isOpen, setOpen] = useState(false);
  const [asked, ask] = useState<Unassigned['rows']>();
  if (payers.length === 0) {
    if (isOpen) setOpen(false);
    return null;
  }

  function addAsClient(rows: Unassigned['rows']) {
    const added = payerAsClient(books.clients, rows[0]);
    return give(rows, { id: added.id, added });
  }

  function rowOf({ rows, income_cents }: Unassigned) {
    const [first] = rows;
    const name = first.vendor ?? 'No name';
    return (
      <View key={first.id}>
        <ListRow
          title={name}
          subtitle={rows.length > 1 ? countOf(rows.length, 'payment') : formatDay(first.date)}
          amount={formatMoney(income_cents)}
        />
        <View className="flex-row flex-wrap gap-2 px-4 pb-3">
          {payerKey(first) !== '' && (
            <Button
              small
              variant="tinted"
              label="Add as a client"
              aria-label={`Add as a client: ${name}`}
              onPress={() => addAsClient(rows)}
            />
          )}
          <Button
            small
            variant="secondary"
            label="Choose a client"
            aria-label={`Choose a client for ${name}`}
            onPress={() => ask(rows)}
          />
        </View>
      </View>
    );
  }

  return (
    <>
      <Notice
        title={`${formatMoney(sumOf(payers, (payer) => payer.income_cents))} of income has no client`}
        message="The 1099 check leaves it out."
        action={{ label: 'Say who paid', onPress: () => setOpen(true) }}
      />
      {isOpen && (
        <Sheet tall title="Income with no client" onClose={() => setOpen(false)}>
          <Steady watch={payers.length}>
            <RowGroup>{shown.map(rowOf)}</RowGroup>
          </Steady>
          {more}
          {asked && (
            <ClientPicker
              title="Who paid?"
              onPick={(client) => give(asked, client)}
              onClose={() => ask(undefined)}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
