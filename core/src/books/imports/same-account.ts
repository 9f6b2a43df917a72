// Whether a nameless statement is an account's, where the two have no lines in common to tell by.
import type { AccountStatement } from '../../files/statements';
import { daysBetween } from '../../model';
import type { OpenImport } from '../ledger';
import { partyOf } from '../names';

type Likeness = 'likely' | 'unknown' | 'other';

/** Across a longer gap, a whole statement may be missing. */
const ADJOINING_DAYS = 27;

/** What a file's name can say of its account. Four digits that could be a date say nothing. */
const MARKS = [
  /(?:^|x|[a-z]{3}[\W_]{0,3})(?!(?:19|20)\d\d|(?:0\d|1[0-2])[0-3]\d|2\d(?:0\d|1[0-2]))(\d{4})(?!\d)/,
  /(checking|saving)/,
  /(business|personal|joint)/,
];

function byFileName(name: string, imports: readonly OpenImport[]): Likeness {
  const agreements = MARKS.flatMap((mark) => {
    const markOf = (text: string) => mark.exec(text.toLowerCase())?.[1];
    const own = markOf(name);
    const known = imports.flatMap(({ row }) => markOf(row.file_name) ?? []);
    return own && known.length > 0 ? known.includes(own) : [];
  });
  if (agreements.length === 0) return 'unknown';
  return agreements.includes(false) ? 'other' : 'likely';
}

/** For each import that ends just before a statement or begins just after it, the two balances that meet. */
function meetingBalances(statement: AccountStatement, imports: readonly OpenImport[]) {
  const adjoins = (gap: number) => gap >= 0 && gap <= ADJOINING_DAYS;
  const nearest = (gapTo: (one: OpenImport) => number) =>
    imports.filter((one) => adjoins(gapTo(one))).sort((a, b) => gapTo(a) - gapTo(b))[0]?.row;
  const before = nearest(({ period }) => daysBetween(period.to, statement.period.from));
  const after = nearest(({ period }) => daysBetween(statement.period.to, period.from));
  return [
    [before?.closing_cents, statement.opening_cents],
    [statement.closing_cents, after?.opening_cents],
  ].filter((pair) => pair.every((cents) => typeof cents === 'number'));
}

function hasSameParties({ lines }: AccountStatement, imports: readonly OpenImport[]): boolean {
  const known = new Set(imports.flatMap((one) => one.lines.map(({ name }) => name)));
  const familiar = lines.filter(({ description }) => known.has(partyOf(description).name));
  return familiar.length * 2 >= lines.length;
}

export function likenessAcrossDays(
  statement: AccountStatement,
  fileName: string,
  imports: readonly OpenImport[],
): Likeness {
  if (statement.account.kind === 'processor') return 'unknown';
  const balances = meetingBalances(statement, imports);
  if (balances.some(([closing, opening]) => closing === opening && closing !== 0)) return 'likely';
  const named = byFileName(fileName, imports);
  if (named !== 'unknown') return named;

  // Where the same people are paid, a broken balance only means that some days are missing.
  const isBroken = balances.some(([closing, opening]) => closing !== opening);
  return isBroken && !hasSameParties(statement, imports) ? 'other' : 'unknown';
}
