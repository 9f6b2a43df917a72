import * as z from 'zod';

import { field, stateCode } from '@bookkeeping/core/model';
import { servedTables, servedTablesSchema } from '@bookkeeping/core/tax/tables';

import { readStateTables, readTaxTables } from '../../services/tax-tables';
import type { Routes } from '../types';
import { yearParams as params } from '../year-params';

const tags = ['Tax'];

export const taxRoutes: Routes = (api, context) => {
  const response = { 200: servedTablesSchema };
  api.get(
    '/tables/:year',
    { schema: { tags, summary: "Read a year's rates and limits", params, response } },
    async (request) => servedTables(await readTaxTables(context), request.params.year),
  );

  api.get(
    '/tables/states/:state',
    {
      schema: {
        tags,
        summary: "Read a state's tax tables, for every known year",
        params: z.object({ state: stateCode }),
      },
    },
    async (request) => (await readStateTables(context, request.params.state)) ?? [],
  );

  const querystring = z.object({ on: field.day.optional() });
  api.get(
    '/estimate/:year',
    { schema: { tags, summary: "Work out a year's tax as of a day", params, querystring } },
    ({ userId, params, query }) =>
      context.workers.runHereIfLight(userId, 'readEstimate', params.year, query.on),
  );
};
