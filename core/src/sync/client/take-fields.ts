import type { BooksStore } from './books-store';
import { isLive, type Changes, type TableName } from '../../model';
import { withFields, type Fields } from '../field-groups';
import type { SyncRow } from '../wire';

/** An edit that gives a row some fields of another version, with a receipt that was let go since. */
export function takeFields(
  store: Pick<BooksStore, 'find'>,
  table: TableName,
  current: SyncRow,
  fields: Fields,
  source: SyncRow,
): Changes {
  const row = withFields(current, fields, source);
  const receipt = typeof row.receipt_id === 'string' && store.find('receipts', row.receipt_id);
  return {
    receipts: receipt && !isLive(receipt) ? [{ ...receipt, deleted_at: null }] : [],
    [table]: fields.length > 0 ? [row] : [],
  };
}
