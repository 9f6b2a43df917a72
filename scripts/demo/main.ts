// Serves the app from a scratch folder, with a sample year in its one account.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { calendarOf, DEFAULT_TIME_ZONE } from '@bookkeeping/core/model';

import { sampleYear } from './sample-year';
import { startBackend } from '../support/backend.js';

const ACCOUNT = { email: 'demo@example.com', password: 'demo-password' };

const folder = mkdtempSync(path.join(tmpdir(), 'bookkeeping-demo-'));
process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
const url = await startBackend({ DATA_DIR: folder, DATABASE_URL: '', SMTP_URL: '' });

async function post(call: string, body: object, token = '') {
  const response = await fetch(url + call, {
    method: 'POST',
    headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${call}: ${await response.text()}`);
  return response.json();
}

const { user_id, access_token } = await post('/auth/signup', ACCOUNT);
const updated_at = new Date().toISOString();
const books = Object.entries(sampleYear(user_id, calendarOf(DEFAULT_TIME_ZONE)(Date.now())));
const changes = books.map(([table, rows]) => [table, rows.map((row) => ({ ...row, updated_at }))]);
await post('/sync', { changes: Object.fromEntries(changes) }, access_token);

console.log(`Sign in as ${ACCOUNT.email} with the password ${ACCOUNT.password}. Nothing is kept.`);
