import { setMaxListeners } from 'node:events';
import type { DestinationStream } from 'pino';

import { systemClock, type Clock } from './clock';
import type { Config } from './config';
import { openDatabase } from './db/open';
import { makePrivateFolder } from './files';
import { MAIN_THREAD_LIMITS } from './limits';
import { createLog } from './log';
import { createAccessTokens, type AccessTokens } from './services/accounts/access-tokens';
import { loadSigningKey, type SigningKey } from './services/accounts/signing-key';
import { createMailer, type Mailer } from './services/mail';
import { openNews } from './services/sync/news';
import { createTaskContext, type TaskContext } from './task-context';
import { createWorkers, type Workers } from './workers';

/** What services work with. Routes, jobs and commands pass it on. */
export interface Context extends TaskContext {
  workers: Workers;
  mailer: Mailer;
  signingKey: SigningKey;
  accessTokens: AccessTokens;
  /** Makes the mail and the worker threads that are under way fail now. */
  interrupt(): Promise<void>;
  close(): Promise<void>;
}

/** The parts of the outside world that a test may replace. */
export interface Surroundings {
  clock?: Clock;
  output?: DestinationStream;
}

export async function openContext(
  config: Config,
  { clock = systemClock, output = process.stdout }: Surroundings = {},
): Promise<Context> {
  await makePrivateFolder(config.dataDir);
  const log = createLog(config.logLevel, output);
  const signingKey = await loadSigningKey(config.dataDir);
  const db = await openDatabase(config, log);
  const mailing = new AbortController();
  setMaxListeners(Infinity, mailing.signal);
  const mailer = createMailer({ config, log, output, signal: mailing.signal });
  const news = await openNews(config, log);
  const shared = createTaskContext({ config, clock, log, db, limits: MAIN_THREAD_LIMITS }, news);
  const workers = createWorkers(shared, news);
  function interrupt() {
    mailing.abort();
    return workers.close();
  }
  const close = () => Promise.all([interrupt(), news.close()]).then(() => db.destroy());
  const accessTokens = createAccessTokens(signingKey);
  return { ...shared, workers, mailer, signingKey, accessTokens, interrupt, close };
}
