import {
  isMoneyIn,
  isWithin,
  monthOf,
  sumOf,
  yearRange,
  type Account,
  type Day,
  type DayRange,
} from '../../model';
import { questionsWithin, type Ledger, type LedgerRow, type RowBooks } from '../ledger';
import { accountYears, monthsThatAre, type AccountYear, type BalanceBreak } from './coverage';

export interface MoneyMoved {
  count: number;
  in_cents: number;
  out_cents: number;
}

/** Something that may make a year's tax figure wrong. */
export type LooseEnd =
  | {
      kind: 'missing_months';
      account: Account;
      missing: number[];
      partial: number[];
      usual: Omit<MoneyMoved, 'count'> | null;
    }
  | ({ kind: 'broken_balance'; account: Account } & BalanceBreak)
  | { kind: 'questions'; count: number; cents: number }
  | ({ kind: 'unfiled' } & MoneyMoved);

export function movedBy(rows: readonly LedgerRow[]): MoneyMoved {
  const total = (isIn: boolean) =>
    sumOf(rows, (row) => (isMoneyIn(row) === isIn ? row.amount_cents : 0));
  return { count: rows.length, in_cents: total(true), out_cents: total(false) };
}

/** The money that waits to be filed. What reads as a transfer is left out. */
export const unfiledMoney = ({ ledger }: RowBooks, range: DayRange) =>
  movedBy(ledger.rows.filter((row) => !row.reviewed && !row.transfer && isWithin(row.date, range)));

/** The average of an account's whole months, which hints at what a missing one holds. */
function usualMonth({ rows }: Ledger, accountYear: AccountYear, days: DayRange) {
  const whole = monthsThatAre(accountYear, 'covered');
  if (whole.length === 0) return null;
  const { in_cents, out_cents } = movedBy(
    rows.filter(
      ({ line, transfer, date }) =>
        line?.account === accountYear.account &&
        !transfer &&
        isWithin(date, days) &&
        whole.includes(monthOf(date)),
    ),
  );
  return {
    in_cents: Math.round(in_cents / whole.length),
    out_cents: Math.round(out_cents / whole.length),
  };
}

/** What an account's statements leave out of a year. Nothing is missed in the years before its first. */
export function gapsIn(ledger: Ledger, accountYear: AccountYear, year: number): LooseEnd[] {
  const { account, breaks } = accountYear;
  const days = yearRange(year);
  const missing = monthsThatAre(accountYear, 'missing');
  const partial = monthsThatAre(accountYear, 'partial');
  const wasInUse = ledger.imports.get(account)?.some(({ period }) => period.from <= days.to);
  const ends = breaks.map((gap): LooseEnd => ({ kind: 'broken_balance', account, ...gap }));
  if (!wasInUse || missing.length + partial.length === 0) return ends;
  const usual = usualMonth(ledger, accountYear, days);
  return [{ kind: 'missing_months', account, missing, partial, usual }, ...ends];
}

/** What is missing, in question or unfiled in a year. The books are whole when this is empty. */
export function beforeYouPay(ledger: Ledger, year: number, today: Day): LooseEnd[] {
  const days = yearRange(year);
  const ends = accountYears(ledger, year, today).flatMap((one) => gapsIn(ledger, one, year));

  const questions = questionsWithin(ledger, days);
  if (questions.length > 0) {
    ends.push({
      kind: 'questions',
      count: questions.length,
      cents: sumOf(questions, ({ cents }) => cents),
    });
  }
  const unfiled = unfiledMoney({ ledger }, days);
  if (unfiled.count > 0) ends.push({ kind: 'unfiled', ...unfiled });
  return ends;
}
