import { Badge, type Tone } from '@/components/ui';
import { describeStanding, standingOf, type InvoiceStanding } from '@bookkeeping/core/invoices';
import type { Day, Invoice } from '@bookkeeping/core/model';

export const STANDING_TONES: Record<InvoiceStanding, Tone> = {
  draft: 'neutral',
  sent: 'brand',
  overdue: 'negative',
  paid: 'positive',
  void: 'neutral',
};

export function StandingBadge({ invoice, today }: { invoice: Invoice; today: Day }) {
  const tone = STANDING_TONES[standingOf(invoice, today)];
  return <Badge label={describeStanding(invoice, today)} tone={tone} />;
}
