import {
  isMoneyIn,
  isWithin,
  sumOf,
  yearRange,
  type Account,
  type Day,
  type DayRange,
} from '../../model';
import { questionsWithin, type Ledger, type RowBooks } from '../ledger';
import { accountYears, monthsThatAre, type BalanceBreak } from './coverage';

export interface UnfiledMoney {
  count: number;
  in_cents: number;
  out_cents: number;
}

/** Something that may make a year's tax figure wrong. */
export type LooseEnd =
  | { kind: 'missing_months'; account: Account; missing: number[]; partial: number[] }
  | ({ kind: 'broken_balance'; account: Account } & BalanceBreak)
  | { kind: 'questions'; count: number; cents: number }
  | ({ kind: 'unfiled' } & UnfiledMoney);

/** The money that waits to be filed. What reads as a transfer is left out. */
export function unfiledMoney({ ledger }: RowBooks, range: DayRange): UnfiledMoney {
  const rows = ledger.rows.filter(
    (row) => !row.reviewed && !row.transfer && isWithin(row.date, range),
  );
  const total = (isIn: boolean) =>
    sumOf(rows, (row) => (isMoneyIn(row) === isIn ? row.amount_cents : 0));
  return { count: rows.length, in_cents: total(true), out_cents: total(false) };
}

/** What is missing, in question or unfiled in a year. The books are whole when this is empty. */
export function beforeYouPay(ledger: Ledger, year: number, today: Day): LooseEnd[] {
  const days = yearRange(year);
  const ends: LooseEnd[] = [];

  for (const accountYear of accountYears(ledger, year, today)) {
    const { account, breaks } = accountYear;
    const [missing, partial] = [
      monthsThatAre(accountYear, 'missing'),
      monthsThatAre(accountYear, 'partial'),
    ];
    const wasInUse = ledger.imports.get(account)?.some(({ period }) => period.from <= days.to);
    if (wasInUse && missing.length + partial.length > 0)
      ends.push({ kind: 'missing_months', account, missing, partial });
    for (const gap of breaks) ends.push({ kind: 'broken_balance', account, ...gap });
  }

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
