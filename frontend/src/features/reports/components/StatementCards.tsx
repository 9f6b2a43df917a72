import { Fragment } from 'react';

import { Card, CardHead, Divider, FigureLine } from '@/components/ui';
import { formatMoney } from '@bookkeeping/core/model';
import { describeParts, type Statement } from '@bookkeeping/core/reports';

export function StatementCards({ statement }: { statement: Statement }) {
  return statement.sections.map(({ title, rows }) => (
    <Card key={title}>
      <CardHead title={title} />
      {rows.map(({ line, label, cents, parts, isTotal }, index) => (
        <Fragment key={index}>
          {isTotal && <Divider />}
          <FigureLine
            label={line ? `Line ${line} · ${label}` : label}
            hint={parts && describeParts(parts)}
            value={formatMoney(cents)}
            total={isTotal}
          />
        </Fragment>
      ))}
    </Card>
  ));
}
