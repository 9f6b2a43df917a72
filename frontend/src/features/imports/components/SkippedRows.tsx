import { Card, CardHead, Text } from '@/components/ui';
import { usePaged } from '@/hooks/use-paged';
import type { SkippedRow } from '@bookkeeping/core/files/statements';
import { countOf } from '@bookkeeping/core/model';

const FIRST_ROWS = 8;

/** Those that may hold money come first. */
export function SkippedRows({ skipped }: { skipped: readonly SkippedRow[] }) {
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
            ? 'You can fix the file and import it again. Nothing is added twice.'
            : 'No money moved in these.'
        }
      />
      {shown.map(({ line, reason }, index) => (
        <Text key={index}>{`Line ${line}: ${reason}`}</Text>
      ))}
      {more}
    </Card>
  );
}
