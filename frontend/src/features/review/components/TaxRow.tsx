import { useState } from 'react';

import type { TaxGuess } from '@bookkeeping/core/books/review';
import { formatDay, formatMoney } from '@bookkeeping/core/model';
import { authorityName } from '@bookkeeping/core/tax';

import { TaxPaymentSheet } from './TaxPaymentSheet';
import { WaitingRow, type Cursor } from './WaitingRow';
import { useTaxRows } from '../hooks/use-tax-rows';
import { describePeriod } from '../words';

/** A waiting payment of tax, with the quarter that it seems to be for. */
export function TaxRow({ guess, cursor }: { guess: TaxGuess; cursor?: Cursor }) {
  const { row, period, isLikely } = guess;
  const { confirm, decline } = useTaxRows();
  const [isOpen, setOpen] = useState(false);
  const open = () => setOpen(true);
  const payment = `${formatMoney(row.amount_cents)} on ${formatDay(row.date)}`;
  const guessed = period ? `Estimated tax for ${describePeriod(period)}` : 'Estimated tax';
  const choice = (label: string, onPress: () => unknown) => ({
    label,
    name: `${label}: ${payment}`,
    onPress,
  });

  return (
    <>
      <WaitingRow
        title={period ? authorityName(period.authority) : (row.vendor ?? 'State tax')}
        rows={[row]}
        suggestion={isLikely ? guessed : undefined}
        notes={[!isLikely && `${guessed}?`]}
        yes={choice('Yes', period ? () => confirm(row, period) : open)}
        no={choice('No', () => decline(row))}
        other={choice('Other', open)}
        cursor={cursor}
        onOpen={open}
      />
      {isOpen && <TaxPaymentSheet row={row} onClose={() => setOpen(false)} />}
    </>
  );
}
