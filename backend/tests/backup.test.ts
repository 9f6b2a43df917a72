import { cpSync, readdirSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import { makeRow } from '@bookkeeping/core/testing';

import { connectDatabase } from '../src/db/open';
import { createBackup } from '../src/services/backup/backup';
import { restoreBackup } from '../src/services/backup/restore';
import { ON_POSTGRES, PASSWORD, sampleAccount, startTestServer, type TestServer } from '../testing';

let server: TestServer;
let folder: string;
beforeEach(async () => {
  server = await startTestServer();
  folder = await mkdtemp(join(tmpdir(), 'backup-'));
});
afterEach(async () => {
  await server.stop();
  await rm(folder, { recursive: true });
});

async function startAnother(settings = {}) {
  const another = await startTestServer({ settings });
  onTestFinished(another.stop);
  return another;
}

test('a restore puts the books back under a new epoch, and leaves sign-in as it is', async () => {
  const user = await sampleAccount(server);
  const before = await user.pull();
  await createBackup(server.context, folder);
  await user.push({ entries: [makeRow('entries')] });
  await user.put('/account/password', { current_password: PASSWORD, password: 'a new password' });
  const newcomer = await sampleAccount(server);

  expect(await restoreBackup(server.context, folder)).toEqual({
    accounts: 1,
    files: 1,
    missingFiles: 0,
  });

  const after = await user.pull();
  expect(after.changes).toEqual(before.changes);
  expect(after.epoch).not.toBe(before.epoch);
  await expect(server.signIn(user.email)).rejects.toThrow('401');
  expect((await newcomer.pull()).changes.entries).toHaveLength(1);
});

test('a backup from either database opens whole on a new SQLite server', async () => {
  const user = await sampleAccount(server);
  await user.push({ entries: Array.from({ length: 1_200 }, () => makeRow('entries')) });
  await createBackup(server.context, folder);
  const fresh = await startAnother({ DATABASE_URL: '' });
  await restoreBackup(fresh.context, folder);

  const moved = await fresh.signIn(user.email);
  const entriesOf = async (client) =>
    (await client.get('/sync')).body.changes.entries.sort((a, b) => a.id.localeCompare(b.id));
  expect(await entriesOf(moved)).toEqual(await entriesOf(user));
  expect((await moved.get(`/media/${user.key}`)).body).toEqual(user.image);
  expect((await fresh.post('/auth/refresh', user.tokens)).status).toBe(200);
});

test("the operator's tax tables move with a backup, and never replace newer ones", async () => {
  const user = await sampleAccount(server);
  const tables = join(server.context.config.dataDir, 'tax-tables');
  const correctWageBase = (dollars) =>
    writeFile(join(tables, '2026.json'), JSON.stringify({ social_security_wage_base: dollars }));
  const wageBaseOf = async (client) => (await client.get('/estimate/2026')).body.wage_base_cents;
  await mkdir(tables);
  await correctWageBase(190_000);
  await createBackup(server.context, folder);
  await correctWageBase(200_000);

  const fresh = await startAnother();
  await restoreBackup(fresh.context, folder);
  await restoreBackup(server.context, folder);

  expect(await wageBaseOf(await fresh.signIn(user.email))).toBe(190_000_00);
  expect(await wageBaseOf(user)).toBe(200_000_00);
});

test('a restore does not bring back a deleted account', async () => {
  const user = await sampleAccount(server);
  await createBackup(server.context, folder);
  await user.delete('/account');
  await server.runDailyJobs();

  expect(await restoreBackup(server.context, folder)).toMatchObject({ accounts: 0, files: 0 });
  expect((await user.get('/sync')).body.error.code).toBe('account_deleted');
  await expect(server.signIn(user.email)).rejects.toThrow('401');
});

test('what a killed backup leaves is refused, under its own name or another', async () => {
  await sampleAccount(server);
  const [backup, renamed] = ['backup', 'renamed'].map((name) => join(folder, name));
  // Only a backup that has copied its rows asks for this setting a second time.
  let reads = 0;
  const config = {
    get dataDir() {
      if (++reads === 2) cpSync(join(folder, readdirSync(folder)[0]), renamed, { recursive: true });
      return server.context.config.dataDir;
    },
  };
  await createBackup({ ...server.context, config }, backup);
  expect(readdirSync(renamed)).not.toEqual([]);
  await expect(restoreBackup(server.context, renamed)).rejects.toThrow('not a folder that the');

  await cp(backup, `${backup}.partial-a1B2c3`, { recursive: true });
  await expect(restoreBackup(server.context, `${backup}.partial-a1B2c3`)).rejects.toThrow(
    'never finished',
  );
});

test.skipIf(ON_POSTGRES)(
  'while a restore has the lock, reads are answered and saves wait',
  async () => {
    const user = await sampleAccount(server);
    const restoring = await connectDatabase(server.context.config, server.context.log);
    onTestFinished(() => restoring.destroy());
    const locked = await restoring.startTransaction().execute();

    const push = vi.spyOn(server.context.books, 'push');
    const saving = user.push({ entries: [makeRow('entries')] });
    await expect.poll(() => push.mock.calls, { timeout: 20_000 }).toHaveLength(1);
    expect((await server.get('/health')).status).toBe(200);
    expect((await user.get('/account')).status).toBe(200);

    await locked.commit().execute();
    expect((await saving).body.results).toEqual([]);
  },
);

test('a restore that cannot finish changes nothing', async () => {
  const [first, second] = [await sampleAccount(server), await sampleAccount(server)];
  await createBackup(server.context, folder);
  await expect(createBackup(server.context, folder)).rejects.toThrow('already exists');
  const fresh = await startAnother();
  await fresh.signUp(second.email);

  await expect(restoreBackup(fresh.context, folder)).rejects.toThrow('a different account');
  await expect(fresh.signIn(first.email)).rejects.toThrow('401');
  await writeFile(join(folder, 'books.sqlite'), 'not a database at all');
  await expect(restoreBackup(fresh.context, folder)).rejects.toThrow(
    `${join(folder, 'books.sqlite')}: file is not a database`,
  );
  await writeFile(join(folder, 'books.sqlite'), '');
  await expect(restoreBackup(fresh.context, folder)).rejects.toThrow(
    'not a folder that the backup',
  );
});
