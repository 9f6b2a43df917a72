import * as z from 'zod';

import { billingPlan, billingStatusSchema } from '@bookkeeping/core/access';

import { purchase, readStatus } from '../../services/billing';
import type { Routes } from '../types';

const tags = ['Billing'];
const response = { 200: billingStatusSchema };

export const billingRoutes: Routes = (api, context) => {
  api.get(
    '/billing/status',
    { schema: { tags, summary: "Read the account's subscription", response } },
    ({ userId }) => readStatus(context, userId),
  );

  api.post(
    '/billing/purchase',
    { schema: { tags, summary: 'Turn on Pro', body: z.object({ plan: billingPlan }), response } },
    ({ userId, body }) => purchase(context, userId, body.plan),
  );

  api.post(
    '/billing/restore',
    { schema: { tags, summary: 'Find an earlier purchase', response } },
    ({ userId }) => readStatus(context, userId),
  );
};
