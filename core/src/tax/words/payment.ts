import {
  formatMoney,
  STATE_NAMES,
  type Quarter,
  type TaxAuthority,
  type TaxPayment,
} from '../../model';
import { ownPartOf, type QuarterLine, type QuarterStatus } from '../quarters';
import type { TaxMethod } from '../settings';
import type { Worksheet } from '../worksheet';

export const DIRECT_PAY_URL = 'https://www.irs.gov/payments/direct-pay';

export const DISCLAIMER = 'These figures are estimates, not tax advice.';

export const METHOD_LABELS: Record<TaxMethod, string> = {
  rate: 'Flat rate',
  brackets: 'IRS brackets',
};

export const ORDINALS: Record<Quarter, string> = {
  1: 'first',
  2: 'second',
  3: 'third',
  4: 'fourth',
};

export const STATUS_LABELS: Record<QuarterStatus, string> = {
  nothing_due: 'Nothing due',
  paid: 'Paid',
  late: 'Late',
  carried: 'No penalty',
  due: 'Due next',
  upcoming: 'Upcoming',
  filed: 'Filed',
};

export const authorityName = (authority: TaxAuthority) =>
  authority === 'federal' ? 'IRS' : STATE_NAMES[authority];

/** Why a quarter counts as more or less paid than was recorded for it, or why it is not late. */
export function quarterNote(line: QuarterLine): string | undefined {
  const moved = line.paid_cents - ownPartOf(line).settled;
  if (line.status === 'carried')
    return 'There is no penalty for this, and it adds to your next payment';
  if (moved > 0) return `${formatMoney(moved)} of what you paid counts for other quarters`;
  return moved < 0 ? `${formatMoney(-moved)} of this came from your other payments` : undefined;
}

export function whyUncounted({ date, authority }: TaxPayment, { year, on, settings }: Worksheet) {
  if (authority !== 'federal' && authority !== settings.state) {
    return `Not counted, since that is not your state for ${year}.`;
  }
  return date > on ? 'It counts from its day.' : null;
}
