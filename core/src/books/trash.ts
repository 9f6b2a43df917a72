import { ascending } from '../model';
import type { Ledger, LedgerRow } from './ledger';
import { newestFirst } from './listing';

/** The rows that the user deleted, the last one first. */
export const listTrash = ({ trash }: Ledger): LedgerRow[] =>
  newestFirst(trash).sort((a, b) => ascending(b.deleted_at ?? '', a.deleted_at ?? ''));
