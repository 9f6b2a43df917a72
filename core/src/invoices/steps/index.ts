import { keepWhatWasMailed, settleSchedules, settleTotals } from './settle-derived';
import { settleNumbers } from './settle-numbers';
import { settlePayments } from './settle-payments';
import type { PushStep } from '../../model';

export const INVOICE_STEPS: readonly PushStep[] = [
  { settle: settleTotals },
  { settle: keepWhatWasMailed },
  { settle: settleNumbers },
  { settle: settleSchedules },
  { settle: settlePayments },
];
