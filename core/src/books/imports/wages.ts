// Some clients pay a contractor through their payroll. Wages come often, and withholding leaves
// them with odd cents, so pay that is rare or round is not taken at its word.
import { daysBetween, groupBy, sumOf, type StoredLine } from '../../model';
import { privateIncomeKind, readsAsWork } from '../names';
import { quantile } from '../quantile';

/** The longest usual wait for wages that come twice a month, and for any wages. */
const [TWICE_MONTHLY_DAYS, MONTHLY_DAYS] = [18, 45];
/** Steady pay's upper quartile is at most this many times its lower one. */
const STEADY_SPREAD = 1.5;
/** It says only how the money came, so it means wages only if the pay is steady. */
const DIRECT_DEPOSIT = /\bdir(ect)? ?dep/i;
const BESIDE_WAGES = /\b(bonus|reimb|expense)/i;

type Lines = readonly StoredLine[];

function waitsBetween(lines: Lines): number[] {
  const days = [...new Set(lines.map(({ date }) => date))].sort();
  return days.slice(1).map((day, at) => daysBetween(days[at] ?? day, day));
}

function mayBeFees(pay: Lines, statementDays: number): boolean {
  const amounts = pay.map(({ cents }) => cents);
  const usualWait = quantile(waitsBetween(pay), 0.5) ?? statementDays;
  const isRound = amounts.filter((cents) => cents % 25 === 0).length > pay.length / 2;
  // An employee can have a fixed part of each paycheck sent to another account.
  const isFixedPart = usualWait <= TWICE_MONTHLY_DAYS && new Set(amounts).size === 1;
  const [low = 0, high = 0] = [0.25, 0.75].map((share) => quantile(amounts, share));
  return (
    usualWait > MONTHLY_DAYS ||
    (isRound && !isFixedPart) ||
    (high > low * STEADY_SPREAD && pay.every(({ text }) => DIRECT_DEPOSIT.test(text)))
  );
}

/** `doubtful` is worded as wages but may be fees. `extras` are an employer's bonuses and repaid costs. */
export function wagesIn(lines: Lines): Record<'doubtful' | 'extras', StoredLine[]> {
  const statementDays = sumOf(waitsBetween(lines), (days) => days);
  const worded = lines.filter(
    ({ reads_as, text }) => reads_as === 'private' && privateIncomeKind(text) === 'pay',
  );
  const employers = new Set(
    [...groupBy(worded, ({ name }) => name)].flatMap(([name, pay]) =>
      mayBeFees(pay, statementDays) ? [] : name,
    ),
  );
  return {
    doubtful: worded.filter(({ name }) => !employers.has(name)),
    extras: lines.filter(
      ({ name, cents, text }) =>
        cents > 0 && employers.has(name) && BESIDE_WAGES.test(text) && !readsAsWork(text),
    ),
  };
}
