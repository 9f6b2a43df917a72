// What stands between the books and a tax figure that can be trusted.
import {
  countEntries,
  countOf,
  formatDollars,
  formatMoney,
  monthName,
  type Account,
} from '../../model';
import type { LooseEnd, MoneyMoved, MonthState } from '../accounts';
import { describeRange } from '../date-presets';

const KINDS: Record<Account['kind'], string> = {
  bank: 'Bank',
  card: 'Card',
  processor: 'Processor',
  cash: 'Cash',
};

export const ACCOUNT_USE_LABELS: Record<Account['use'], string> = {
  mixed: 'Business and personal',
  business: 'Business only',
};

export const MONTH_STATE_LABELS: Record<MonthState, string> = {
  covered: 'imported',
  partial: 'partly imported',
  missing: 'missing',
  empty: 'marked empty',
  unneeded: 'not needed',
};

/** "Bank ending 1234 · Business only" */
export const describeAccount = ({ kind, use, last_digits, closed_on }: Account) =>
  [
    KINDS[kind] + (last_digits ? ` ending ${last_digits}` : ''),
    closed_on ? 'Closed' : ACCOUNT_USE_LABELS[use],
  ].join(' · ');

const listOf = (items: string[]) => items.join(', ').replace(/, (?!.*, )/, ' and ');

/** Three or more months in a row are named by their ends, as "March to May". */
function runsOf(months: number[]): string[] {
  const lasts = months.filter((month) => !months.includes(month + 1));
  return months
    .filter((month) => !months.includes(month - 1))
    .flatMap((first, index) => {
      const last = lasts[index] ?? first;
      const names = [...new Set([first, last])].map(monthName);
      return last - first > 1 ? names.join(' to ') : names;
    });
}

const inAndOut = ({ in_cents, out_cents }: Omit<MoneyMoved, 'count'>) =>
  [in_cents && `${formatDollars(in_cents)} in`, out_cents && `${formatDollars(out_cents)} out`]
    .filter(Boolean)
    .join(' and ');

export function describeLooseEnd(end: LooseEnd): { title: string; detail: string } {
  switch (end.kind) {
    case 'missing_months': {
      const parts = end.partial.map((month) => `part of ${monthName(month)}`);
      const usual = end.usual && inAndOut(end.usual);
      return {
        title: `${end.account.name} is missing ${listOf([...runsOf(end.missing), ...parts])}`,
        detail: usual
          ? `Its other months average ${usual}.`
          : 'Money from those days is not in your tax.',
      };
    }
    case 'broken_balance':
      return {
        title: `${end.account.name} is off by ${formatMoney(Math.abs(end.off_cents))}`,
        detail: `Its balances show more money ${end.off_cents > 0 ? 'in' : 'out'} than your files list for ${describeRange(end)}.`,
      };
    case 'questions':
      return {
        title: `${countOf(end.count, 'question')} to answer`,
        detail: `${formatMoney(end.cents)} could be counted twice, or not at all.`,
      };
    case 'unfiled': {
      const effects = [
        end.in_cents && `${formatMoney(end.in_cents)} received may not all be income.`,
        end.out_cents && `${formatMoney(end.out_cents)} spent is not deducted yet.`,
      ];
      return {
        title: `${countEntries(end.count)} to file`,
        detail: effects.filter(Boolean).join(' '),
      };
    }
  }
}
