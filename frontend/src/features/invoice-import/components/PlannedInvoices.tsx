import { Badge, ListRow, Notice, RowGroup } from '@/components/ui';
import { STANDING_TONES } from '@/features/invoices';
import { usePaged } from '@/hooks/use-paged';
import type { InvoiceImportPlan, PlannedInvoice } from '@bookkeeping/core/files/invoices';
import { STANDING_LABELS } from '@bookkeeping/core/invoices';
import { countOf, formatDay, formatMoney, sumOf } from '@bookkeeping/core/model';

export function PlannedInvoices({ plan }: { plan: InvoiceImportPlan }) {
  const [invoices, moreInvoices] = usePaged(plan.invoices, 'invoices');
  const [paidSince, morePaidSince] = usePaged(plan.paidSince, 'invoices');
  const total = formatMoney(sumOf(plan.invoices, (invoice) => invoice.total_cents));
  const clients = countOf(plan.newClients.length, 'new client');

  return (
    <>
      {plan.alreadyHere > 0 && (
        <Notice
          message={`Skipping ${countOf(plan.alreadyHere, 'invoice')} that you already have.`}
        />
      )}
      {paidSince.length > 0 && (
        <RowGroup label="Already here, and paid since">
          {paidSince.map(({ invoice, inFile, cents }) => (
            <ListRow
              key={invoice.id}
              title={inFile.client}
              subtitle={`${invoice.number} · ${inFile.status === 'paid' ? 'Now paid' : 'A part payment'}`}
              amount={formatMoney(cents)}
            />
          ))}
          {morePaidSince}
        </RowGroup>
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
