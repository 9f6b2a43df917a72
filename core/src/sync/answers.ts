// The shape of each answer. Rows are checked when they are pushed, and not again on each way out.
import * as z from 'zod';

import { field } from '../model';
import type { HistoryResponse, PullResponse, PushResponse, SyncRow } from './wire';

const shaped = <T>(fits: (value: unknown) => boolean) => z.unknown().refine(fits) as z.ZodType<T>;

const row = shaped<SyncRow>((value) => typeof Object(value).id === 'string');

const packedColumn = z.object({
  values: shaped<unknown[]>(Array.isArray),
  picks: shaped<number[]>(Array.isArray).optional(),
});

const serverAnswer = { server_time: field.instant, epoch: z.string(), format: z.int().optional() };

export const pushAnswerSchema = z.object({
  results: z.array(
    z.object({
      table: z.string(),
      id: z.string(),
      status: z.enum(['superseded', 'adjusted', 'rejected']),
      reason: z.string().optional(),
      row: row.optional(),
      conflict: row.optional(),
      other_conflicts: z.array(row).optional(),
    }),
  ),
  ...serverAnswer,
}) satisfies z.ZodType<PushResponse>;

export const pullAnswerSchema = z.object({
  changes: z.record(z.string(), z.array(row)),
  packed: z
    .record(z.string(), z.object({ count: z.int(), columns: z.record(z.string(), packedColumn) }))
    .optional(),
  cursor: field.instant,
  has_more: z.boolean(),
  row_count: z.int(),
  ...serverAnswer,
}) satisfies z.ZodType<PullResponse>;

export const historyAnswerSchema = z.object({
  versions: z.array(row),
}) satisfies z.ZodType<HistoryResponse>;
