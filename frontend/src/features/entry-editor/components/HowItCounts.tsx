import { useWatch } from 'react-hook-form';

import { Card, CardHead, FigureLine, Text } from '@/components/ui';
import { useBooks } from '@/hooks/use-books';
import { previewTotals } from '@bookkeeping/core/books';
import { formatMoney } from '@bookkeeping/core/model';

import type { EntryForm } from '../hooks/use-entry-form';

/** What the entry would add to the books, as it is typed. */
export function HowItCounts({ form }: { form: EntryForm }) {
  const values = useWatch({ control: form.control, compute: (typed) => typed });
  const totals = previewTotals(values, useBooks('categories'));

  return (
    <Card>
      <CardHead title="How it counts" icon="calculator-outline" />
      {!totals && <Text color="muted">Shows once there is an amount and a category.</Text>}
      {totals && values.type === 'income' && (
        <FigureLine total label="Business income" value={formatMoney(totals.income_cents)} />
      )}
      {totals && values.type === 'expense' && (
        <>
          <FigureLine label="Business expense" value={formatMoney(totals.expense_cents)} />
          <FigureLine total label="Deductible" value={formatMoney(totals.deductible_cents)} />
        </>
      )}
    </Card>
  );
}
