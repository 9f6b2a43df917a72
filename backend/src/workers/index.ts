import { runTask, type ArgumentsOf, type ResultOf, type TaskCall, type TaskName } from './tasks';
import { ThreadPool } from './thread-pool';
import { MINUTE_MS } from '../clock';
import { ApiError } from '../errors';
import { TooHeavy } from '../limits';
import type { News } from '../services/sync/news';
import type { TaskContext } from '../task-context';

const SLOW_MS = 300;
const KEPT_AWAY_MS = 10 * MINUTE_MS;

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

  // A few rows can still be slow to work with, and then that account's task stays away for a while.
  const provedSlow = new Set<string>();

  async function hereIfLight<Name extends TaskName>(call: TaskCall<Name>): Promise<ResultOf<Name>> {
    const key = `${call.name} ${call.userId}`;
    if (provedSlow.has(key)) return inThread(call);
    // A push shares its commit, so its time is not its own.
    const start = call.name !== 'receivePush' && process.cpuUsage();
    try {
      return await runTask(context, call);
    } catch (error) {
      if (!(error instanceof TooHeavy)) throw error;
    } finally {
      if (start && process.cpuUsage(start).user > SLOW_MS * 1000) {
        provedSlow.add(key);
        setTimeout(() => provedSlow.delete(key), KEPT_AWAY_MS).unref();
      }
    }
    return inThread(call);
  }

  return {
    run: (userId, name, ...args) => turns.take(userId, () => inThread({ userId, name, args })),
    runHereIfLight: (userId, name, ...args) =>
      turns.take(userId, () => hereIfLight({ userId, name, args })),
    close: () => threads.close(),
  };
}
