import * as z from 'zod';

import { tokensSchema } from '@bookkeeping/core/auth';

import { endSession, refreshSession } from '../../services/accounts/sessions';
import { limitRate } from '../rate-limit';
import { clearRefreshCookie, handOver, refreshCookieOf } from '../refresh-cookie';
import type { Routes } from '../types';

const tags = ['Sign-in'];
const body = z.object({ refresh_token: z.string().nullish() }).nullish();

export const sessionRoutes: Routes = (api, context) => {
  // These tokens cannot be guessed, and an office's devices all refresh from one address.
  api.addHook('onRequest', limitRate(api, context.config.apiRateLimit));

  api.post(
    '/auth/refresh',
    { schema: { tags, summary: 'Get new tokens', body, response: { 200: tokensSchema } } },
    async (request, reply) => {
      const token = request.body?.refresh_token ?? refreshCookieOf(request) ?? '';
      return handOver(reply, await refreshSession(context, token));
    },
  );

  api.post(
    '/auth/logout',
    { schema: { tags, summary: 'Sign this device out', body, response: { 204: z.null() } } },
    async (request, reply) => {
      await endSession(context, request.body?.refresh_token ?? refreshCookieOf(request) ?? '');
      clearRefreshCookie(reply);
      return reply.status(204).send(null);
    },
  );
};
