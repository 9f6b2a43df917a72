import { Fragment } from 'react';

import { Card, CardHead, Divider, FigureLine, Text } from '@/components/ui';
import { describeDifference, type ComparedYear } from '@bookkeeping/core/books/batch';
import { formatMoney } from '@bookkeeping/core/model';

/** Each year's business totals, to hold against the old tool's own reports. */
export function YearComparison({ tool, years }: { tool: string; years: readonly ComparedYear[] }) {
  if (years.length === 0) return null;
  return (
    <Card>
      <CardHead
        icon="git-compare-outline"
        title="Your years"
        hint={`Compare these with your reports in ${tool}.`}
      />
      {years.map((one) => (
        <Fragment key={one.year}>
          <Divider />
          <Text variant="heading" level={3}>
            {one.year}
          </Text>
          <FigureLine
            total
            label="Income"
            value={formatMoney(one.ours.income_cents)}
            hint={describeDifference(one, 'income')}
          />
          <FigureLine
            total
            label="Expenses"
            value={formatMoney(one.ours.expense_cents)}
            hint={describeDifference(one, 'expense')}
          />
        </Fragment>
      ))}
    </Card>
  );
}
