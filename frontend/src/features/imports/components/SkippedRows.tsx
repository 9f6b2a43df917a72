import { Card, CardHead, Text } from '@/components/ui';
import { usePaged } from '@/hooks/use-paged';
import type { SkippedRow } from '@bookkeeping/core/files/statements';
import { countOf } from '@bookkeeping/core/model';

const FIRST_ROWS = 8;

interface SkippedRowsProps {
  /** Rows of several files name theirs. */
  skipped: readonly (SkippedRow & { file?: string })[];
}

/** Those that may hold money come first. */
export function SkippedRows({ skipped }: SkippedRowsProps) {
  const unreadable = skipped.filter((row) => row.unreadable);
  const unmoved = skipped.filter((row) => !row.unreadable);
  const [shown, more] = usePaged([...unreadable, ...unmoved], 'skipped rows', FIRST_ROWS);
  if (skipped.length === 0) return null;

  const isMoneyMissing = unreadable.length > 0;
  return (
    <Card>
      <CardHead
        icon={isMoneyMissing ? 'warning-outline' : 'remove-circle-outline'}
        tone={isMoneyMissing ? 'caution' : undefined}
        title={`${countOf(skipped.length, 'row')} skipped`}
        hint={
          isMoneyMissing
            ? 'Money may be missing. Add it by hand, or fix the file and import it again: nothing counts twice.'
            : 'No money moved in these.'
        }
      />
      {shown.map(({ file, line, reason }, index) => (
        <Text key={index}>{`${file ? `${file}, line` : 'Line'} ${line}: ${reason}`}</Text>
      ))}
      {more}
    </Card>
  );
}
