import { countOf, FILING_STATUS_LABELS, STATE_NAMES } from '../../model';
import { dependentsOf } from '../household';
import type { TaxSettings } from '../settings';

/** "Head of household · 2 dependents · Texas" */
export function describeHousehold(settings: TaxSettings): string {
  const dependents = dependentsOf(settings);
  return [
    FILING_STATUS_LABELS[settings.filing_status],
    ...(dependents > 0 ? [countOf(dependents, 'dependent')] : []),
    settings.state ? STATE_NAMES[settings.state] : 'No state chosen',
  ].join(' · ');
}
