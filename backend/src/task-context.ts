import { pushSteps } from '@bookkeeping/core/sync/server/steps';

import type { Clock } from './clock';
import type { Config } from './config';
import type { Db } from './db/schema';
import type { WorkLimits } from './limits';
import type { Log } from './log';
import { BooksService } from './services/sync/books-service';
import type { News } from './services/sync/news';
import { readTaxTables } from './services/tax-tables';
import { Turns } from './turns';

interface Basics {
  config: Config;
  clock: Clock;
  log: Log;
  db: Db;
  limits: WorkLimits;
}

/** What services have in any thread. */
export interface TaskContext extends Basics {
  books: BooksService;
  turns: Turns;
}

export function createTaskContext(basics: Basics, news: News): TaskContext {
  const turns = new Turns();
  const books = new BooksService({
    ...basics,
    news,
    turns,
    steps: pushSteps(() => readTaxTables(basics)),
    booksLimitMb: basics.config.booksLimitMb,
  });
  return { ...basics, books, turns };
}
