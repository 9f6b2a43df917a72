import { planLimitsStep } from '../access';
import { INVOICE_STEPS } from '../invoices/steps';
import type { PushStep } from '../sync';

/** Every feature's rule for the server, in the order in which they run. */
export function pushSteps(): PushStep[] {
  return [planLimitsStep, ...INVOICE_STEPS];
}
