import { Badge, type Tone } from '@/components/ui';
import { STATUS_LABELS, type QuarterStatus } from '@bookkeeping/core/tax';

const STATUS_TONES: Record<QuarterStatus, Tone> = {
  nothing_due: 'neutral',
  paid: 'positive',
  late: 'negative',
  carried: 'neutral',
  due: 'brand',
  upcoming: 'neutral',
  filed: 'neutral',
};

export function StatusBadge({ status }: { status: QuarterStatus }) {
  return <Badge label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}
