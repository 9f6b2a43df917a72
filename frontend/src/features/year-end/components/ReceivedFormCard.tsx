import { View } from 'react-native';

import { Badge, Button, Card, Divider, FigureLine, Text } from '@/components/ui';
import { usePaged } from '@/hooks/use-paged';
import { formatDay, formatMoney } from '@bookkeeping/core/model';
import { describeGap, type CheckedForm } from '@bookkeeping/core/year-end';

export function ReceivedFormCard({
  checked,
  onEdit,
}: {
  checked: CheckedForm;
  onEdit: () => void;
}) {
  const { form, books_cents, difference_cents, nearNewYear, hint } = checked;
  const [shown, more] = usePaged(nearNewYear, 'payments', 5);
  const tone = difference_cents === 0 ? 'positive' : difference_cents > 0 ? 'caution' : 'neutral';
  return (
    <Card role="group" aria-label={`${form.kind} from ${form.payer}`}>
      <View className="flex-row items-center gap-3">
        <Text variant="strong" level={2} className="flex-1">
          {form.payer}
        </Text>
        <Button small variant="secondary" label="Edit" onPress={onEdit} />
      </View>
      <FigureLine label={`On the ${form.kind}`} value={formatMoney(form.amount_cents)} />
      <FigureLine
        label="In your books"
        hint={form.kind === '1099-K' ? 'Before fees and refunds, with sales tax' : undefined}
        value={formatMoney(books_cents)}
      />
      <View className="flex-row">
        <Badge label={describeGap(checked)} tone={tone} />
      </View>
      {shown.length > 0 && (
        <>
          <Divider />
          <Text variant="hint">
            Paid near New Year, so they may have counted it in the other year:
          </Text>
          {shown.map(({ row, cents }) => (
            <FigureLine
              key={row.id}
              label={formatDay(row.date)}
              hint={cents === Math.abs(difference_cents) ? 'Exactly the difference' : undefined}
              value={formatMoney(cents)}
            />
          ))}
          {more}
        </>
      )}
      {hint ? <Text variant="hint">{hint}</Text> : null}
    </Card>
  );
}
