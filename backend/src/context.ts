import type { DestinationStream } from 'pino';

import { pushSteps } from '@bookkeeping/core/sync/server/steps';

import { systemClock, type Clock } from './clock';
import type { Config } from './config';
import { openDatabase } from './db/open';
import type { Db } from './db/schema';
import { makePrivateFolder } from './files';
import { createLog, type Log } from './log';
import { loadSigningKey, type SigningKey } from './services/accounts/signing-key';
import { createMailer, type Mailer } from './services/mail';
import { BooksService } from './services/sync/books-service';
import { openNews } from './services/sync/news';
import { readTaxTables } from './services/tax-tables';

/** What services work with. Routes, jobs and commands pass it on. */
export interface Context {
  config: Config;
  clock: Clock;
  log: Log;
  db: Db;
  books: BooksService;
  mailer: Mailer;
  signingKey: SigningKey;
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
  const mailer = createMailer(config, output);
  const news = await openNews(config, log);
  const books = new BooksService({
    db,
    clock,
    news,
    steps: pushSteps(() => readTaxTables({ config, log })),
  });
  const close = () => news.close().then(() => db.destroy());
  return { config, clock, log, db, books, mailer, signingKey, close };
}
