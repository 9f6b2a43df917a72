import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;

export const ON_POSTGRES = Boolean(TEST_DATABASE_URL);

async function administer(statement: string) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A new data folder and, when TEST_DATABASE_URL is set, a new PostgreSQL database. */
export async function createTestStorage() {
  const dataDir = await mkdtemp(join(tmpdir(), 'bookkeeping-'));
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (ON_POSTGRES) await administer(`create database ${name}`);
  return {
    settings: {
      DATA_DIR: dataDir,
      DATABASE_URL: TEST_DATABASE_URL ? new URL(name, TEST_DATABASE_URL).href : '',
    },
    async remove() {
      await rm(dataDir, { recursive: true, force: true });
      if (ON_POSTGRES) await administer(`drop database ${name} with (force)`);
    },
  };
}
