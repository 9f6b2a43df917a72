import type { LedgerRow } from '@bookkeeping/core/books';

export type BulkField = 'category' | 'share' | 'client';

/** For a sheet that sets one field of many entries. */
export interface BulkEditProps {
  entries: readonly LedgerRow[];
  /** The category that the list is filtered to. */
  from: string | undefined;
  onSaved: () => void;
  onClose: () => void;
}
