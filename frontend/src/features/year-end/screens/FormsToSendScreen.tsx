import { useMemo } from 'react';

import { EmptyState, ListRow, Notice, RowGroup, Screen } from '@/components/ui';
import { openEntry } from '@/features/entries';
import { usePaged } from '@/hooks/use-paged';
import { formatDay, formatDollars, formatMoney } from '@bookkeeping/core/model';
import { formsToSend } from '@bookkeeping/core/year-end';

import { ContractorCard } from '../components/ContractorCard';
import { useYearEnd } from '../hooks/use-year-end';

export function FormsToSendScreen() {
  const input = useYearEnd();
  const { year } = input;
  const { all, needed, unnamed, threshold_cents, due_date } = useMemo(
    () => formsToSend(input),
    [input],
  );
  const [others, more] = usePaged(
    all.filter((paid) => paid.direct_cents < threshold_cents),
    'names',
  );
  const [checks, moreChecks] = usePaged(unnamed, 'payments');

  return (
    <Screen
      narrow
      back={`/finish?year=${year}`}
      eyebrow={`Finish ${year}`}
      title="1099s to send"
      subtitle={`For anyone you paid ${formatDollars(threshold_cents)} or more for work, by check, cash, Zelle or bank transfer.`}
    >
      {needed.length > 0 ? (
        <Notice
          icon="calendar-outline"
          title={`Due ${formatDay(due_date)}, to them and to the IRS`}
          message="You or your accountant file the forms. Each needs the tax id from their W-9, which this app does not store."
        />
      ) : (
        <EmptyState
          icon="checkmark"
          title="No forms to send"
          message={`Nobody in your books needs one for ${year}.`}
        />
      )}
      {all
        .filter((paid) => paid.direct_cents >= threshold_cents)
        .map((paid) => (
          <ContractorCard key={paid.contractor.id} paid={paid} year={year} />
        ))}
      {checks.length > 0 && (
        <RowGroup label="Say who these went to">
          {checks.map(({ row, cents }) => (
            <ListRow
              key={row.id}
              title={row.vendor ?? 'No name'}
              subtitle={formatDay(row.date)}
              amount={formatMoney(cents)}
              onPress={() => openEntry(row)}
            />
          ))}
          {moreChecks}
        </RowGroup>
      )}
      {others.length > 0 && (
        <RowGroup label="No form needed">
          {others.map(({ contractor, exemption, paid_cents }) => (
            <ListRow
              key={contractor.id}
              title={contractor.name}
              subtitle={exemption ?? undefined}
              amount={formatMoney(paid_cents)}
            />
          ))}
          {more}
        </RowGroup>
      )}
    </Screen>
  );
}
