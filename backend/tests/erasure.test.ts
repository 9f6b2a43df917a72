import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';

import { sampleAccount, startTestServer } from '../testing';

/** Every row of every table, and the name and bytes of every file. */
async function everythingStored({ db, config }) {
  const stored = [];
  for (const { name } of await db.introspection.getTables()) {
    stored.push(JSON.stringify(await db.selectFrom(name).selectAll().execute()));
  }
  for (const file of await readdir(config.dataDir, { recursive: true, withFileTypes: true })) {
    const path = join(file.parentPath, file.name);
    stored.push(path, file.isFile() ? await readFile(path, 'latin1') : '');
  }
  return stored.join('\n');
}

test('erasure leaves nothing of the user in any table or file, and another user whole', async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const leaver = await sampleAccount(server, 'Leaving Studio');
  const stayer = await sampleAccount(server, 'Staying Studio');
  const stayerBooks = (await stayer.pull()).changes;
  await server.mailedCode(leaver.email);
  const traces = [leaver.userId, leaver.email, 'Leaving Studio', leaver.image.toString('latin1')];
  async function tracesLeft() {
    const stored = await everythingStored(server.context);
    return traces.filter((trace) => stored.includes(trace));
  }
  expect(await tracesLeft()).toEqual(traces);

  await leaver.delete('/account');
  await server.runDailyJobs();

  expect(await tracesLeft()).toEqual([]);
  expect((await stayer.pull()).changes).toEqual(stayerBooks);
  expect((await stayer.get(`/media/${stayer.key}`)).body).toEqual(stayer.image);
});
