// Nothing is charged: these calls mirror the app's own billing to the profile, for every device.
import {
  billingStatusOf,
  statusAfterPurchase,
  type BillingPlan,
  type BillingStatus,
} from '@bookkeeping/core/access';

import type { Context } from '../context';
import { ApiError } from '../errors';

export const purchase = ({ books }: Context, userId: string, plan: BillingPlan) =>
  books.update(userId, async (serverBooks): Promise<BillingStatus> => {
    const profile = await serverBooks.find('profiles', userId);
    if (!profile) throw new ApiError(409, 'no_profile', 'Set up your business profile first.');
    const status = statusAfterPurchase(plan, serverBooks.now);
    await serverBooks.derive('profiles', {
      ...profile,
      pro_active: status.proActive,
      pro_expires_at: status.expiresAt,
    });
    return status;
  });

export async function readStatus({ books, clock }: Context, userId: string) {
  const [profile] = (await books.read(userId, ['profiles'])).profiles;
  return profile
    ? billingStatusOf(profile, clock().toISOString())
    : { proActive: false, expiresAt: null };
}
