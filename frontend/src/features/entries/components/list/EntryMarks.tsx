import { Badge, Icon } from '@/components/ui';
import { PendingMark } from '@/features/sync';
import type { LedgerRow } from '@bookkeeping/core/books';

import type { EntryLook } from '../../entry-look';

export function EntryMarks({ entry, look }: { entry: LedgerRow; look: EntryLook }) {
  return (
    <>
      {entry.receipt_id && <Icon name="attach" size={16} />}
      {look.marks.map((mark) => (
        <Badge key={mark.label} {...mark} />
      ))}
      <PendingMark table="entries" id={entry.id} />
    </>
  );
}
