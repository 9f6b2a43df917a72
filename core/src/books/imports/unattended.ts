import { accountNamed, importChanges, kindInUse, type Destination } from './changes';
import { storable } from './stored-lines';
import {
  readUnattended,
  type Answers,
  type MoneyFile,
  type SkippedRow,
  type StatementAccount,
} from '../../files/statements';
import { combineChanges, field, finish, live, type Books, type Changes } from '../../model';

export interface UnattendedImport extends Pick<Answers, 'date_order' | 'flip_signs'> {
  file: MoneyFile;
  file_name: string;
  into: Destination;
}

/**
 * Each of a file's several accounts is its own, named after the one that was asked for and its last
 * digits. Those digits find it again, also when it comes in a file by itself.
 */
function destinationOf(
  books: Books<'accounts'>,
  asked: Destination,
  account: StatementAccount,
  place: number | null,
): Destination {
  const { last_digits: digits } = account;
  const known = live(books.accounts).find(({ last_digits }) => digits && last_digits === digits);
  if (place === null) {
    const isOneOfSeveral = known?.name.endsWith(` ${digits}`) && !accountNamed(books, asked.name);
    return known && isOneOfSeveral ? { ...asked, name: known.name } : asked;
  }
  const name = `${asked.name} ${digits ?? account.name ?? place}`.slice(-field.TEXT_LIMITS.name);
  return { name: known?.name ?? name, use: asked.use };
}

/** Imports a file with nobody there to ask. Throws a `FileError` if it cannot be read for sure. */
export function importUnattended(
  books: Books<'accounts' | 'imports'>,
  { file, file_name, into, ...hints }: UnattendedImport,
  stamps: { now: string; newId: () => string },
): { changes: Changes; import_ids: string[]; unreadable: SkippedRow[] } {
  const mapping = { ...hints, kind: into.kind ?? kindInUse(books, accountNamed(books, into.name)) };
  const { statements, skipped } = readUnattended(file, mapping);
  const all = statements.map((statement, index) =>
    importChanges(
      books,
      {
        statement: finish(storable(statement)),
        into: destinationOf(
          books,
          into,
          statement.account,
          statements.length > 1 ? index + 1 : null,
        ),
        file_name,
        layout: file.layout,
        mapping,
      },
      stamps,
    ),
  );
  return {
    changes: combineChanges(...all),
    import_ids: all.flatMap(({ imports }) => imports[0]?.id ?? []),
    unreadable: skipped.filter(({ unreadable }) => unreadable),
  };
}
