import type { TableName } from '@bookkeeping/core/model';

import { readEstimate } from '../services/estimate';
import { receivePush } from '../services/sync/receive-push';
import type { TaskContext } from '../task-context';

/**
 * The work that can run in a worker thread. Each takes a `TaskContext`, a user's id and arguments
 * that can be cloned. It may be stopped at any moment and run again, so it stores in one update.
 */
const TASKS = {
  readEstimate,
  readHistory: ({ books }: TaskContext, userId: string, table: TableName, id: string) =>
    books.history(userId, table, id),
  receivePush,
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
