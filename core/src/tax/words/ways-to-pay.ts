import { paymentDueIn } from '../next-payment';
import type { Worksheet } from '../worksheet';
import { DIRECT_PAY_URL } from './payment';

/** Where to pay each authority that is owed something, and what to choose there. */
export function waysToPay(worksheet: Worksheet) {
  const { year, state } = worksheet;
  if (worksheet.filed_on) return [];
  const payment = paymentDueIn(worksheet);
  const ways = [];
  if (payment.amount_cents > 0) {
    ways.push({
      label: 'Pay at IRS Direct Pay',
      url: DIRECT_PAY_URL,
      hint: `On the IRS site, choose Estimated Tax and the year ${year}.`,
    });
  }
  if (state?.website && payment.state?.amount_cents) {
    const form = state.form ? ` (Form ${state.form})` : '';
    const local = state.local_lines.length > 0 ? ' It covers your local tax too.' : '';
    ways.push({
      label: `Pay ${state.name}`,
      url: state.website,
      hint: `On ${state.name}'s site, choose an estimated payment for ${year}${form}.${local}`,
    });
  }
  return ways;
}
