import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, EmptyState } from '@/components/ui';
import { useLedger } from '@/hooks/use-ledger';
import { openSection } from '@/services/navigation';
import { unfiledMoney } from '@bookkeeping/core/books';

/** The end of an import, which leads on to review. `children` is the button for more files. */
export function Imported({ title, children }: { title: string; children: ReactNode }) {
  const books = useLedger();
  const needsReview = unfiledMoney(books, {}).count > 0 || books.ledger.questions.length > 0;

  return (
    <EmptyState
      icon="checkmark-circle-outline"
      tone="positive"
      title={title}
      message={
        needsReview
          ? 'Next, sort business from personal. Spending is not deducted until you do. If you have other accounts, add them first.'
          : 'Everything is sorted, and your totals are up to date.'
      }
    >
      {needsReview ? (
        <Button label="Review entries" onPress={() => router.replace('/review')} />
      ) : (
        <Button label="See your totals" onPress={() => openSection('/')} />
      )}
      {children}
    </EmptyState>
  );
}
