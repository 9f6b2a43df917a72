// Whether an account's statements are all there: month by month, and from balance to balance.
import { ALL_MONTHS, monthRange, sumOf, yearRange, type Account, type Day } from '../../model';
import type { Ledger, Line, OpenImport } from '../ledger';
import { listAccounts } from './changes';
import { dayNumber } from '../ledger/sides';

/** `unneeded` is a month that has not ended, or that began after the account was closed. */
export type MonthState = 'covered' | 'partial' | 'missing' | 'empty' | 'unneeded';

/** Between two days, the bank's balance changed by `off_cents` more than the lines in the books explain. */
export interface BalanceBreak {
  from: Day;
  to: Day;
  off_cents: number;
}

export interface AccountYear {
  account: Account;
  /** January first. */
  months: MonthState[];
  /** Null if no file of the year gives balances. */
  balanced: boolean | null;
  breaks: BalanceBreak[];
  /** The latest balance that a file gives, in any year. */
  balance: { on: Day; cents: number } | null;
}

const QUIET_DAYS = { least: 7, withOneDay: 31 };

/** A file that states no period is taken to run past both ends by the longest gap between its lines. */
function reachOf({ period, lines }: OpenImport): [number, number] {
  const days = [...new Set(lines.map(({ day }) => day))].sort((a, b) => a - b);
  const gaps = days.slice(1).map((day, index) => day - (days[index] as number));
  const quiet = gaps.length > 0 ? Math.max(QUIET_DAYS.least, ...gaps) : QUIET_DAYS.withOneDay;
  const margin = period.stated ? 0 : quiet;
  return [dayNumber(period.from) - margin, dayNumber(period.to) + margin];
}

function monthsOf(
  account: Account,
  imports: readonly OpenImport[],
  year: number,
  today: Day,
): MonthState[] {
  const reaches = imports.map(reachOf).sort(([a], [b]) => a - b);
  const closed = account.closed_on ?? '9999';

  return ALL_MONTHS.map((month) => {
    const { from, to } = monthRange(year, month);
    const isTouched = imports.some(({ period }) => period.from <= to && period.to >= from);
    const isEmpty = account.empty_months.includes(from.slice(0, 7));
    if (!isTouched)
      return isEmpty ? 'empty' : to >= today || from > closed ? 'unneeded' : 'missing';

    let firstUncovered = dayNumber(from);
    for (const [start, end] of reaches)
      if (start <= firstUncovered) firstUncovered = Math.max(firstUncovered, end + 1);
    return isEmpty || to >= today || firstUncovered > dayNumber(closed < to ? closed : to)
      ? 'covered'
      : 'partial';
  });
}

const posted = (lines: readonly Line[]) =>
  sumOf(lines, ({ pending, cents }) => (pending ? 0 : cents));

type Balanced = OpenImport & { row: { opening_cents: number; closing_cents: number } };
const hasBalances = (one: OpenImport): one is Balanced =>
  one.row.opening_cents !== null && one.row.closing_cents !== null;

/** The imports with balances, the earliest first, without those that lie within another's period. */
function chainOf(imports: readonly OpenImport[]): Balanced[] {
  const chain: Balanced[] = [];
  for (const one of imports.filter(hasBalances)) {
    if (!chain[0] || one.period.from < chain[0].period.from) chain.unshift(one);
  }
  return chain;
}

/** `lines` are the account's lines, without duplicates. */
function breaksOf(chain: readonly Balanced[], lines: readonly Line[]): BalanceBreak[] {
  const wholeOf = new Map(
    lines.flatMap((line) => [line, ...line.copies].map(({ id }) => [id, line] as const)),
  );

  /** The change from one file's closing balance to the next one's opening: what neither lists, less what both do. */
  function between(earlier: Balanced, later: Balanced): number {
    const settled = new Set(
      earlier.lines
        .filter(({ id }) => !earlier.pendingIds.has(id))
        .map(({ id }) => wholeOf.get(id)),
    );
    const listed = new Set(later.lines.map(({ id }) => wholeOf.get(id)));
    const isUnlisted = (line: Line) =>
      line.date >= earlier.period.to &&
      line.date <= later.period.from &&
      !settled.has(line) &&
      !listed.has(line);
    return (
      posted(lines.filter(isUnlisted)) -
      posted(lines.filter((line) => settled.has(line) && listed.has(line)))
    );
  }

  return chain
    .flatMap((one, index) => {
      const { row, period, pendingIds } = one;
      const moved = posted(one.lines.filter(({ id }) => !pendingIds.has(id)));
      const within = {
        from: period.from,
        to: period.to,
        off_cents: row.closing_cents - row.opening_cents - moved,
      };
      const earlier = chain[index - 1];
      if (!earlier) return within;
      const [from = '', to = ''] = [earlier.period.to, period.from].sort();
      return [
        {
          from,
          to,
          off_cents: row.opening_cents - earlier.row.closing_cents - between(earlier, one),
        },
        within,
      ];
    })
    .filter(({ off_cents }) => off_cents !== 0);
}

function coverageOf(ledger: Ledger, year: number, today: Day): AccountYear[] {
  const days = yearRange(year);
  const touchesYear = ({ from, to }: { from: Day; to: Day }) => from <= days.to && to >= days.from;

  return listAccounts(ledger).map((account) => {
    const imports = ledger.imports.get(account) ?? [];
    const chain = chainOf(imports);
    const lines = chain.length > 1 ? ledger.lines.filter((line) => line.account === account) : [];
    const breaks = breaksOf(chain, lines).filter(touchesYear);
    const isChecked = breaks.length > 0 || chain.some(({ period }) => touchesYear(period));
    const latest = imports.find(({ row }) => row.closing_cents !== null);
    return {
      account,
      months: monthsOf(account, imports, year, today),
      balanced: isChecked ? breaks.length === 0 : null,
      breaks,
      balance: latest ? { on: latest.period.to, cents: latest.row.closing_cents ?? 0 } : null,
    };
  });
}

const known = new WeakMap<
  Ledger['imports'],
  { lines: Ledger['lines']; asked: string; years: AccountYear[] }
>();

/** Home asks after every save, so the answer is kept for as long as the statements stay the same. */
export function accountYears(ledger: Ledger, year: number, today: Day): readonly AccountYear[] {
  const { imports, lines } = ledger;
  const asked = `${year} ${today}`;
  const last = known.get(imports);
  const years =
    last?.lines === lines && last.asked === asked ? last.years : coverageOf(ledger, year, today);
  known.set(imports, { lines, asked, years });
  return years;
}

/** The months, from 1 to 12, that are in a state. */
export const monthsThatAre = ({ months }: AccountYear, state: MonthState) =>
  months.flatMap((own, index) => (own === state ? index + 1 : []));
