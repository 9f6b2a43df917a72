import { router } from 'expo-router';
import { useMemo, useState } from 'react';

import { Button, EmptyState, ListRow, RowGroup, Screen, SectionLabel } from '@/components/ui';
import { CategoryPicker } from '@/features/categories/components/CategoryPicker';
import { useLedger } from '@/hooks/use-ledger';
import { usePaged } from '@/hooks/use-paged';
import { useSave } from '@/hooks/use-save';
import { useVendors } from '@/hooks/use-vendors';
import { openSection } from '@/services/navigation';
import type { LedgerRow } from '@bookkeeping/core/books';
import {
  acceptSuggestions,
  reviewGroups,
  type ReviewGroup,
} from '@bookkeeping/core/books/suggestions';
import { countOf, formatDay } from '@bookkeeping/core/model';

import { GroupCard } from '../components/GroupCard';
import { GroupSheet } from '../components/GroupSheet';
import { IrsPaymentSheet } from '../components/IrsPaymentSheet';
import { useFileGroup } from '../hooks/use-file-group';
import { amountProps } from '../words';

const GROUPS_AT_A_TIME = 60;

export function ReviewScreen() {
  const books = useLedger('categories', 'clients');
  const vendors = useVendors();
  const all = useMemo(() => (vendors ? reviewGroups(books, vendors) : []), [books, vendors]);
  const groups = all.filter(({ tax }) => tax !== 'federal');
  const irsPayments = all.flatMap(({ tax, rows }) => (tax === 'federal' ? rows : [])).reverse();
  const waiting = books.ledger.rows.filter(({ reviewed }) => !reviewed).length;
  const save = useSave();
  const file = useFileGroup();
  const [shown, more] = usePaged(groups, 'vendors', GROUPS_AT_A_TIME);
  const [opened, setOpened] = useState<{
    group?: ReviewGroup;
    pick?: ReviewGroup;
    irs?: LedgerRow;
  }>({});
  const { group, pick, irs } = opened;
  const close = () => setOpened({});

  // Only what the user can see is accepted.
  const suggested = shown.filter(({ suggestion }) => suggestion);
  const unknown = shown.filter(({ suggestion }) => !suggestion);
  const acceptAll = () =>
    save(acceptSuggestions(suggested), `Filed ${countOf(suggested.length, 'vendor')}`);

  const cardOf = (item: ReviewGroup) => (
    <GroupCard
      key={item.key}
      group={item}
      onFile={(filing) => file(item, filing)}
      onChoose={() => setOpened({ pick: item })}
      onOpen={() => setOpened({ group: item })}
    />
  );

  return (
    <Screen
      back="/entries"
      eyebrow="Entries"
      title="To review"
      subtitle={
        waiting > 0
          ? `${countOf(waiting, 'row is', 'rows are')} waiting. One tap files all of a vendor’s rows.`
          : undefined
      }
      actions={
        <Button
          small
          label="Rules"
          variant="secondary"
          onPress={() => router.push('/settings/rules')}
        />
      }
    >
      {waiting === 0 && (
        <EmptyState
          icon="checkmark-done"
          tone="positive"
          title="Everything is filed"
          message="Rows from the statements that you import wait here until they have a category."
        >
          <Button label="See what to pay" onPress={() => openSection('/taxes')} />
          <Button
            variant="tinted"
            label="Import a statement"
            onPress={() => router.replace('/import')}
          />
        </EmptyState>
      )}
      {irsPayments.length > 0 && (
        <RowGroup label="Paid to the IRS">
          {irsPayments.map((entry) => (
            <ListRow
              key={entry.id}
              icon="business"
              title={formatDay(entry.date)}
              subtitle="Confirm its year and quarter"
              {...amountProps(entry.type, entry.amount_cents)}
              onPress={() => setOpened({ irs: entry })}
            />
          ))}
        </RowGroup>
      )}
      {suggested.length > 0 && <SectionLabel>Suggested</SectionLabel>}
      {suggested.map(cardOf)}
      {suggested.length > 1 && (
        <Button
          label={`Accept ${suggested.length} suggestions`}
          icon="checkmark-done"
          onPress={acceptAll}
        />
      )}
      {unknown.length > 0 && <SectionLabel>Need a category</SectionLabel>}
      {unknown.map(cardOf)}
      {more}

      {group && <GroupSheet group={group} onClose={close} />}
      {irs && <IrsPaymentSheet entry={irs} onClose={close} />}
      {pick && (
        <CategoryPicker
          kind={pick.type}
          title={`File ${pick.name} as`}
          onPick={(category) => file(pick, { category, business_pct: 100 })}
          onClose={close}
        />
      )}
    </Screen>
  );
}
