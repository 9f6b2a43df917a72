import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useFromBooks, useRow } from '@/hooks/use-books';
import { useApi } from '@/providers/use-session';
import {
  editedFields,
  historyAnswerSchema,
  historyOf,
  type HistoryTable,
  type SyncRow,
} from '@bookkeeping/core/sync';

/** The server's versions of a row, and over them the one that this device has yet to send. */
export function useHistory(table: HistoryTable, id: string) {
  const api = useApi();
  const current = useRow(table, id) as SyncRow | undefined;
  const isPending = useFromBooks((store) => store.isPending(table, id));
  const { data, error, refetch } = useQuery({
    queryKey: ['history', table, id, current?.rev, current?.updated_at, isPending],
    queryFn: () => api.call(historyAnswerSchema, { url: `/sync/history/${table}/${id}` }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const unsent = current && isPending ? [{ ...current, device: 'Not synced yet' }] : [];
  const events = data && historyOf(table, [...unsent, ...data.versions]);
  // A save that changed nothing is not listed, so the current version is known by its content.
  const standing = events?.find(
    ({ version }) => current && editedFields(table, current, version).length === 0,
  );
  return { current: standing?.version, events, error, refetch };
}
