import { useMemo } from 'react';

import {
  findRow,
  LEDGER_TABLES,
  ledgerKeeper,
  type Ledger,
  type LedgerBooks,
  type LedgerSources,
} from '@bookkeeping/core/books';
import type { TableName } from '@bookkeeping/core/model';
import { tablesIn, type BooksStore } from '@bookkeeping/core/sync';

import { useBooks, useFromBooks } from './use-books';

interface Kept {
  keep: ReturnType<typeof ledgerKeeper>;
  sources: LedgerSources;
  ledger: Ledger;
}

const keptFor = new WeakMap<BooksStore, Kept>();

/** All screens share one ledger, which is brought up to date when the first of them asks. */
export function ledgerIn(store: BooksStore): Ledger {
  const kept = keptFor.get(store);
  if (kept && LEDGER_TABLES.every((table) => kept.sources[table] === store.rows(table)))
    return kept.ledger;

  const keep = kept?.keep ?? ledgerKeeper();
  const sources = tablesIn(store, LEDGER_TABLES);
  const ledger = keep(sources);
  keptFor.set(store, { keep, sources, ledger });
  return ledger;
}

/** For event handlers: the ledger as it is now, with some tables beside it. */
export const ledgerBooksIn = <T extends TableName>(
  store: BooksStore,
  tables: readonly T[],
): LedgerBooks<T> => ({
  ...tablesIn(store, tables),
  ledger: ledgerIn(store),
});

/** The ledger, with some tables beside it. The result stays the same object until one of them changes. */
export function useLedger<T extends TableName = never>(...tables: T[]): LedgerBooks<T> {
  const books = useBooks(...tables);
  const ledger = useFromBooks(ledgerIn);
  return useMemo(() => ({ ...books, ledger }), [books, ledger]);
}

/** The row that has an id, or that the entry or line with it is part of. It may be in the trash. */
export function useLedgerRow(id: string | undefined) {
  return useFromBooks((store) => (id ? findRow(ledgerIn(store), id) : undefined));
}

/** False for someone who has never imported, and has no use for what is about statements. */
export const useHasAccounts = () => useFromBooks((store) => ledgerIn(store).imports.size > 0);
