import { useState } from 'react';

import { CategoryPicker } from '@/features/categories';
import { ClientPicker, useGiveToClient } from '@/features/clients';
import { useBooks } from '@/hooks/use-books';
import { fromNewPayers, type Filing } from '@bookkeeping/core/books/review';
import {
  countedFiling,
  needsPayer,
  privateFiling,
  type ReviewGroup,
} from '@bookkeeping/core/books/suggestions';

import { RowsSheet } from './RowsSheet';
import { WaitingRow, type Cursor } from './WaitingRow';
import { useFiling } from '../hooks/use-filing';
import { describeFiling, filingWord } from '../words';

/** A vendor's or a payer's waiting rows. */
export function GroupRow({ group, cursor }: { group: ReviewGroup; cursor?: Cursor }) {
  const { name, type, rows, suggestion, isHabit, isUnusual } = group;
  const file = useFiling();
  const giveToClient = useGiveToClient();
  const [opened, open] = useState<'rows' | 'category' | 'client'>();
  const close = () => open(undefined);

  const counted = countedFiling(group);
  const personal = privateFiling(useBooks('categories'), group);
  const choiceOf = (filing: Filing | null) =>
    filing && {
      label: filingWord(filing),
      name: `${filingWord(filing)}: ${name}`,
      onPress: () => file([{ rows, filing }]),
    };

  return (
    <>
      <WaitingRow
        title={name}
        rows={rows}
        suggestion={suggestion ? describeFiling(suggestion) : undefined}
        notes={[
          rows[0].receipt_id !== null && 'With a receipt',
          isHabit && 'As you filed it before',
          suggestion && fromNewPayers({ rows, filing: suggestion }).length > 0 && 'New client',
          !suggestion && type === 'expense' && counted && `If business: ${describeFiling(counted)}`,
        ]}
        isUnusual={isUnusual}
        yes={choiceOf(counted)}
        no={choiceOf(personal)}
        other={{
          label: 'Other',
          name: `Other category for ${name}`,
          onPress: () => open('category'),
        }}
        prompt={
          needsPayer(group) && {
            label: 'Who paid?',
            name: `Who paid? ${name}`,
            onPress: () => open('client'),
          }
        }
        cursor={cursor}
        onOpen={() => open('rows')}
      />
      {opened === 'rows' && (
        <RowsSheet
          title={name}
          rows={rows}
          filing={counted}
          vendor={isUnusual ? null : group.vendor}
          onClose={close}
        />
      )}
      {opened === 'category' && (
        <CategoryPicker
          kind={type}
          title={`File ${name} as`}
          onPick={(category) => file([{ rows, filing: { category, business_pct: 100 } }])}
          onClose={close}
        />
      )}
      {opened === 'client' && suggestion && (
        <ClientPicker
          title="Who paid?"
          onPick={(client) => giveToClient(rows, client, suggestion)}
          onClose={close}
        />
      )}
    </>
  );
}
