import { FREE_INVOICES_A_MONTH, type Access } from '@bookkeeping/core/access';
import { countOf } from '@bookkeeping/core/model';

export function planSummary(access: Access) {
  switch (access.plan) {
    case 'pro':
      return { title: 'Pro', message: 'Unlimited invoices, mileage and invoice import.' };
    case 'trial':
      return {
        title: `Free trial: ${countOf(access.daysLeft, 'day')} left`,
        message: 'Everything in Pro is included until then.',
      };
    case 'free':
      return {
        title: 'Free plan',
        message: `Your books and taxes, and ${FREE_INVOICES_A_MONTH} invoices a month.`,
      };
  }
}
