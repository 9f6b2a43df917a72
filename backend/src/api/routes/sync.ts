import * as z from 'zod';

import { field } from '@bookkeeping/core/model';
import { MAX_PUSH_ROWS, MAX_WAIT_SECONDS } from '@bookkeeping/core/sync';

import { ApiError } from '../../errors';
import { requireSession } from '../../services/accounts/sessions';
import type { Routes } from '../types';

const BODY_LIMIT = 16 * 1024 * 1024;

const tags = ['Sync'];
const rowsByTable = z.record(z.string(), z.array(z.unknown()));
const packedRows = z.object({ count: z.int(), columns: z.unknown() });
const answer = { server_time: field.instant, epoch: z.string() };

const pushSchema = {
  tags,
  summary: 'Push rows',
  description: "Each table's fields are under Schemas.",
  body: z.object({ changes: rowsByTable, refill: z.boolean().optional() }),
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

  api.post('/sync', { bodyLimit: BODY_LIMIT, schema: pushSchema }, ({ userId, body }) => {
    const rows = Object.values(body.changes).reduce((sum, { length }) => sum + length, 0);
    if (rows > MAX_PUSH_ROWS) {
      const limit = MAX_PUSH_ROWS.toLocaleString('en-US');
      throw new ApiError(413, 'too_many_rows', `Send at most ${limit} rows in one call.`);
    }
    return books.push(userId, body);
  });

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
