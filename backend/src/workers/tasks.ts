import type { TableName } from '@bookkeeping/core/model';

import { readEstimate } from '../services/estimate';
import { importFile, removeImport } from '../services/imports';
import { drawPage } from '../services/invoices/draw-page';
import {
  makeDueRepeats,
  noteMail,
  readWaitingRepeat,
  reviewWaitingMail,
} from '../services/invoices/repeats';
import { readYear } from '../services/ledger';
import { receivePush } from '../services/sync/receive-push';
import { weighBooks } from '../services/sync/weigh-books';
import { priceStoredTrips } from '../services/trip-prices';
import { freeUnusedFiles } from '../services/unused-files';
import type { TaskContext } from '../task-context';

/**
 * The work that can run in a worker thread. Each takes a `TaskContext`, a user's id and arguments
 * that can be cloned. It may be stopped at any moment and run again, so it stores in one update.
 */
const TASKS = {
  drawPage,
  freeUnusedFiles,
  makeDueRepeats,
  noteMail,
  priceStoredTrips,
  importFile,
  removeImport,
  readYear,
  readEstimate,
  readHistory: ({ books }: TaskContext, userId: string, table: TableName, id: string) =>
    books.look(userId, (stored) => stored.history(table, id)),
  readWaitingRepeat,
  receivePush,
  reviewWaitingMail,
  weighBooks,
};

type Tasks = typeof TASKS;
export type TaskName = keyof Tasks;

export type ArgumentsOf<Name extends TaskName> =
  Parameters<Tasks[Name]> extends [unknown, unknown, ...infer Rest] ? Rest : never;

export type ResultOf<Name extends TaskName> = Awaited<ReturnType<Tasks[Name]>>;

export interface TaskCall<Name extends TaskName = TaskName> {
  userId: string;
  name: Name;
  args: readonly unknown[];
}

export const runTask = <Name extends TaskName>(
  context: TaskContext,
  { userId, name, args }: TaskCall<Name>,
): Promise<ResultOf<Name>> => Reflect.apply(TASKS[name], undefined, [context, userId, ...args]);
