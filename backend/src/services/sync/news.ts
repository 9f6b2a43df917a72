import { randomUUID } from 'node:crypto';

import type { Config } from '../../config';
import { listenToOthers, notifyOthers } from '../../db/books/notifications';
import type { Db } from '../../db/schema';
import type { Log } from '../../log';

export type News = ReturnType<typeof createNews>;

type Location = Pick<Config, 'databaseUrl'>;

/** Wakes the calls that wait for a user's books to change, in this process and in others. */
export function createNews({ databaseUrl }: Location) {
  const processId = randomUUID();
  const waiting = new Map<string, Set<() => void>>();

  const wake = (userId: string) => waiting.get(userId)?.forEach((listener) => listener());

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
    fromOthers: {
      onConnect: () => [...waiting.keys()].forEach(wake),
      onMessage(message: string) {
        const [sender, userId = ''] = message.split(' ');
        if (sender !== processId) wake(userId);
      },
    },
  };
}

/** News that also hears from other processes. */
export async function openNews({ databaseUrl }: Location, log: Log) {
  const news = createNews({ databaseUrl });
  const stop = databaseUrl ? await listenToOthers(databaseUrl, news.fromOthers, log) : undefined;
  return { ...news, close: async () => stop?.() };
}
