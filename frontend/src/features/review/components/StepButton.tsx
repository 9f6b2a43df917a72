import { Button } from '@/components/ui';
import { useBooks } from '@/hooks/use-books';
import { useShortcuts } from '@/services/keys';
import { answersTo, privateFiling } from '@bookkeeping/core/books/suggestions';
import { countOf } from '@bookkeeping/core/model';

import { useFiling } from '../hooks/use-filing';
import { useTaxRows } from '../hooks/use-tax-rows';
import type { Item } from '../items';
import type { Step } from '../steps';

interface StepButtonProps {
  step: Step;
  items: readonly Item[];
  onSkip?: () => void;
}

const groupsIn = (items: readonly Item[]) => items.flatMap(({ group }) => group ?? []);

/** The one tap that moves a step on. Money in that is asked about is never made personal unread. */
export function StepButton({ step, items, onSkip }: StepButtonProps) {
  const books = useBooks('categories');
  const file = useFiling();
  const { confirmAll } = useTaxRows();
  const suggested = items.filter(({ isAsked }) => !isAsked);

  const accept = () =>
    step === 'tax'
      ? confirmAll(suggested.flatMap(({ guess }) => guess ?? []))
      : file(answersTo(groupsIn(suggested), ({ suggestion }) => suggestion));
  useShortcuts(suggested.length > 0 ? { a: accept } : null);

  if (suggested.length > 0) {
    const labels: Partial<Record<Step, string>> = {
      tax: `Record ${countOf(suggested.length, 'payment')}`,
      rest: 'Everything else is personal',
    };
    const label = labels[step] ?? `Accept ${countOf(suggested.length, 'suggestion')}`;
    return <Button className="shrink" label={label} onPress={accept} />;
  }
  if (items.length > 1 && items.every(({ group }) => group?.type === 'expense')) {
    return (
      <Button
        className="shrink"
        variant="tinted"
        label={`These ${items.length} are personal`}
        onPress={() => file(answersTo(groupsIn(items), (group) => privateFiling(books, group)))}
      />
    );
  }
  return onSkip && <Button variant="neutral" label="Skip for now" onPress={onSkip} />;
}
