import { Fragment } from 'react';

import { Card, CardHead, Divider, FigureLine } from '@/components/ui';
import { formatMoney } from '@bookkeeping/core/model';
import { describeParts, type Statement } from '@bookkeeping/core/reports';

export function StatementCards({ statement }: { statement: Statement }) {
  return statement.sections.map(({ title, rows }) => (
    <Card key={title}>
      <CardHead title={title} />
      {rows.map((row, index) => (
        <Fragment key={index}>
          {row.isTotal && index > 0 && <Divider />}
          <FigureLine
            label={row.line ? `Line ${row.line} · ${row.label}` : row.label}
            hint={describeParts(row)}
            value={formatMoney(row.cents)}
            total={row.isTotal}
          />
        </Fragment>
      ))}
    </Card>
  ));
}
