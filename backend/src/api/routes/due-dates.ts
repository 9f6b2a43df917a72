import * as z from 'zod';

import { stateCode } from '@bookkeeping/core/model';
import { dueDatesCalendar, stateDates } from '@bookkeeping/core/tax';

import { readStateTables } from '../../services/tax-tables';
import type { Routes } from '../types';
import { yearParams } from '../year-params';

/** An iPhone adds a calendar file only from Safari or Mail. The dates are the law's, so anyone may ask. */
export const dueDateRoutes: Routes = (api, context) => {
  const schema = {
    tags: ['Tax'],
    summary: "Read a year's due dates as a calendar file",
    params: yearParams,
    querystring: z.object({ state: stateCode.optional() }),
  };
  api.get('/tables/:year/due-dates.ics', { schema }, async ({ params, query }, reply) => {
    const asOf = { year: params.year, on: context.clock().toISOString().slice(0, 10) };
    const tables = query.state && (await readStateTables(context, query.state));
    const state = query.state && tables ? stateDates(query.state, tables, asOf) : null;
    return reply.type('text/calendar').send(dueDatesCalendar({ ...asOf, state }));
  });
};
