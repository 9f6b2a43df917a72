import type { Migration } from 'kysely';

import * as accounts from './0001-accounts';
import * as books from './0002-books';

/** Run in the order of their names. One that has been released never changes. */
export const MIGRATIONS: Record<string, Migration> = {
  '0001-accounts': accounts,
  '0002-books': books,
};
