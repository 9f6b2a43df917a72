// From a table's lines, as written, to its accounts' statements.
import { groupBy, sumOf } from '../../../model';
import { FileError, mostly, wordsOf, type TableRow } from '../../tables';
import { lastDigitsOf, markMovesBetween } from '../accounts';
import { runOf, type Run } from '../balances';
import { findKind, kindNamed } from '../kinds';
import { movedCents, statementOf, type StatementParts } from '../outcome';
import type { AccountKind, Answers, StatementLine } from '../reading';
import { settleSigns } from '../signs';
import { textOf } from './cells';
import { IS_A_LEDGER } from './other-files';
import type { Plan } from './plan';
import type { ReadRows } from './rows';
import { summaryOf } from './summary';

const CARD_TITLE = /\b(credit card|barclays)\b/i;
const CARD_COLUMNS = /\b(card ?(member|holder|no|number|last|used)|purchased by|mcc)\b/;
const BANK_COLUMNS = /\b(bal|balance|check|deposits?|withdrawals?)\b/;
const CLIENT_COLUMNS = /(^|, )(client|customer|payer|buyer)( name)?(,|$)/;
/** A sheet of expenses may name the client whom each is for. */
const EXPENSE_COLUMNS = /vendor|merchant|payee|supplier|expense|billable|reimburs|receipt|\bcost/;

interface Listed {
  name: string;
  type: string;
  number: string;
  lines: StatementLine[];
}

/** The accounts that the rows name. In some sheets, "Account" is a row's category instead. */
function accountsOf({ columns, isProcessor }: Plan, { lines, sources }: ReadRows): Listed[] {
  const whole = [{ name: '', type: '', number: '', lines }];
  const { account, account_type, account_number, bank } = columns;
  if (isProcessor || (account ?? account_type ?? account_number) === undefined) return whole;

  const accounts = new Map<string, Listed>();
  lines.forEach((line, at) => {
    const text = (column?: number) => textOf(sources[at] as TableRow, column);
    const name = `${text(bank)} ${text(account) || text(account_type)}`.trim();
    const number = text(account_number);
    const listed = accounts.get(name + number) ?? {
      name,
      type: text(account_type),
      number,
      lines: [],
    };
    accounts.set(name + number, listed);
    listed.lines.push(line);
  });
  const all = [...accounts.values()];
  const areAccounts =
    all.length === 1 ||
    columns.label !== undefined ||
    mostly(
      all,
      ({ name, number }) => number || kindNamed(name) || /\d{3}\W*$/.test(name.slice(-20)),
    );
  if ((all.length > 2 || !areAccounts) && columns.label === undefined && isDoubleEntry(lines)) {
    throw new FileError(IS_A_LEDGER);
  }
  return areAccounts ? all : whole;
}

/** A bookkeeping tool's ledger has each amount in two accounts, so that a day adds up to nothing. */
const isDoubleEntry = (lines: readonly StatementLine[]) =>
  mostly([...groupBy(lines, (line) => line.date).values()], (day) => sumOf(day, movedCents) === 0);

/** Some banks leave the balance blank on their newest rows, until those have posted. */
function markPending(lines: readonly StatementLine[]): void {
  const posted = lines.findIndex((line) => line.balance_cents !== null);
  const since = lines[posted]?.date ?? '';
  const newest = lines.slice(0, Math.max(posted, 0));
  const isNewestFirst = since >= (lines[lines.length - 1]?.date ?? '');
  if (
    isNewestFirst &&
    newest.every(({ date }) => date >= since) &&
    lines.slice(posted).every((line) => line.balance_cents !== null)
  ) {
    for (const line of newest) line.pending = true;
  }
}

type Balances = Pick<StatementParts, 'opening_cents' | 'closing_cents'>;

