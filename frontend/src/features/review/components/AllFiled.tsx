import { router } from 'expo-router';

import { Button, Card, CardHead, Divider, EmptyState, FigureLine } from '@/components/ui';
import { openSection } from '@/services/navigation';
import { formatDollars, formatMoney } from '@bookkeeping/core/model';

import type { PassProgress } from '../hooks/use-pass-progress';

/** The end of the pass, with what it came to. */
export function AllFiled({ worksheet, saved_cents }: PassProgress) {
  const { income_cents, net_cents } = worksheet.to_date;
  return (
    <>
      <EmptyState
        icon="checkmark-done"
        tone="positive"
        title="Everything is sorted"
        message={
          saved_cents > 0
            ? `That took ${formatDollars(saved_cents)} off your estimated tax. Next time, these vendors are suggested as you filed them.`
            : 'Rows from the statements that you import wait here until they have a category.'
        }
      >
        <Button label="See what to pay" onPress={() => openSection('/taxes')} />
        <Button
          variant="tinted"
          label="Import a statement"
          onPress={() => router.replace('/import')}
        />
      </EmptyState>
      {worksheet.has_entries && (
        <Card testID="year-so-far">
          <CardHead
            title={`Your books for ${worksheet.year}`}
            trailing={
              <Button
                small
                variant="plain"
                label="See your clients"
                onPress={() => openSection('/clients')}
              />
            }
          />
          <FigureLine label="Income" value={formatMoney(income_cents)} />
          <FigureLine label="Deductions" value={formatMoney(income_cents - net_cents)} />
          <Divider />
          <FigureLine total label="Net profit" value={formatMoney(net_cents)} />
        </Card>
      )}
    </>
  );
}
