import { useBooks, useProfile } from '@/hooks/use-books';
import { useToday } from '@/hooks/use-today';
import { nowInstant } from '@/services/clock';
import { accessAt, invoiceAllowance, type Access } from '@bookkeeping/core/access';

import { useBillingStatus } from './use-billing';

export function useAccess(): Access {
  // A trial also runs out in an app that is left open.
  useToday();
  const { proActive, expiresAt } = useBillingStatus();
  const profile = { ...useProfile(), pro_active: proActive, pro_expires_at: expiresAt };
  return accessAt(profile, nowInstant());
}

export const useHasPro = () => useAccess().plan !== 'free';

/** How many more invoices may be made this month: Infinity on the trial and with Pro. */
export function useInvoicesLeft(): number {
  const profile = useProfile();
  const { invoices } = useBooks('invoices');
  return useHasPro() ? Infinity : invoiceAllowance(profile, invoices).left(nowInstant());
}
