import { router } from 'expo-router';
import { useMemo } from 'react';

import { ListRow, RowGroup } from '@/components/ui';
import { QuestionCard } from '@/features/questions';
import { TaxPaymentRow } from '@/features/review';
import { useRow } from '@/hooks/use-books';
import { useLedger } from '@/hooks/use-ledger';
import { useSave } from '@/hooks/use-save';
import {
  partedFrom,
  partRow,
  questionsAbout,
  sourcesOf,
  type LedgerRow,
} from '@bookkeeping/core/books';
import type { Changes } from '@bookkeeping/core/model';

import { SourceRow } from './SourceRow';

interface EntrySourcesProps {
  entry: LedgerRow;
  /** An answer closes the form, so none is taken while that has unsaved changes. */
  isEdited: boolean;
  onDone: () => void;
}

/** Where a row comes from, with the ways to say that it is, or is not, the same money as another. */
export function EntrySources({ entry, isEdited, onDone }: EntrySourcesProps) {
  const books = useLedger('links', 'clients', 'tax_payments');
  const invoice = useRow('invoices', entry.invoice_id);
  const rule = useRow('rules', entry.rule_id);
  const save = useSave();
  const parted = useMemo(() => partedFrom(books, entry), [books, entry]);
  const questions = questionsAbout(books.ledger, entry);
  const sources = sourcesOf(entry).filter(({ tie }) => !tie?.match.doubt);

  const answering = (label: string, changes: Changes, done: string) => ({
    label,
    disabled: isEdited,
    onPress: async () => (await save(changes, done)) && onDone(),
  });

  return (
    <>
      {questions.map((question) => (
        <QuestionCard
          key={question.id}
          question={question}
          disabled={isEdited}
          onAnswered={onDone}
        />
      ))}
      {(sources.length > 0 || invoice) && (
        <RowGroup label="Where it comes from">
          {sources.map(({ record, tie }) => (
            <SourceRow
              key={record.id}
              record={record}
              tie={tie?.words}
              action={
                tie && answering('These are different', partRow(entry, [tie.match]), 'Kept apart')
              }
            />
          ))}
          {invoice && (
            <ListRow
              icon="document-text-outline"
              title={`Pays invoice ${invoice.number}`}
              onPress={() => router.push(`/invoices/${invoice.id}`)}
            />
          )}
          {entry.tax_payment_id && <TaxPaymentRow row={entry} onChanged={onDone} />}
          {rule && (
            <ListRow
              icon="flash-outline"
              title={`Filed by your rule for “${rule.contains}”`}
              onPress={() => router.push('/settings/rules')}
            />
          )}
        </RowGroup>
      )}
      {parted.length > 0 && (
        <RowGroup label="You said it is different from">
          {parted.map(({ record, rejoin }) => (
            <SourceRow
              key={record.id}
              record={record}
              action={answering('These are the same', rejoin, 'Counted once')}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
