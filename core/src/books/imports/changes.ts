// Importing writes facts only, and undoing takes only those away. The ledger does the rest.
import { releasedByUndo } from './converted-undo';
import type { StorableStatement } from './stored-lines';
import type { Answers } from '../../files/statements';
import {
  combineChanges,
  live,
  MAX_LINES_PER_IMPORT,
  nameKey,
  pack,
  type Account,
  type Books,
  type Changes,
  type Draft,
  type Import,
  type StoredLine,
} from '../../model';
import { accountIdOf } from '../accounts/account-id';

/** The account that a statement goes into. What is left out stays as it is, or takes its default. */
export type Destination = Pick<Account, 'name'> & Partial<Pick<Account, 'kind' | 'use'>>;

export interface NewImport
  extends Pick<Import, 'file_name' | 'layout'>, Partial<Pick<Import, 'tool_categories'>> {
  statement: StorableStatement;
  into: Destination;
  mapping: Answers;
}

/** With the other fields, and at three bytes a character, a row stays near one megabyte at most. */
const MAX_TEXT_PER_ROW = 350_000;

const textLengthOf = ({ text, memo, name, customer, bank_id }: StoredLine) =>
  text.length + memo.length + name.length + customer.length + bank_id.length;

function inParts(lines: readonly StoredLine[]): StoredLine[][] {
  const parts: StoredLine[][] = [];
  let room = 0;
  for (const line of lines) {
    if (room <= 0 || parts[parts.length - 1]?.length === MAX_LINES_PER_IMPORT) {
      parts.push([]);
      room = MAX_TEXT_PER_ROW;
    }
    parts[parts.length - 1]?.push(line);
    room -= textLengthOf(line);
  }
  return parts;
}

/** The account that has a name, or else the one that first had it. */
export function accountNamed({ accounts }: Books<'accounts'>, name: string): Account | undefined {
  const [key, id] = [nameKey(name), accountIdOf(name)];
  const known = live(accounts);
  return (
    known.find((one) => !one.merged_into && nameKey(one.name) === key) ??
    known.find((one) => one.id === id)
  );
}

/** An account whose imports were all undone may have been undone for being of the wrong kind. */
export const kindInUse = ({ imports }: Books<'imports'>, account: Account | undefined) =>
  live(imports).some(({ account_id }) => account_id === account?.id) ? account?.kind : undefined;

export function importChanges(
  books: Books<'accounts' | 'imports'>,
  { statement, into, ...file }: NewImport,
  { now, newId }: { now: string; newId: () => string },
): Changes & { imports: Draft<'imports'>[] } {
  const known = accountNamed(books, into.name);
  const { last_digits, processor } = statement.account;
  const account = {
    id: known?.id ?? accountIdOf(into.name),
    name: known?.name ?? into.name.trim(),
    kind: into.kind ?? kindInUse(books, known) ?? statement.account.kind,
    use: into.use ?? known?.use ?? 'mixed',
    last_digits: known?.last_digits ?? last_digits,
  };
  const isAsKnown =
    known?.kind === account.kind &&
    known.use === account.use &&
    known.last_digits === account.last_digits;

  const id = newId();
  const { period, opening_cents, closing_cents } = statement;
  const shared = {
    ...file,
    account_id: account.id,
    account: account.name,
    account_kind: account.kind,
    imported_at: now,
  };
  return {
    accounts: isAsKnown
      ? []
      : [known ? { ...known, ...account } : { ...account, create_only: true }],
    imports: inParts(statement.stored).map((part, index) => ({
      ...shared,
      ...(index === 0
        ? { id, processor, period, opening_cents, closing_cents }
        : { id: newId(), part_of: id }),
      lines: pack(part),
    })),
  };
}

/** How the lines were filed is kept, and applies again if they are imported again. */
export function undoImport(books: Books<'imports' | 'entries'>, id: string, now: string): Changes {
  const rows = live(books.imports).filter((row) => (row.part_of ?? row.id) === id);
  return combineChanges(
    { imports: rows.map((row) => ({ ...row, lines: null, deleted_at: now })) },
    ...rows.filter(({ converted }) => converted).map((row) => releasedByUndo(books, row)),
  );
}
