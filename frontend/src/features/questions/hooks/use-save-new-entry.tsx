import { useState } from 'react';

import { Button, Sheet, Steady, Text } from '@/components/ui';
import { useBooksStore } from '@/hooks/use-books';
import { ledgerBooksIn } from '@/hooks/use-ledger';
import { useSave } from '@/hooks/use-save';
import { alreadyThere, type AlreadyThere } from '@bookkeeping/core/books';
import type { Changes } from '@bookkeeping/core/model';

import { SideBySide } from '../components/SideBySide';

interface Asking extends AlreadyThere {
  /** With no answer, nothing is saved. */
  onAnswer: (isSame?: boolean) => void;
}

/** `useSave` for one new entry. If the books seem to have it, it first asks, in the sheet that it gives. */
export function useSaveNewEntry() {
  const store = useBooksStore();
  const save = useSave();
  const [asking, setAsking] = useState<Asking>();

  async function saveNew(changes: Changes, confirmation: string): Promise<boolean> {
    const books = ledgerBooksIn(store, ['clients', 'invoices']);
    const found = alreadyThere(books, changes);
    if (!found) return save(changes, confirmation);

    const isSame = await new Promise<boolean | undefined>((onAnswer) =>
      setAsking({ ...found, onAnswer }),
    );
    setAsking(undefined);
    if (isSame === undefined) return false;
    return isSame ? save(found.same.changes, found.same.done) : save(found.different, confirmation);
  }

  return [saveNew, asking && <LookalikeSheet {...asking} />] as const;
}

function LookalikeSheet({ halves, same, onAnswer }: Asking) {
  return (
    <Sheet title="Already in your books?" onClose={() => onAnswer()}>
      <Text color="muted">These two look like the same money.</Text>
      <SideBySide halves={halves} />
      {/* These open where Save was. */}
      <Steady atFirst className="gap-2">
        <Button label={same.label} onPress={() => onAnswer(true)} />
        <Button
          label="It’s different, keep both"
          variant="secondary"
          onPress={() => onAnswer(false)}
        />
      </Steady>
    </Sheet>
  );
}
