import {
  Card,
  CardHead,
  ListRow,
  MetricCard,
  MetricRow,
  Notice,
  RowGroup,
  Text,
} from '@/components/ui';
import { usePaged } from '@/hooks/use-paged';
import {
  isTransfer,
  signedCents,
  type ImportPlan,
  type Movement,
  type SkippedRow,
} from '@bookkeeping/core/imports';
import { countOf, formatDay, formatMoney } from '@bookkeeping/core/model';

const FIRST_ROWS = 8;

export function PlanTotals({ plan }: { plan: ImportPlan }) {
  const known = countOf(plan.alreadyHere, 'entry', 'entries');
  return (
    <>
      <MetricRow>
        <MetricCard label="Money in" value={formatMoney(plan.in_cents)} color="positive" />
        <MetricCard label="Money out" value={formatMoney(plan.out_cents)} />
      </MetricRow>
      {plan.alreadyHere > 0 && <Notice message={`Skipping ${known} that you imported before.`} />}
    </>
  );
}

export function SkippedRows({ skipped }: { skipped: readonly SkippedRow[] }) {
  const unreadable = skipped.filter((row) => row.unreadable);
  const unmoved = skipped.filter((row) => !row.unreadable);
  const [shown, more] = usePaged([...unreadable, ...unmoved], 'skipped rows', FIRST_ROWS);
  if (skipped.length === 0) return null;

  const isMoneyMissing = unreadable.length > 0;
  return (
    <Card>
      <CardHead
        icon={isMoneyMissing ? 'warning-outline' : 'remove-circle-outline'}
        tone={isMoneyMissing ? 'caution' : undefined}
        title={`${countOf(skipped.length, 'row')} skipped`}
        hint={
          isMoneyMissing
            ? 'You can fix the file and import it again. Nothing is added twice.'
            : 'No money moved in these.'
        }
      />
      {shown.map(({ line, reason }, index) => (
        <Text key={index}>{`Line ${line}: ${reason}`}</Text>
      ))}
      {more}
    </Card>
  );
}

function kindOf(movement: Movement): string {
  if (movement.isFee) return 'Fee';
  if (isTransfer(movement)) return 'Transfer';
  if (movement.refund) return 'Refund';
  return movement.type === 'income' ? 'Money in' : 'Money out';
}

export function PlanRows({ movements }: { movements: readonly Movement[] }) {
  const [shown, more] = usePaged(movements, 'entries', FIRST_ROWS);
  if (movements.length === 0) return null;

  return (
    <RowGroup label="What was read">
      {shown.map((movement) => (
        <ListRow
          key={movement.id}
          title={movement.row.description || 'No description'}
          subtitle={`${formatDay(movement.row.date)} · ${kindOf(movement)}`}
          amount={formatMoney(signedCents(movement))}
          amountColor={signedCents(movement) > 0 ? 'positive' : undefined}
        />
      ))}
      {more}
    </RowGroup>
  );
}
