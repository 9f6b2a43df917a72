import { limitOpenBytes } from './open-bytes';
import { limitRate } from './rate-limit';
import type { Routes } from './types';
import { authenticate, requireSession } from '../services/accounts/sessions';

declare module 'fastify' {
  /** Set on signed-in routes, from the access token alone. */
  interface FastifyRequest {
    userId: string;
    sessionId: string;
  }
}

/** Makes every route in this scope need an access token, checked before any body is read. */
export const requireSignIn: Routes = (api, context) => {
  api.decorateRequest('userId', '');
  api.decorateRequest('sessionId', '');
  api.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ accessToken: [] }] };
  });
  api.addHook('onRequest', async (request) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    Object.assign(request, await authenticate(context, token ?? ''));
  });
  api.addHook(
    'onRequest',
    limitRate(api, context.config.apiRateLimit, (request) => request.userId),
  );
  limitOpenBytes(api);
  // The device may have been signed out while it was sending.
  api.addHook('preHandler', async (request) => {
    if (request.body) await requireSession(context, request);
  });
};
