// A settled account to the statement that every reader gives.
import { titleOf, type Account } from './accounts';
import { covers, type DateReader, type Period } from './dates';
import { describe } from './description';
import { periodOf } from './period';
import type { Contents } from './sections';
import { signed } from './signs';
import type { Day } from '../../model';
import {
  checked,
  leftOut,
  lineOf,
  noMoney,
  quoted,
  statementOf,
  type Calendar,
  type ReadRow,
} from '../statements/outcome';
import { processorMentionedIn } from '../statements/processors';
import type { AccountStatement, SkippedRow, StatementLine } from '../statements/reading';

export interface ReadAccount {
  account: Account;
  statement: AccountStatement;
  skipped: SkippedRow[];
  /** A line whose year is only a guess. */
  undated: StatementLine | undefined;
}

function rowsOf(
  { movements, onCard, byRunningBalance }: Account,
  dayOf: DateReader,
  period?: Period,
): ReadRow[] {
  let dayAbove: Day | undefined;
  return movements.flatMap(({ row, cents }): ReadRow | [] => {
    // Of a sale's two dates the earlier is the day of the sale.
    const [own] = row.dates.flatMap(({ date }) => dayOf(date, period) ?? []).sort();
    const words = describe(row, onCard);
    const isAtClose = /^interest\b/i.test(words.description) && period?.standing === 'stated';
    const date = row.dates.length > 0 ? own : isAtClose ? period.to : dayAbove;
    dayAbove = date;
    if (cents === 0) return [];
    if (!date) {
      const fault = period ? 'cannot be read' : 'has no year, and the statement names none';
      return leftOut(row.line.number, `The date of ${quoted(row.line.text)} ${fault}`);
    }
    // A fee is printed with its sign, or else as what was taken.
    const fee = row.money.fee?.cents ?? 0;
    const fee_cents = cents > 0 ? 0 - Math.abs(fee) : fee;
    return lineOf({
      line: row.line.number,
      date,
      ...(cents === fee_cents
        ? { amount_cents: cents }
        : { amount_cents: cents - fee_cents, fee_cents }),
      balance_cents:
        byRunningBalance && row.money.balance ? signed(row.money.balance, onCard) : null,
      ...words,
    });
  });
}

function rowsLeftAside({ sections, movements }: Account): SkippedRow[] {
  const counted = new Set(movements.map(({ row }) => row));
  return sections
    .flatMap(({ rows }) => rows)
    .filter((row) => !counted.has(row) && row.dates.length > 0 && row.words.length > 0)
    .map(({ line }) =>
      noMoney(line.number, `${quoted(line.text)} on page ${line.page} is no part of the balance`),
    );
}

const processorOf = ({ labels }: Contents) =>
  labels.map(({ text }) => processorMentionedIn(text)).find(Boolean) ?? null;

export function readAccount(
  account: Account,
  file: Contents,
  dayOf: DateReader,
  calendar: Calendar,
): ReadAccount {
  const printed = account.movements.flatMap(({ row }) => row.dates.map(({ date }) => date));
  const own = periodOf(printed, account, dayOf);
  const period = own?.standing === 'stated' ? own : periodOf(printed, file, dayOf);
  const rows = rowsOf(account, dayOf, period).map((row) => checked(row, calendar));
  const lines = rows.filter((row): row is StatementLine => !('reason' in row));
  const { product, last_digits } = titleOf(account);
  const isProcessor = !account.onCard && account.movements.some(({ row }) => row.money.fee);

  return {
    account,
    statement: statementOf({
      account: {
        name:
          last_digits || product !== 'Account' ? `${product} ${last_digits ?? ''}`.trim() : null,
        last_digits,
        kind: isProcessor ? 'processor' : account.onCard ? 'card' : 'bank',
        processor: isProcessor ? processorOf(file) : null,
      },
      lines,
      period: period?.standing === 'stated' ? period : {},
      opening_cents: account.opening,
      closing_cents: account.closing,
      by: account.byRunningBalance ? ['running_balance'] : [],
    }),
    skipped: [...rows.filter((row) => 'reason' in row), ...rowsLeftAside(account)],
    undated: printed.every(({ year }) => year)
      ? undefined
      : lines.find(
          ({ date }) => !period || period.standing === 'mentioned' || !covers(period, date),
        ),
  };
}
