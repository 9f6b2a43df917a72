// One line each, for Home and the list.
import { router } from 'expo-router';
import { useMemo } from 'react';

import { Notice } from '@/components/ui';
import { useInvoicesLeft } from '@/features/billing';
import { useRows } from '@/hooks/use-books';
import { useLedger } from '@/hooks/use-ledger';
import { useToday } from '@/hooks/use-today';
import { openSection } from '@/services/navigation';
import { overdueSummary, stuckRepeats, withPayments } from '@bookkeeping/core/invoices';

export function OverdueNotice() {
  const books = useLedger('invoices', 'clients');
  const today = useToday();
  const summary = useMemo(() => {
    const sent = books.invoices.filter(({ status }) => status === 'sent');
    return sent.length > 0 && overdueSummary(sent.map(withPayments(books)), books.clients, today);
  }, [books, today]);
  if (!summary) return null;

  const [only, another] = summary.overdue;
  const open = () => (another ? openSection('/invoices') : router.push(`/invoices/${only?.id}`));
  return (
    <Notice
      tone="neutral"
      icon="time-outline"
      message={summary.text}
      action={{ label: 'View', onPress: open }}
    />
  );
}

export function StuckRepeatsNotice() {
  const stuck = stuckRepeats(useRows('invoices'), useToday(), useInvoicesLeft());
  if (!stuck) return null;
  const open = () => router.push(`/invoices/${stuck.first.id}`);
  return (
    <Notice
      tone="caution"
      icon="repeat"
      message={stuck.text}
      action={{ label: 'See why', onPress: open }}
    />
  );
}
