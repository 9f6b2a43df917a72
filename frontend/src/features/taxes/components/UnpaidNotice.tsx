import { Notice } from '@/components/ui';
import { useToday } from '@/hooks/use-today';
import { answerFor, type NextPayment } from '@bookkeeping/core/tax';

/** What last year still asks, while another year is shown. */
export function UnpaidNotice({ payment, onOpen }: { payment: NextPayment; onOpen: () => void }) {
  const { headline, detail } = answerFor(payment, useToday());
  const action = { label: `See ${payment.year}`, onPress: onOpen };
  return <Notice tone="caution" title={headline} message={detail} action={action} />;
}
