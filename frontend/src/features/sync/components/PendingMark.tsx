import { Badge } from '@/components/ui';
import { useFromBooks } from '@/hooks/use-books';
import type { TableName } from '@bookkeeping/core/model';

import { useConflictId } from '../hooks/use-sync-status';

/** Marks a row that waits: for the server to confirm it, or for a choice between two versions. */
export function PendingMark({ table, id }: { table: TableName; id: string }) {
  const isPending = useFromBooks((store) => store.isPending(table, id));
  const conflictId = useConflictId(table, id);
  return (
    <>
      {conflictId && <Badge label="Two versions" tone="caution" icon="git-compare-outline" />}
      {isPending && <Badge label="Pending" icon="cloud-upload-outline" />}
    </>
  );
}
