import { Badge, Card, CardHead, ListRow, Notice, RowGroup, Text } from '@/components/ui';
import { usePaged } from '@/hooks/use-paged';
import type {
  InvoiceImportPlan,
  PlannedInvoice,
  SkippedRow,
} from '@bookkeeping/core/invoice-import';
import { STANDING_LABELS } from '@bookkeeping/core/invoices';
import { countOf, formatDay, formatMoney, sumOf } from '@bookkeeping/core/model';

import { STANDING_TONES } from './StandingBadge';

interface ImportPreviewProps {
  plan: InvoiceImportPlan;
  skipped: readonly SkippedRow[];
}

export function ImportPreview({ plan, skipped }: ImportPreviewProps) {
  const [invoices, moreInvoices] = usePaged(plan.invoices, 'invoices');
  const [problems, moreProblems] = usePaged(skipped, 'rows');
  const total = formatMoney(sumOf(plan.invoices, (invoice) => invoice.total_cents));
  const clients = countOf(plan.newClients.length, 'new client');

  return (
    <>
      {plan.alreadyHere > 0 && (
        <Notice
          message={`Skipping ${countOf(plan.alreadyHere, 'invoice')} that you already have.`}
        />
      )}
      {skipped.length > 0 && (
        <Card>
          <CardHead
            icon="warning-outline"
            tone="caution"
            title={`${countOf(skipped.length, 'row')} left out`}
            hint="You can fix the file and import it again. Nothing is added twice."
          />
          {problems.map(({ line, reason }) => (
            <Text key={line}>{`Line ${line}: ${reason}`}</Text>
          ))}
          {moreProblems}
        </Card>
      )}
      {invoices.length > 0 && (
        <RowGroup label={`${countOf(plan.invoices.length, 'invoice')} · ${total} · ${clients}`}>
          {invoices.map((invoice) => (
            <PlannedRow key={invoice.id} invoice={invoice} />
          ))}
          {moreInvoices}
        </RowGroup>
      )}
    </>
  );
}

function PlannedRow({ invoice }: { invoice: PlannedInvoice }) {
  const { number, newNumber, status, paid_cents } = invoice;
  return (
    <ListRow
      title={invoice.client}
      subtitle={`${newNumber} · Issued ${formatDay(invoice.issue_date)}`}
      amount={formatMoney(invoice.total_cents)}
      footer={
        <>
          <Badge label={STANDING_LABELS[status]} tone={STANDING_TONES[status]} />
          {status === 'sent' && paid_cents > 0 && (
            <Badge label={`${formatMoney(paid_cents)} paid`} />
          )}
          {number && number !== newNumber && <Badge tone="caution" label={`${number} is taken`} />}
        </>
      }
    />
  );
}
