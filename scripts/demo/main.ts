// Serves the app from a scratch folder, with a sample year in its one account.
import axios from 'axios';
import assert from 'node:assert/strict';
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

const api = axios.create({ baseURL: url, proxy: false });
const { user_id, access_token } = (await api.post('/auth/signup', ACCOUNT)).data;
api.defaults.headers.common.Authorization = `Bearer ${access_token}`;

const { rows, statement } = sampleYear(user_id, calendarOf(DEFAULT_TIME_ZONE)(Date.now()));
const updated_at = new Date().toISOString();
const changes = Object.entries(rows).map(([table, drafts]) => [
  table,
  drafts.map((draft) => ({ ...draft, updated_at })),
]);
const { results } = (await api.post('/sync', { changes: Object.fromEntries(changes) })).data;
for (const { status, reason } of results) assert.notEqual(status, 'rejected', reason);

const form = new FormData();
form.append('file', new Blob([statement]), 'checking.csv');
await api.post('/imports?account=Checking&kind=bank', form);

console.log(`Sign in as ${ACCOUNT.email} with the password ${ACCOUNT.password}. Nothing is kept.`);
