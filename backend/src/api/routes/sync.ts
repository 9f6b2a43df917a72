import type { FastifySchema } from 'fastify';
import * as z from 'zod';

import { field, MAX_PUSH_BYTES, TABLE_NAMES } from '@bookkeeping/core/model';
import {
  historyAnswerSchema,
  isFirstAppListening,
  MAX_WAIT_SECONDS,
  pullAnswerSchema,
  pushAnswerSchema,
  UPDATE_NEEDED,
} from '@bookkeeping/core/sync';

import { ApiError } from '../../errors';
import { requireSession } from '../../services/accounts/sessions';
import { pushBodySchema } from '../../services/sync/receive-push';
import type { Routes } from '../types';

const tags = ['Sync'];

const pushSchema: FastifySchema = {
  tags,
  summary: 'Push rows',
  description: "Each table's fields are under Schemas.",
  body: pushBodySchema,
  response: { 200: pushAnswerSchema },
};

const pullSchema = {
  tags,
  summary: 'Pull the rows that changed',
  querystring: z.object({
    since: z.literal('').or(field.instant).optional().describe('The cursor of the last page'),
    packed: z.stringbool().optional().describe('Send rows field by field, in `packed`'),
    format: z.coerce.number().int().optional().describe('The format that the caller reads'),
    wait: z.coerce
      .number()
      .min(0)
      .default(0)
      .describe(`Seconds to wait for news, up to ${MAX_WAIT_SECONDS}`),
  }),
  response: { 200: pullAnswerSchema },
};

const historySchema = {
  tags,
  summary: 'Read a row and its earlier versions',
  params: z.object({ table: z.enum(TABLE_NAMES), id: field.id }),
  response: { 200: historyAnswerSchema },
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

  api.get('/sync/history/:table/:id', { schema: historySchema }, ({ userId, params }) =>
    context.workers.runHereIfLight(userId, 'readHistory', params.table, params.id),
  );

  api.get('/sync', { schema: pullSchema }, async ({ userId, sessionId, query }, reply) => {
    if (isFirstAppListening(query)) throw new ApiError(409, 'app_too_old', UPDATE_NEEDED.firstApp);
    const { wait } = query;
    if (wait === 0 || isClosing) return books.pull(userId, query);
    const call = new AbortController();
    const timer = setTimeout(() => call.abort(), Math.min(wait, MAX_WAIT_SECONDS) * 1000);
    reply.raw.once('close', () => held.has(call) && call.abort());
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
