import { fork } from 'node:child_process';
import { on, once } from 'node:events';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

import type { ReceivedMail } from './mailbox';
import type { TestServerOptions } from './test-server';

// Jest has no `import.meta` and Playwright no `__dirname`, so the folder is found as a package.
export const TESTING_DIR = dirname(
  createRequire(join(process.cwd(), 'package.json')).resolve('@bookkeeping/backend/launch'),
);

/** The real backend in a process of its own, for tests that run outside vitest. */
export async function launchBackend(options: TestServerOptions = {}) {
  const child = fork(join(TESTING_DIR, 'start-bundled.js'), [JSON.stringify(options)], {
    execArgv: [],
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
  });
  const exited = once(child, 'exit');

  async function answerWhere(matches: (message) => boolean) {
    for await (const [message] of on(child, 'message', { close: ['exit'] })) {
      if (message.error && matches(message)) throw new Error(message.error);
      if (matches(message)) return message;
    }
    throw new Error('The backend ended without answering');
  }

  let lastId = 0;
  async function ask(method: string, ...args: unknown[]) {
    const id = ++lastId;
    child.send({ id, method, args });
    return (await answerWhere((message) => message.id === id)).result;
  }

  const { url } = await answerWhere((message) => message.url);
  return {
    url: url as string,
    setNow: (instant: string | Date): Promise<void> => ask('setNow', instant),
    runDailyJobs: (): Promise<void> => ask('runDailyJobs'),
    inbox: (): Promise<ReceivedMail[]> => ask('inbox'),
    /** Lets this process exit while the backend runs. The backend then stops by itself. */
    stopAtExit() {
      child.unref();
      child.channel.unref();
    },
    async stop() {
      if (child.connected) child.disconnect();
      await exited;
    },
  };
}
