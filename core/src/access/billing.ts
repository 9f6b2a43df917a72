import * as z from 'zod';

import type { Profile } from '../model';
import { accessAt } from './access';

export const billingPlan = z.enum(['monthly', 'yearly'], 'Choose the monthly or the yearly plan');
export type BillingPlan = z.output<typeof billingPlan>;

export const billingStatusSchema = z.object({
  proActive: z.boolean(),
  expiresAt: z.string().nullable(),
});
export type BillingStatus = z.output<typeof billingStatusSchema>;

export interface Billing {
  getStatus(): Promise<BillingStatus>;
  purchase(plan: BillingPlan): Promise<BillingStatus>;
  restore(): Promise<BillingStatus>;
}

const PLAN_DAYS: Record<BillingPlan, number> = { monthly: 31, yearly: 366 };

export function statusAfterPurchase(plan: BillingPlan, instant: string): BillingStatus {
  const expiry = new Date(instant);
  expiry.setUTCDate(expiry.getUTCDate() + PLAN_DAYS[plan]);
  return { proActive: true, expiresAt: expiry.toISOString() };
}

export const billingStatusOf = (profile: Profile, instant: string): BillingStatus => ({
  proActive: accessAt(profile, instant).plan === 'pro',
  expiresAt: profile.pro_expires_at ?? null,
});
