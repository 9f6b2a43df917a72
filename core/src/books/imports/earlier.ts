// What earlier imports tell about the next one.
import type { AccountStatement, Answers } from '../../files/statements';
import { ascending, groupBy, isWithin, nameKey, type Account, type Import } from '../../model';
import { listAccounts } from '../accounts';
import type { Ledger, OpenImport } from '../ledger';
import { likenessAcrossDays } from './same-account';
import { equalAmounts, TELLING_PAIRS } from '../ledger/matching/duplicates';
import { recordedSide } from '../ledger/sides';

const PLAIN_NAMES = { bank: 'Checking', card: 'Credit card', cash: 'Cash', processor: '' };

/** The imports that can be undone, the latest first. */
export const pastImports = ({ imports }: Ledger): OpenImport[] =>
  [...imports.values()].flat().sort((a, b) => ascending(b.row.imported_at, a.row.imported_at));

/** Tells, from the days that a statement and an account both cover, whether it is that account's. */
function likenessTo(ledger: Ledger, { lines, period }: AccountStatement) {
  const linesOf = groupBy(
    ledger.lines.filter(({ date }) => isWithin(date, period)),
    ({ account }) => account,
  );

  return (account: Account): 'same' | 'likely' | 'unknown' | 'other' => {
    const known = linesOf.get(account)?.filter(({ reads_as }) => reads_as !== 'fee') ?? [];
    const periods = ledger.imports.get(account)?.map((one) => one.period) ?? [];
    const listed = lines
      .filter(({ date }) => periods.some((days) => isWithin(date, days)))
      .map((line) =>
        recordedSide(String(line.line), line.date, line.amount_cents + line.tax_cents, ''),
      );
    const pairs = equalAmounts(listed, known);

    const fewest = Math.min(known.length, listed.length);
    if (pairs.length === 0 || pairs.length * 2 < fewest)
      return fewest >= TELLING_PAIRS ? 'other' : 'unknown';
    const isMost = pairs.length * 2 > Math.max(known.length, listed.length);
    return isMost && new Set(pairs.map(({ left }) => left.cents)).size >= TELLING_PAIRS
      ? 'same'
      : 'likely';
  };
}

/**
 * The name of the account that a statement most likely belongs to: one that has its lines or its last
 * digits, else the last one that had such a file and does not contradict this, else a new one. An
 * unknown processor gets none, since only its real name finds its payouts on a bank's statement.
 */
export function suggestedAccount(
  ledger: Ledger,
  statement: AccountStatement,
  { layout, file_name }: Pick<Import, 'layout' | 'file_name'>,
  isKindSure = true,
): string {
  const { name, kind, processor, last_digits } = statement.account;
  const likeness = likenessTo(ledger, statement);
  const accounts = groupBy(listAccounts(ledger), (account) => {
    if (last_digits && account.last_digits)
      return last_digits === account.last_digits ? 'same' : 'other';
    const byLines = likeness(account);
    return byLines === 'unknown'
      ? likenessAcrossDays(statement, file_name, ledger.imports.get(account) ?? [])
      : byLines;
  });
  const hadSuchFile = (account: Account) =>
    (account.kind === kind || !isKindSure) &&
    ledger.imports
      .get(account)
      ?.some(({ row }) => (processor ? row.processor === processor : row.layout === layout));
  const possible = [...(accounts.get('likely') ?? []), ...(accounts.get('unknown') ?? [])];
  const suggested = accounts.get('same')?.[0].name ?? name ?? possible.find(hadSuchFile)?.name;
  if (suggested) return suggested;

  const plain = processor ?? PLAIN_NAMES[kind];
  const taken = new Set(listAccounts(ledger).map((account) => nameKey(account.name)));
  let unused = plain;
  for (let count = 2; taken.has(nameKey(unused)); count++) unused = `${plain} ${count}`;
  return unused;
}

/**
 * What the user said about the last file with the same columns: this account's, or anyone's while no
 * account is known. Their choice of a sheet, and their word that a statement need not add up, held for
 * that one alone.
 */
export function rememberedMapping(
  ledger: Ledger,
  layout: string,
  name?: string,
): Answers | undefined {
  const last = pastImports(ledger).find(
    ({ row, account }) =>
      row.layout === layout && (name === undefined || nameKey(account.name) === nameKey(name)),
  );
  return last && { ...(last.row.mapping as Answers), accept_gap: undefined, sheet: undefined };
}
