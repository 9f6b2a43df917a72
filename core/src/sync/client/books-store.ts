import type { Books, Changes, Pace, Row, TableName } from '../../model';

/** The device's copy of the books, as screens see it. */
export interface BooksStore {
  /** Deleted rows are included. The array stays the same object until its table changes. */
  rows<T extends TableName>(table: T): readonly Row<T>[];
  find<T extends TableName>(table: T, id: string): Row<T> | undefined;
  /** Whether the row has a saved version that the server has not confirmed. */
  isPending(table: TableName, id: string): boolean;
  /**
   * Checks and stores all of the changes or none, and resolves once they would outlive a crash.
   * It rejects with an error whose message is fit to show.
   */
  save(changes: Changes, pace?: Pace): Promise<void>;
  subscribe(listener: () => void): () => void;
}

/** Some of a store's tables, as they are now. */
export const tablesIn = <T extends TableName>(
  store: Pick<BooksStore, 'rows'>,
  tables: readonly T[],
) => Object.fromEntries(tables.map((table) => [table, store.rows(table)])) as Books<T>;
