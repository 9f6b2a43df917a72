// Settles which rows count and which way their money goes, by the statement's own balances.
import { mainBalances } from './balances';
import { byRunningBalance } from './running-balance';
import type { Contents, Row, Section } from './sections';
import {
  asHeaded,
  asPrinted,
  asWorded,
  groupsOf,
  leftAside,
  signed,
  turnedRound,
  type Movement,
  type Rule,
} from './signs';
import { NOT_POSTED } from './wording';
import { groupBy, sumOf } from '../../model';

export interface Settled {
  onCard: boolean;
  /** In the page's order. */
  movements: Movement[];
  /** What is owed is negative. */
  opening: number | null;
  closing: number | null;
  byTotals: boolean;
  byRunningBalance: boolean;
}

export const isProved = ({ byTotals, byRunningBalance }: Settled) => byTotals || byRunningBalance;

const isDated = ({ rows }: Section) => rows.some(({ dates }) => dates.length > 0);

/** Gives a test for a section that only lists rows again, as one of checks often does. */
function repeatFinder(groups: readonly Section[]) {
  const keyOf = ({ dates, money }: Row) =>
    `${dates[0]?.date.monthAndDate.replace(/\b0/g, '')} ${Math.abs(money.amount.cents)}`;
  const isBare = ({ heading, rows }: Section) =>
    /\b(checks?|drafts?|items)\b/i.test(heading) &&
    rows.every(({ words, money }) => words.length <= 1 && !money.balance);
  const described = groupBy(
    groups.flatMap((group) => (isBare(group) ? [] : group.rows)),
    keyOf,
  );
  return (group: Section) => isBare(group) && group.rows.every((row) => described.has(keyOf(row)));
}

/** Every group as it is headed: with the rows that have no date, and without them. */
function plainReadings(groups: readonly Section[]): Rule[][] {
  const isRepeat = repeatFinder(groups);
  const plain = groups.map((group) =>
    NOT_POSTED.test(group.heading) || isRepeat(group) ? leftAside : asHeaded,
  );
  const dated = groups.map((group, at) => (isDated(group) && plain[at]) || leftAside);
  return dated.some((rule, at) => rule !== plain[at]) ? [plain, dated] : [plain];
}

/** Past these, trying each group another way would take long, and might add up by chance. */
const MOST_TO_VARY = { groups: 24, rows: 2000 };

/**
 * Readings that depart from a plain one: in all groups alike, in one, or by leaving two aside. A
 * group whose direction the page gives is never turned or left aside, for that could hide a row
 * that was missed elsewhere.
 */
function* otherReadings(
  plain: readonly Rule[],
  groups: readonly Section[],
  onCard: boolean,
): Generator<Rule[]> {
  for (const rule of [asPrinted, asWorded, turnedRound]) {
    yield plain.map((each) => (each === leftAside ? each : rule));
  }
  const size = sumOf(groups, ({ rows }) => rows.length);
  if (groups.length > MOST_TO_VARY.groups || size > MOST_TO_VARY.rows) return;

  const withRule = (rule: Rule, ...changed: Section[]) =>
    groups.map((group, at) => (changed.includes(group) ? rule : (plain[at] ?? rule)));
  const strays = [
    ...groups.filter((group) => !isDated(group)),
    ...groups.filter(
      (group) =>
        isDated(group) &&
        group.rows.length * 2 < size &&
        !asHeaded(group, onCard).some(({ said }) => said),
    ),
  ];
  for (const stray of strays) yield withRule(leftAside, stray);
  for (const group of groups) yield* [withRule(asHeaded, group), withRule(turnedRound, group)];
  for (const [at, stray] of strays.entries()) {
    for (const other of strays.slice(0, at)) yield withRule(leftAside, stray, other);
  }
}

const MAX_OPENINGS = 12;

const inPageOrder = ({ row: a }: Movement, { row: b }: Movement) =>
  a.line.number - b.line.number || a.money.amount.left - b.money.amount.left;

const moneyOf = ({ movements }: Settled) =>
  movements.flatMap(({ row, cents }) => (cents ? `${row.line.number} ${cents}` : [])).join();

function gapOf({ movements, opening, closing, byRunningBalance }: Settled): number {
  if (opening === null || closing === null) return byRunningBalance ? 0 : Infinity;
  return Math.abs(closing - opening - sumOf(movements, ({ cents }) => cents));
}

/** The reading that the balances prove. If there is none, the plainest. */
export function settle({ sections, balances }: Omit<Contents, 'labels'>, onCard: boolean): Settled {
  const groups = sections.flatMap(groupsOf);
  const printed = (kind: string, among = balances) => [
    ...new Set(among.flatMap((each) => (each.kind === kind ? signed(each.amount, onCard) : []))),
  ];

  function attempt(rules: readonly Rule[], opening: number | null, closings: number[]): Settled {
    const read = groups.flatMap((group, at) => rules[at]?.(group, onCard) ?? []).sort(inPageOrder);
    const { movements, isWhole, balance } = byRunningBalance(read, opening, onCard);
    const end = opening === null ? balance : opening + sumOf(movements, ({ cents }) => cents);
    const closing = closings.find((each) => each === end) ?? closings[0] ?? null;
    const byTotals = opening !== null && closing === end && movements.some(({ cents }) => cents);
    return {
      onCard,
      movements,
      opening,
      closing,
      byTotals,
      byRunningBalance: isWhole && (closing ?? end) === end,
    };
  }

  const main = mainBalances(balances);
  const [opening = null] = printed('opening', main);
  const closing = printed('closing', main);
  const plain = plainReadings(groups);

  const plainest = plain.map((rules) => attempt(rules, opening, closing));
  const proved = plainest.find(({ byTotals }) => byTotals);
  if (proved) return proved;

  // A statement may print other balances too, of its rewards or of other accounts. Those may bear
  // out a plain reading, but never one that leaves rows aside.
  for (const other of printed('opening').slice(-MAX_OPENINGS)) {
    for (const rules of plain) {
      const settled = attempt(rules, other, printed('closing'));
      if (settled.byTotals) return settled;
    }
  }

  const [first, ...rivals] = (opening === null || closing.length === 0 ? [] : plain)
    .flatMap((base) => [...otherReadings(base, groups, onCard)])
    .flatMap((rules) => [attempt(rules, opening, closing)].filter(({ byTotals }) => byTotals));
  // Balances that bear out two readings prove neither.
  if (first && rivals.every((rival) => moneyOf(rival) === moneyOf(first))) return first;
  // Rows without a date count only if the statement comes nearer to its balances with them.
  return plainest.reduce((all, dated) => (gapOf(all) < gapOf(dated) ? all : dated));
}
