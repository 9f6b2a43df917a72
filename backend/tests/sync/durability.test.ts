import { setTimeout as delay } from 'node:timers/promises';
import { beforeAll, expect, onTestFinished, test } from 'vitest';

import { seededRandom } from '@bookkeeping/core/testing';

import { httpTransport, pullEntries, scriptEntries } from './support';
import { buildBackend } from '../../../scripts/build-backend.js';
import { signedInClient, signUp } from '../../testing/api-client';
import { spawnServer } from '../../testing/server-process';
import { createTestStorage, ON_POSTGRES } from '../../testing/test-storage';

let command: string;
beforeAll(async () => void (command = await buildBackend()));

/** Gives a function that starts one more server process on the same data. */
async function servers() {
  const { settings, remove } = await createTestStorage();
  const started = [];
  onTestFinished(() => Promise.all(started.map(({ kill }) => kill())).then(remove));
  return async () => {
    const server = await spawnServer(command, settings);
    started.push(server);
    return server;
  };
}

test(
  'killing the server mid-write 30 times loses no acknowledged row',
  { timeout: 300_000 },
  async () => {
    const start = await servers();
    const random = seededRandom(30);
    let server = await start();
    const { tokens } = await signUp(server.url);
    const pushes = [];

    for (let kills = 0; kills < 30; kills++) {
      const transport = httpTransport(signedInClient(server.url, tokens));
      async function push() {
        const attempt = { entries: scriptEntries(20), isAcknowledged: false };
        pushes.push(attempt);
        await transport.push({ changes: { entries: attempt.entries } });
        attempt.isAcknowledged = true;
      }
      await push();
      const writers = Promise.allSettled(
        [1, 2, 3].map(async () => {
          for (;;) await push();
        }),
      );
      await delay(random() * 40);
      await server.kill();
      await writers;
      server = await start();
    }

    const { entries: stored } = await pullEntries(
      httpTransport(signedInClient(server.url, tokens)),
    );
    for (const { entries, isAcknowledged } of pushes) {
      const kept = entries.filter(({ id }) => stored.has(id)).length;
      expect(isAcknowledged ? [20] : [0, 20]).toContain(kept);
    }
  },
);

test.runIf(ON_POSTGRES)(
  'a paging reader misses nothing from twenty writers on two processes',
  async () => {
    const start = await servers();
    const processes = [await start(), await start()];
    const { tokens } = await signUp(processes[0].url);
    const transports = processes.map(({ url }) => httpTransport(signedInClient(url, tokens)));

    const written = [];
    let isDone = false;
    const writing = Promise.all(
      Array.from({ length: 20 }, async (_, writer) => {
        for (let round = 0; round < 15; round++) {
          const entries = scriptEntries(1 + ((writer * round) % 30));
          await transports[writer % 2].push({ changes: { entries } });
          written.push(...entries.map(({ id }) => id));
        }
      }),
    ).finally(() => (isDone = true));

    const seen = [];
    for (let pulls = 0, since, isLast = false; !isLast; pulls++) {
      isLast = isDone;
      const { entries, cursor } = await pullEntries(transports[pulls % 2], since);
      seen.push(...entries.keys());
      since = cursor;
    }
    await writing;
    expect(seen.sort()).toEqual(written.sort());
  },
);

test.runIf(ON_POSTGRES)('a save through one process wakes a wait on another', async () => {
  const start = await servers();
  const processes = [await start(), await start()];
  const { tokens } = await signUp(processes[0].url);
  const [writer, reader] = processes.map(({ url }) => httpTransport(signedInClient(url, tokens)));

  const waiting = reader.pull({ since: (await reader.pull()).cursor, wait: 60 });
  await delay(200);
  await writer.push({ changes: { entries: scriptEntries(1) } });
  // A wait that ran out would find the row too.
  const page = await Promise.race([waiting, delay(30_000, { changes: {} }, { ref: false })]);
  expect(page.changes.entries).toHaveLength(1);
});
