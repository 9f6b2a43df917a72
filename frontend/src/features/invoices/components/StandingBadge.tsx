import { Badge, type Tone } from '@/components/ui';
import {
  describeStanding,
  mailNoticeOf,
  standingOf,
  type InvoiceStanding,
} from '@bookkeeping/core/invoices';
import type { Day, Invoice } from '@bookkeeping/core/model';

export const STANDING_TONES: Record<InvoiceStanding, Tone> = {
  draft: 'neutral',
  sent: 'brand',
  overdue: 'negative',
  paid: 'positive',
  void: 'neutral',
};

/** A repeat that is filed under Sent, and has not gone out, never reads "Sent". */
export function StandingBadge({ invoice, today }: { invoice: Invoice; today: Day }) {
  const standing = standingOf(invoice, today);
  const unmailed = mailNoticeOf(invoice);
  return (
    <>
      {!(unmailed && standing === 'sent') && (
        <Badge label={describeStanding(invoice, today)} tone={STANDING_TONES[standing]} />
      )}
      {unmailed && <Badge tone="caution" icon="mail-outline" label={unmailed.title} />}
    </>
  );
}
