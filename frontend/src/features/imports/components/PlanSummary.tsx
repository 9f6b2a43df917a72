import { ListRow, MetricCard, MetricRow, Notice, RowGroup } from '@/components/ui';
import { usePaged } from '@/hooks/use-paged';
import {
  isTransfer,
  signedCents,
  type ImportPlan,
  type Movement,
} from '@bookkeeping/core/books/imports';
import { countEntries, formatDay, formatMoney } from '@bookkeeping/core/model';

const FIRST_ROWS = 8;

/** `plan` is missing while the file is first read. */
export function PlanTotals({ plan }: { plan: ImportPlan | undefined }) {
  const known = plan?.alreadyHere ?? 0;
  const figure = (cents?: number) => (cents === undefined ? '…' : formatMoney(cents));
  return (
    <>
      <MetricRow>
        <MetricCard label="Money in" value={figure(plan?.in_cents)} color="positive" />
        <MetricCard label="Money out" value={figure(plan?.out_cents)} />
      </MetricRow>
      {known > 0 && (
        <Notice message={`Skipping ${countEntries(known)} that you imported before.`} />
      )}
    </>
  );
}

function kindOf(movement: Movement, { moves }: ImportPlan): string {
  const otherAccount = moves.get(movement)?.account;
  if (otherAccount) return `Transfer ${signedCents(movement) > 0 ? 'from' : 'to'} ${otherAccount}`;
  if (movement.isFee) return 'Fee';
  if (isTransfer(movement)) return 'Transfer';
  if (movement.refund) return 'Refund';
  return movement.type === 'income' ? 'Money in' : 'Money out';
}

export function PlanRows({ plan }: { plan: ImportPlan }) {
  const [shown, more] = usePaged(plan.fresh, 'entries', FIRST_ROWS);
  if (shown.length === 0) return null;

  return (
    <RowGroup label="What was read">
      {shown.map((movement) => (
        <ListRow
          key={movement.id}
          title={movement.row.description || 'No description'}
          subtitle={`${formatDay(movement.row.date)} · ${kindOf(movement, plan)}`}
          amount={formatMoney(signedCents(movement))}
          amountColor={signedCents(movement) > 0 ? 'positive' : undefined}
        />
      ))}
      {more}
    </RowGroup>
  );
}
