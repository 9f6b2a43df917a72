import { ListRow, RowGroup } from '@/components/ui';
import { usePaged } from '@/hooks/use-paged';
import type { LedgerRow } from '@bookkeeping/core/books';
import { formatDay, formatMoney, isMoneyIn, signedCents } from '@bookkeeping/core/model';

const FIRST_ROWS = 5;

function kindOf(row: LedgerRow): string {
  const sides = row.matches.flatMap(({ left, right }) => [left, right]);
  const other = sides.find(({ account }) => account && account !== row.line?.account)?.account;
  if (row.transfer)
    return other ? `Transfer ${isMoneyIn(row) ? 'from' : 'to'} ${other.name}` : 'Transfer';
  if (row.line?.pending) return 'Pending';
  if (row.line?.reads_as === 'fee') return 'Fee';
  if (row.refund) return 'Refund';
  return isMoneyIn(row) ? 'Money in' : 'Money out';
}

export function PreviewRows({ rows }: { rows: readonly LedgerRow[] }) {
  const [shown, more] = usePaged(rows, 'entries', FIRST_ROWS);
  if (shown.length === 0) return null;

  return (
    <RowGroup label="What was read">
      {shown.map((row) => (
        <ListRow
          key={row.id}
          title={row.line?.text || row.vendor || 'No description'}
          subtitle={`${formatDay(row.line?.date ?? row.date)} · ${kindOf(row)}`}
          amount={formatMoney(signedCents(row))}
          amountColor={isMoneyIn(row) ? 'positive' : undefined}
        />
      ))}
      {more}
    </RowGroup>
  );
}
