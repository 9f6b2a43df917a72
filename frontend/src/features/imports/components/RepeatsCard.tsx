import { Card, CardHead, Toggle } from '@/components/ui';
import type { ImportPlan } from '@bookkeeping/core/books/imports';
import { countOf } from '@bookkeeping/core/model';

type RepeatsCardProps = ImportPlan['repeated'] & {
  /** Whether the user agrees that it is the same account. */
  value: boolean;
  onChange: (isSame: boolean) => void;
};

export function RepeatsCard({ count, imports, ...isSame }: RepeatsCardProps) {
  if (count === 0) return null;
  const accounts = [...new Set(imports.map(({ account }) => account))].join(' and ');
  return (
    <Card>
      <CardHead
        icon="copy-outline"
        title={`${countOf(count, 'entry looks', 'entries look')} familiar`}
        hint={`The same amounts, on the same days, came with ${imports.map((one) => one.file_name).join(', ')}.`}
      />
      <Toggle
        label={`Same account as ${accounts}`}
        hint="They are skipped. Switch this off if they are different money."
        {...isSame}
      />
    </Card>
  );
}
