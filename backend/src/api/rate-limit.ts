import type { FastifyReply, FastifyRequest } from 'fastify';

import { MINUTE_MS } from '../clock';
import { rateLimited } from '../errors';
import type { Api } from './types';

/** A hook with one allowance a minute for all the routes that use it. The default key is the address. */
export function limitRate(api: Api, max: number, keyOf?: (request: FastifyRequest) => string) {
  const count = api.createRateLimit({
    max,
    timeWindow: MINUTE_MS,
    ...(keyOf && { keyGenerator: keyOf }),
  });
  return async (request: FastifyRequest, reply: FastifyReply) => {
    const allowance = await count(request);
    if (allowance.isAllowed || !allowance.isExceeded) return;
    reply.header('retry-after', allowance.ttlInSeconds);
    throw rateLimited(allowance.ttl);
  };
}
