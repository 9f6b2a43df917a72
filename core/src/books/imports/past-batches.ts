// Files that were imported together share their moment, and are undone together.
import {
  combineChanges,
  countOf,
  groupBy,
  type Account,
  type Books,
  type Changes,
  type Import,
} from '../../model';
import type { Ledger } from '../ledger';
import { undoImport } from './changes';
import { pastImports } from './earlier';

export interface PastBatch extends Pick<Import, 'imported_at'> {
  key: string;
  imports: Import[];
  /** Of its lines. */
  count: number;
  /** A name, or how many there are. */
  accounts: string;
  files: string;
}

function nameOrCount(names: readonly string[], noun: string): string {
  const { size } = new Set(names);
  return size === 1 ? (names[0] as string) : countOf(size, noun);
}

/** The latest first. For one account, each file stands by itself. */
export function pastBatches(ledger: Ledger, only?: Account): PastBatch[] {
  const imports = pastImports(ledger).filter(({ account }) => !only || account.id === only.id);
  return [...groupBy(imports, ({ row }) => (only ? row.id : row.imported_at))].map(
    ([key, own]) => ({
      key,
      imported_at: own[0].row.imported_at,
      imports: own.map(({ row }) => row),
      count: new Set(own.flatMap(({ lines }) => lines)).size,
      accounts: nameOrCount(
        own.map(({ account }) => account.name),
        'account',
      ),
      files: nameOrCount(
        own.map(({ row }) => row.file_name),
        'file',
      ),
    }),
  );
}

export const undoBatch = (
  books: Books<'imports' | 'entries'>,
  imports: readonly Pick<Import, 'id'>[],
  now: string,
): Changes => combineChanges(...imports.map(({ id }) => undoImport(books, id, now)));