/** Turns an account's balances as its holder sees them, and drops those that its lines contradict. */
function settleBalances(
  lines: StatementLine[],
  run: Run | null,
  stated: Balances,
  kind: AccountKind,
): Balances {
  const isAlone = lines.filter((line) => line.balance_cents !== null).length === 1;
  const sense = run?.sense ?? (kind === 'card' ? 0 : Number(isAlone || lines.length <= 3));
  for (const line of lines) {
    if (line.balance_cents !== null)
      line.balance_cents = sense ? sense * line.balance_cents + 0 : null;
  }

  const { opening_cents = null, closing_cents = null } = stated;
  if (opening_cents === null || closing_cents === null) {
    return { opening_cents: run?.opening_cents, closing_cents: run?.closing_cents };
  }
  const isDebt = kind === 'card' && closing_cents - opening_cents !== sumOf(lines, movedCents);
  return isDebt
    ? { opening_cents: 0 - opening_cents, closing_cents: 0 - closing_cents }
    : { opening_cents, closing_cents };
}

export function statementsOf(plan: Plan, read: ReadRows, answers: Answers) {
  const { table, layout, columns, isProcessor } = plan;
  const header = (table.header ?? []).map(wordsOf).join(', ');
  const summary = summaryOf(plan);
  const accounts = read.lines.length > 0 ? accountsOf(plan, read) : [];
  const isAlone = accounts.length === 1;
  const bankColumns = BANK_COLUMNS.test(header) || columns.balance !== undefined;
  const ofClients = CLIENT_COLUMNS.test(header) && !EXPENSE_COLUMNS.test(header);
  // In a list of sales, the cards are the clients'.
  const cardColumns = CARD_COLUMNS.test(header) && !ofClients;
  const statedKind = layout.kind ?? (CARD_TITLE.test(summary.title) ? 'card' : undefined);
  if (!isProcessor) for (const { lines } of accounts) markPending(lines);

  let runs = accounts.map(({ lines }) => runOf(lines));
  const isNamedPair =
    table.header !== null && columns.amount === undefined && columns.net === undefined;
  const clues = {
    types: read.types,
    layout: layout.signs ?? Number(isNamedPair),
    balance: runs[0]?.sense,
    onCard:
      statedKind === 'card' ||
      (cardColumns && !bankColumns) ||
      (isAlone && kindNamed(accounts[0]?.name ?? '') === 'card'),
    ofClients,
  };
  const signs = settleSigns(read.lines, isProcessor || layout.tool ? null : clues, answers);
  if (signs.flip) runs = accounts.map(({ lines }) => runOf(lines));
  const { questions } = signs;

  const statements = accounts.map(({ name, type, number, lines }, at) => {
    const run = runs[at] ?? null;
    let kind: AccountKind | undefined = isProcessor
      ? 'processor'
      : isAlone
        ? answers.kind
        : undefined;
    kind ??= kindNamed(`${type} ${name}`.trim()) ?? statedKind;
    if (!kind) {
      const found = findKind(lines, {
        cardColumns,
        bankColumns,
        flipped: signs.flip && !layout.signs,
      });
      kind = found.kind;
      if (found.question && isAlone && !layout.tool && questions.length === 0)
        questions.push(found.question);
    }

    const last_digits = lastDigitsOf(number || name) ?? summary.last_digits;
    const fullName = [name, number && !name.includes(last_digits ?? '') && last_digits]
      .filter(Boolean)
      .join(' ');
    return statementOf({
      account: {
        name: (name || !isAlone ? fullName.slice(0, 100) : '') || null,
        last_digits,
        kind,
        processor: layout.processor ?? null,
      },
      lines,
      period: summary.period,
      ...settleBalances(lines, run, isAlone ? summary : {}, kind),
      by: [
        ...(run?.agreement === 1 ? (['running_balance'] as const) : []),
        ...(read.netAgreement > 0 ? (['net'] as const) : []),
        ...signs.by,
      ],
    });
  });
  markMovesBetween(statements);
  return { statements, questions, flip_signs: signs.flip, balancesRun: runs.some(Boolean) };
}
