// What a table says around its rows: whose it is, its period, and its first and last balance.
import type { DayRange } from '../../../model';
import { dayReader, isWrittenDate } from '../../tables';
import { lastDigitsOf } from '../accounts';
import { anyCents, isBlank } from './cells';
import type { Plan } from './plan';

const OPENING = /^(beginning|opening|starting|previous) balance/i;
const CLOSING = /^(ending|closing|new) balance($|\W+(as of|on|\d))/i;
const PERIOD = /^(date range|(statement )?period)\b/i;
const DATES = /\b(\d\d?\/\d\d?\/\d{4}|\d{4}-\d\d-\d\d)\b/g;

export function summaryOf({ table: { above, rows }, order, calendar }: Plan) {
  const edges = [...above, ...rows.slice(0, 2), ...rows.slice(-4)].map(({ cells }) =>
    cells.filter((cell) => !isBlank(cell)),
  );
  const rowOf = (label: RegExp) =>
    edges.find((cells) => cells.some((cell) => label.test(cell))) ?? [];
  const readDay = dayReader({ name: '', values: [], order, ...calendar });
  const daysOf = (label: RegExp) =>
    (rowOf(label).join(' ').match(DATES) ?? []).map((date) => readDay(date) ?? undefined);
  const centsOf = (label: RegExp) =>
    rowOf(label)
      .filter((cell) => !isWrittenDate(cell))
      .map(anyCents)
      .filter((cents) => cents !== null)
      .pop() ?? null;

  const [from = daysOf(OPENING)[0], to = daysOf(CLOSING)[0]] = daysOf(PERIOD);
  const period: DayRange = { from, to };
  return {
    title: above.map(({ cells }) => cells.join(' ')).join('\n'),
    last_digits: lastDigitsOf(rowOf(/^(account|(credit )?card) (number|no|#)/i).join(' ')),
    period,
    opening_cents: centsOf(OPENING),
    closing_cents: centsOf(CLOSING),
  };
}
