import { planLimitsStep } from '../../../access';
import { INVOICE_STEPS } from '../../../invoices/steps';
import { tripPricingStep } from '../../../mileage';
import type { PushStep } from '../../../model';
import { ownAnswersStep, paymentDatesStep } from '../../../tax';
import { BUNDLED_TABLES } from '../../../tax/tables';

/** Every feature's rule for the server, in the order in which they run. */
export function pushSteps(readTables = async () => BUNDLED_TABLES): PushStep[] {
  return [
    planLimitsStep,
    paymentDatesStep,
    ...INVOICE_STEPS,
    tripPricingStep(readTables),
    ownAnswersStep,
  ];
}
