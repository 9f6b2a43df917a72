import { runTask, type ArgumentsOf, type ResultOf, type TaskCall, type TaskName } from './tasks';
import { ThreadPool } from './thread-pool';
import { ApiError } from '../errors';
import { TooHeavy } from '../limits';
import type { News } from '../services/sync/news';
import type { TaskContext } from '../task-context';

type Run = <Name extends TaskName>(
  userId: string,
  name: Name,
  ...args: ArgumentsOf<Name>
) => Promise<ResultOf<Name>>;

/** Runs a task in its account's turn. Past a worker thread's limits, it is refused as too heavy. */
export interface Workers {
  /** For work whose weight nothing tells beforehand, such as reading a file. */
  run: Run;
  /** Spares the thread where the work stays within the main thread's limits. */
  runHereIfLight: Run;
  close(): Promise<void>;
}

export function createWorkers(context: TaskContext, news: News): Workers {
  const { config, log, clock, turns } = context;
  const threads = new ThreadPool(config, log);

  async function inThread<Name extends TaskName>(call: TaskCall<Name>) {
    const outcome = await threads.run({ ...call, clockOffsetMs: clock().getTime() - Date.now() });
    if ('refusal' in outcome) throw new ApiError(...outcome.refusal);
    // The calls that wait for what the task may have stored are in this thread.
    news.wake(call.userId);
    return outcome.result as ResultOf<Name>;
  }

  const hereIfLight = <Name extends TaskName>(call: TaskCall<Name>) =>
    runTask(context, call).catch((error: unknown) => {
      if (error instanceof TooHeavy) return inThread(call);
      throw error;
    });

  return {
    run: (userId, name, ...args) => turns.take(userId, () => inThread({ userId, name, args })),
    runHereIfLight: (userId, name, ...args) =>
      turns.take(userId, () => hereIfLight({ userId, name, args })),
    close: () => threads.close(),
  };
}
