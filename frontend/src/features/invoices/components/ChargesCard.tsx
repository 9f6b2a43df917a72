import { Card, CardHead, Divider, FigureLine, Text } from '@/components/ui';
import { formatQuantity, invoiceSummary } from '@bookkeeping/core/invoices';
import { formatMoney, lineCents, type Invoice } from '@bookkeeping/core/model';

export function ChargesCard({ invoice }: { invoice: Invoice }) {
  const summary = invoiceSummary(invoice);
  return (
    <Card>
      <CardHead title="Charges" />
      {invoice.lines.map((line, index) => (
        <FigureLine
          key={index}
          label={line.description}
          hint={
            line.qty === 1
              ? undefined
              : `${formatQuantity(line.qty)} × ${formatMoney(line.unit_cents)}`
          }
          value={formatMoney(lineCents(line))}
        />
      ))}
      {invoice.lines.length > 0 && <Divider />}
      {summary.map(([label, cents], index) => (
        <FigureLine
          key={label}
          label={label}
          value={formatMoney(cents)}
          total={index === summary.length - 1}
        />
      ))}
      {invoice.notes ? <Text color="muted">{invoice.notes}</Text> : null}
    </Card>
  );
}
