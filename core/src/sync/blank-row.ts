import { uncategorizedId } from '../books/default-categories';
import { NO_ROW_YET, UNDONE_AT, type EntryType, type TableName } from '../model';
import { defaultsOf } from './upgrade';
import type { SyncRow } from './wire';

/** What a row's first version is an edit of: the defaults, in a row that was never made. */
export const blankBefore = (table: TableName, first: SyncRow): SyncRow => ({
  ...defaultsOf(table),
  ...(table === 'entries' && { category_id: uncategorizedId(first.type as EntryType) }),
  ...NO_ROW_YET,
  id: first.id,
  deleted_at: UNDONE_AT,
});
