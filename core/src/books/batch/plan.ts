// What a batch would add to the books, by account.
import {
  combineChanges,
  groupBy,
  type Account,
  type Changes,
  type Day,
  type Import,
} from '../../model';
import { movedBy, type MoneyMoved } from '../accounts';
import { accountIdOf } from '../accounts/account-id';
import {
  accountNamed,
  importChanges,
  kindInUse,
  previewImport,
  type ImportPreview,
} from '../imports';
import type { LedgerRow } from '../ledger';
import { importOf, type BatchBooks, type Part, type ReadBatchFile, type Stamps } from './reading';

export interface Decided extends Partial<Pick<Import, 'tool_categories'>> {
  /** By an account's id. */
  uses?: Readonly<Record<string, Account['use']>>;
}

export interface PlannedAccount extends MoneyMoved, Pick<Account, 'id' | 'name' | 'kind' | 'use'> {
  /** Whether this is its first import. */
  isNew: boolean;
  parts: Part[];
  period: { from: Day; to: Day };
  /** What the books do not have yet. */
  rows: LedgerRow[];
}

export interface BatchPlan extends ImportPreview {
  accounts: PlannedAccount[];
  changes: Changes;
}

function intoAccount(
  books: BatchBooks,
  [id, parts]: [string, [Part, ...Part[]]],
  { uses, tool_categories }: Decided,
  stamps: Stamps,
) {
  const telling = parts.find(({ statement }) => statement.account.last_digits) ?? parts[0];
  const known = accountNamed(books, telling.account_name);
  const usedKind = kindInUse(books, known);
  const saidKind = parts.map(({ file }) => file.read.mapping.kind).find(Boolean);
  const isAlone = telling.file.read.statements.length === 1;
  const into = {
    name: known?.name ?? telling.account_name,
    kind: (isAlone ? saidKind : undefined) ?? usedKind ?? telling.statement.account.kind,
    use: uses?.[id] ?? known?.use ?? 'mixed',
  };
  const each = parts.map((part) =>
    importChanges(
      books,
      { ...importOf(part, into), ...(part.file.read.tool && { tool_categories }) },
      stamps,
    ),
  );
  const days = parts.flatMap(({ statement: { period } }) => [period.from, period.to]).sort();
  const period = { from: days[0] as Day, to: days[days.length - 1] as Day };
  return {
    account: { ...into, id, isNew: usedKind === undefined, parts, period },
    changes: {
      accounts: each[parts.indexOf(telling)]?.accounts,
      imports: each.flatMap(({ imports }) => imports),
    },
  };
}

/** For files that have no question left, and whose accounts all have names. */
export function planBatch(
  books: BatchBooks,
  files: readonly ReadBatchFile[],
  decided: Decided,
  stamps: Stamps,
): BatchPlan {
  const byAccount = groupBy(
    files.flatMap(({ parts }) => parts),
    ({ account_name: name }) => accountNamed(books, name)?.id ?? accountIdOf(name),
  );
  const planned = [...byAccount].map((own) => intoAccount(books, own, decided, stamps));
  const changes = combineChanges(...planned.map((one) => one.changes));
  const preview = previewImport(books, changes);
  const rowsOf = groupBy(preview.rows, ({ line }) => line?.import.account_id);

  const accounts = planned.map(({ account }) => {
    const rows = rowsOf.get(account.id) ?? [];
    return { ...account, rows, ...movedBy(rows) };
  });
  return { ...preview, accounts, changes };
}
