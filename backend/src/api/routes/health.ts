import * as z from 'zod';

import { mailStatusSchema } from '@bookkeeping/core/auth';

import { readEpoch } from '../../db/epoch';
import { ApiError } from '../../errors';
import type { Routes } from '../types';

export const healthRoutes: Routes = (api, { db, mailer }) => {
  const response = { 200: mailStatusSchema.extend({ status: z.literal('ok') }) };
  api.get(
    '/health',
    { schema: { tags: ['Server'], summary: 'Check that the server is ready', response } },
    async () => {
      await readEpoch(db).catch(() => {
        throw new ApiError(503, 'unavailable', 'The server cannot reach its database.');
      });
      return { status: 'ok' as const, mail_configured: mailer.configured };
    },
  );
};
