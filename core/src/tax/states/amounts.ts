// Works out what a state's tables describe, in cents, for one household.
import type { Household } from './household';
import { percentOf, scaleCents, sumOf, type FilingStatus } from '../../model';
import { orZero } from '../forms/amounts';
import type {
  Amount,
  Bracket,
  Count,
  Item,
  Measure,
  Money,
  PhaseOut,
  Stairs,
} from './tables/schema';

type Counted<T> = T | { by: Count; values: T[] };
type Choice<T> = Counted<T> | Record<FilingStatus, Counted<T>>;

export function pick<T>(choice: Choice<T>, household: Household): T {
  if (typeof choice !== 'object' || choice === null) return choice;
  if ('single' in choice) return pick(choice[household.status], household);
  if (!('by' in choice)) return choice;
  return choice.values[Math.min(household.counts[choice.by], choice.values.length - 1)]!;
}

export const inCents = (dollars: number) => Math.round(dollars * 100);

export function moneyOf(money: Money, household: Household): number {
  const value = pick<number | Measure | Amount>(money, household);
  if (typeof value === 'number') return inCents(value);
  return typeof value === 'string' ? household.measures[value] : amountOf(value, household);
}

/** Each slice of `cents` at its own rate. */
export function atRates(choice: Choice<Bracket[]>, cents: number, household: Household): number {
  return pick<Bracket[]>(choice, household).reduce((sum, { over, rate_pct, plus = 0 }, i, all) => {
    const slice = Math.min(cents, inCents(all[i + 1]?.over ?? Infinity)) - inCents(over);
    return slice > 0 ? sum + percentOf(slice, rate_pct) + inCents(plus) : sum;
  }, 0);
}

/** The last row that `cents` exceeds, or else the first. */
export const rowAt = <Row extends { over: number }>(rows: Row[], cents: number): Row =>
  rows.reduce((found, row) => (cents > inCents(row.over) ? row : found));

function stairsClimbed({ start, step, round }: Stairs, income: number, household: Household) {
  const stairs = orZero(income - moneyOf(start, household)) / moneyOf(step, household);
  return round === 'up' ? Math.ceil(stairs) : Math.floor(stairs);
}

function lossTo(phaseOut: PhaseOut, cents: number, income: number, household: Household): number {
  if ('taper' in phaseOut) return atRates(phaseOut.taper, income, household);
  if ('width' in phaseOut) {
    const excess = orZero(income - moneyOf(phaseOut.start, household));
    return scaleCents(cents, excess, moneyOf(phaseOut.width, household));
  }
  const stairs = stairsClimbed(phaseOut, income, household);
  return 'less' in phaseOut
    ? stairs * moneyOf(phaseOut.less, household)
    : percentOf(cents, stairs * phaseOut.less_pct);
}

const incomeFor = ({ on = 'state_agi' }: Amount, household: Household) => moneyOf(on, household);

export function applies(amount: Amount, household: Household): boolean {
  const { statuses, localities, from_age, to_age, income_over, income_limit } = amount;
  const { status, locality, age, measures } = household;
  const excesses = (figures: Partial<Record<Measure, number>> = {}) =>
    Object.entries(figures).map(([name, dollars]) => measures[name as Measure] - inCents(dollars));
  const isOver = (money: Money) => incomeFor(amount, household) > moneyOf(money, household);

  return (
    (!statuses || statuses.includes(status)) &&
    (!localities || localities.includes(locality)) &&
    (from_age === undefined || (age !== null && age >= from_age)) &&
    (to_age === undefined || (age !== null && age <= to_age)) &&
    excesses(amount.needs).every((excess) => excess >= 0) &&
    excesses(amount.limits).every((excess) => excess <= 0) &&
    (income_over === undefined || isOver(income_over)) &&
    (income_limit === undefined || !isOver(income_limit))
  );
}

const stepAt = (steps: NonNullable<Amount['steps']>, income: number, household: Household) =>
  rowAt(pick<{ over: number; value: number }[]>(steps, household), income).value;

function baseOf(amount: Amount, income: number, household: Household): number {
  const { steps, brackets, phase_in } = amount;
  if (steps) return inCents(stepAt(steps, income, household));
  if (brackets) return atRates(brackets, income, household);
  if (!phase_in) return moneyOf(amount.of ?? amount.amount ?? 0, household);
  return stairsClimbed(phase_in, income, household) * moneyOf(phase_in.add, household);
}

function shareOf({ pct = 100, pct_steps }: Amount, income: number, household: Household): number {
  if (pct_steps) return stepAt(pct_steps, income, household);
  return pct === 'local_rate' ? household.localRatePct : pick<number>(pct, household);
}

export function amountOf(amount: Amount, household: Household): number {
  if (!applies(amount, household)) return 0;
  const { above = 0, plus = 0, minus = 0, max = Infinity, at_least = 0 } = amount;
  const { phase_out, per } = amount;
  const money = (value: Money) => moneyOf(value, household);
  const income = incomeFor(amount, household);
  const phasedOut = (cents: number, stage?: 'total') =>
    phase_out && phase_out.applies_to === stage
      ? Math.max(cents - lossTo(phase_out, cents, income, household), money(phase_out.floor ?? 0))
      : cents;

  const share = shareOf(amount, income, household);
  const each = percentOf(orZero(baseOf(amount, income, household) - money(above)), share);
  const total = phasedOut(each) * (per ? household.counts[per] : 1) + money(plus);
  return Math.max(Math.min(phasedOut(total, 'total') - money(minus), money(max)), money(at_least));
}

/** A step of a state's return. It is negative when it lowers the income or the tax. */
export interface StateLine {
  name: string;
  cents: number;
}

export const linesOf = (items: Item[] = [], sign: 1 | -1, household: Household): StateLine[] =>
  items
    .map((item) => ({ name: item.name, cents: sign * amountOf(item, household) }))
    .filter(({ cents }) => cents !== 0);

export const totalOf = (lines: StateLine[]) => sumOf(lines, ({ cents }) => cents);
