// What runs in each worker thread. It has a connection of its own to the database.
import { workerData } from 'node:worker_threads';

import { runTask, type TaskCall } from './tasks';
import type { Config } from '../config';
import { connectDatabase } from '../db/open';
import { ApiError } from '../errors';
import { WORKER_LIMITS } from '../limits';
import { createLog } from '../log';
import { createNews } from '../services/sync/news';
import { createTaskContext, type TaskContext } from '../task-context';

export interface Order extends TaskCall {
  /** How far the server's clock is ahead of the system's. */
  clockOffsetMs: number;
}

/** An error loses its class between threads, so a refusal crosses as data. */
export type Outcome = { result: unknown } | { refusal: ConstructorParameters<typeof ApiError> };

let clockOffsetMs = 0;
let context: TaskContext | undefined;

async function open(config: Config) {
  const log = createLog(config.logLevel);
  const db = await connectDatabase(config, log);
  const clock = () => new Date(Date.now() + clockOffsetMs);
  return createTaskContext({ config, clock, log, db, limits: WORKER_LIMITS }, createNews(config));
}

export default async function carryOut(order: Order): Promise<Outcome> {
  clockOffsetMs = order.clockOffsetMs;
  context ??= await open(workerData);
  try {
    return { result: await runTask(context, order) };
  } catch (error) {
    if (error instanceof ApiError) return { refusal: [error.status, error.code, error.message] };
    // A database's error would cross as a bare object, with no message.
    throw new Error(error instanceof Error ? error.stack : String(error));
  }
}
