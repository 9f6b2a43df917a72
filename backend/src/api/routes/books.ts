import { buffer } from 'node:stream/consumers';
import * as z from 'zod';

import { accountKind, accountUse, field } from '@bookkeeping/core/model';

import { ROWS_PER_PAGE } from '../../services/ledger';
import type { Routes } from '../types';
import { acceptUploads, UPLOAD_LIMIT, uploadedBytes } from '../uploads';
import { yearParams } from '../year-params';

const tags = ['Books'];

const importSchema = {
  tags,
  summary: 'Import a statement, sent as the multipart field "file"',
  querystring: z.object({
    account: z.string('Name the account').trim().pipe(field.requiredText('name')),
    kind: accountKind.optional(),
    use: accountUse.optional(),
    date_order: z.enum(['month_first', 'day_first']).optional(),
    flip_signs: z.stringbool().optional(),
  }),
};

const undoSchema = { tags, summary: 'Undo an import', params: z.object({ id: z.string() }) };

const yearSchema = {
  tags,
  summary: "Read a year's ledger, with its totals, questions and accounts",
  params: yearParams,
  querystring: z.object({
    offset: z.coerce.number().int().min(0).default(0),
    limit: z.coerce.number().int().min(0).max(ROWS_PER_PAGE).default(ROWS_PER_PAGE),
  }),
};

export const booksRoutes: Routes = async (api, context) => {
  const { workers } = context;
  await acceptUploads(api);

  api.post('/imports', { schema: importSchema, bodyLimit: UPLOAD_LIMIT }, async (request) => {
    const { account: name, kind, use, ...hints } = request.query;
    let file_name = '';
    const bytes = await buffer(uploadedBytes(context, request, (sent) => (file_name = sent ?? '')));
    return workers.run(request.userId, 'importFile', bytes, {
      ...hints,
      file_name,
      into: { name, kind, use },
    });
  });

  api.delete('/imports/:id', { schema: undoSchema }, async ({ userId, params }, reply) => {
    await workers.runHereIfLight(userId, 'removeImport', params.id);
    return reply.status(204).send();
  });

  api.get('/books/:year', { schema: yearSchema }, async ({ userId, params, query }, reply) => {
    const json = await workers.runHereIfLight(userId, 'readYear', params.year, query);
    return reply.type('application/json').send(json);
  });
};
