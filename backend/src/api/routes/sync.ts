import type { FastifySchema } from 'fastify';
import * as z from 'zod';

import { field } from '@bookkeeping/core/model';
import { MAX_PUSH_BYTES, MAX_WAIT_SECONDS } from '@bookkeeping/core/sync';

import { requireSession } from '../../services/accounts/sessions';
import { pushBodySchema, rowsByTable } from '../../services/sync/receive-push';
import type { Routes } from '../types';

const tags = ['Sync'];
const packedRows = z.object({ count: z.int(), columns: z.unknown() });
const answer = { server_time: field.instant, epoch: z.string() };

const pushSchema: FastifySchema = {
  tags,
  summary: 'Push rows',
  description: "Each table's fields are under Schemas.",
  body: pushBodySchema,
  response: {
    200: z.object({
      results: z.array(
        z.object({
          table: z.string(),
          id: z.string(),
          status: z.enum(['superseded', 'adjusted', 'rejected']),
          reason: z.string().optional(),
          row: z.unknown().optional(),
          conflict: z.unknown().optional(),
        }),
      ),
      ...answer,
    }),
  },
};

const pullSchema = {
  tags,
  summary: 'Pull the rows that changed',
  querystring: z.object({
    since: z.literal('').or(field.instant).optional().describe('The cursor of the last page'),
    packed: z.stringbool().optional().describe('Send rows field by field, in `packed`'),
    wait: z.coerce
      .number()
      .min(0)
      .default(0)
      .describe(`Seconds to wait for news, up to ${MAX_WAIT_SECONDS}`),
  }),
  response: {
    200: z.object({
      changes: rowsByTable,
      packed: z.record(z.string(), packedRows).optional(),
      cursor: field.instant,
      has_more: z.boolean(),
      row_count: z.int(),
      ...answer,
    }),
  },
};

export const syncRoutes: Routes = (api, context) => {
  const { books } = context;
  const held = new Set<AbortController>();
  let isClosing = false;
  api.addHook('preClose', async () => {
    isClosing = true;
    held.forEach((call) => call.abort());
  });

  // A large push is read and checked in a worker thread, so its body stays bytes here.
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('application/json', { parseAs: 'buffer' }, (_, bytes, done) =>
    done(null, bytes),
  );
  api.post<{ Body: Buffer | undefined }>(
    '/sync',
    { bodyLimit: MAX_PUSH_BYTES, schema: pushSchema, validatorCompiler: () => () => true },
    async ({ userId, body = Buffer.alloc(0) }, reply) => {
      reply.type('application/json');
      return context.workers.runHereIfLight(userId, 'receivePush', body);
    },
  );

  api.get('/sync', { schema: pullSchema }, async ({ userId, sessionId, query }, reply) => {
    const { wait } = query;
    if (wait === 0 || isClosing) return books.pull(userId, query);
    const call = new AbortController();
    const timer = setTimeout(() => call.abort(), Math.min(wait, MAX_WAIT_SECONDS) * 1000);
    reply.raw.once('close', () => call.abort());
    held.add(call);
    try {
      const page = await books.pull(userId, query, call.signal);
      // The device may have been signed out while it waited.
      await requireSession(context, { userId, sessionId });
      return page;
    } finally {
      clearTimeout(timer);
      held.delete(call);
    }
  });
};
