import { Badge } from '@/components/ui';
import { useFromBooks } from '@/hooks/use-books';
import type { TableName } from '@bookkeeping/core/model';

/** Marks a row that the server has not confirmed yet. */
export function PendingMark({ table, id }: { table: TableName; id: string }) {
  const isPending = useFromBooks((store) => store.isPending(table, id));
  return isPending ? <Badge label="Pending" icon="cloud-upload-outline" /> : null;
}
