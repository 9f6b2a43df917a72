import { randomUUID } from 'node:crypto';

import type { Config } from '../../config';
import { listenToOthers, notifyOthers } from '../../db/books/notifications';
import type { Db } from '../../db/schema';
import type { Log } from '../../log';

export type News = Awaited<ReturnType<typeof openNews>>;

/** Wakes the calls that wait for a user's books to change, in this process and in others. */
export async function openNews({ databaseUrl }: Pick<Config, 'databaseUrl'>, log: Log) {
  const processId = randomUUID();
  const waiting = new Map<string, Set<() => void>>();

  const wake = (userId: string) => waiting.get(userId)?.forEach((listener) => listener());
  const wakeAll = () => [...waiting.keys()].forEach(wake);
  function onMessage(message: string) {
    const [sender, userId = ''] = message.split(' ');
    if (sender !== processId) wake(userId);
  }
  const stop = databaseUrl
    ? await listenToOthers(databaseUrl, { onMessage, onConnect: wakeAll }, log)
    : undefined;

  return {
    /** Call inside the transaction that writes. */
    async tellOthers(db: Db, userId: string) {
      if (databaseUrl) await notifyOthers(db, `${processId} ${userId}`);
    },
    /** Call once it has committed. */
    wake,
    subscribe(userId: string, listener: () => void) {
      const listeners = waiting.get(userId) ?? new Set();
      waiting.set(userId, listeners.add(listener));
      return () => {
        if (listeners.delete(listener) && listeners.size === 0) waiting.delete(userId);
      };
    },
    close: async () => stop?.(),
  };
}
