import { MAX_PUSH_BYTES, MB } from '@bookkeeping/core/model';
import { MAX_PUSH_ROWS } from '@bookkeeping/core/sync';

import { ApiError } from './errors';

/** How much one piece of work may take on. */
export interface WorkLimits {
  isLongWork: boolean;
  readBytes: number;
  /** For the rows that it stores, and again for those that it answers with. */
  writeBytes: number;
  /** An edit also writes history, which makes it several times the work of a new row. */
  edits: number;
  pushBytes: number;
  pushRows: number;
  /** The JSON values in a push, which cost far more to read and check than their bytes say. */
  pushValues: number;
}

/** About a tenth of a second's work, since everybody waits for it. More goes to a worker thread. */
export const MAIN_THREAD_LIMITS: WorkLimits = {
  isLongWork: false,
  readBytes: 3 * MB,
  writeBytes: 4 * MB,
  edits: 1_000,
  pushBytes: 3 * MB,
  pushRows: 2_500,
  pushValues: 120_000,
};

export const WORKER_LIMITS: WorkLimits = {
  isLongWork: true,
  readBytes: 128 * MB,
  writeBytes: 2 * MAX_PUSH_BYTES,
  edits: Infinity,
  pushBytes: MAX_PUSH_BYTES,
  pushRows: MAX_PUSH_ROWS,
  pushValues: 2_000_000,
};

/** The work is past the limits of its thread, and has stored nothing. */
export class TooHeavy extends ApiError {
  constructor(message: string) {
    super(413, 'too_heavy', message);
  }
}

export const inMegabytes = (bytes: number) => `${(bytes / MB).toLocaleString('en-US')} MB`;

export type ByteBudget = ReturnType<typeof byteBudget>;

/** Counts bytes, and refuses those that are past the limit. */
export function byteBudget(limit: number, action: 'read' | 'store' | 'answer with') {
  let left = limit;
  return {
    left: () => left,
    spend(bytes: number) {
      left -= bytes;
      if (left >= 0) return bytes;
      throw new TooHeavy(`One call can ${action} at most ${inMegabytes(limit)} of records.`);
    },
  };
}
