import { expect, onTestFinished, test } from 'vitest';

import { makeRow } from '@bookkeeping/core/testing';

import { DAY_MS } from '../src/clock';
import { startTestServer } from '../testing';

const IN_TRIAL = '2026-03-02T12:00:00.000Z';
const AFTER_TRIAL = '2026-03-22T12:00:00.000Z';

/** Gives a function that pushes one row after the trial, and gives the reason for a refusal. */
async function afterTheTrial() {
  const server = await startTestServer({ now: IN_TRIAL });
  onTestFinished(server.stop);
  const { post, email, userId } = await server.signUp();
  await post('/sync', { changes: { profiles: [makeRow('profiles', { id: userId })] } });
  server.advanceClock(20 * DAY_MS);
  const user = await server.signIn(email);

  return async (fields = {}, table = 'invoices') => {
    const rows = [makeRow(table, { updated_at: AFTER_TRIAL, ...fields })];
    const [result] = (await user.post('/sync', { changes: { [table]: rows } })).body.results;
    return result?.status === 'rejected' ? result.reason : null;
  };
}

test('the fourth invoice of a month is refused, unless it was saved during the trial', async () => {
  const refusalOf = await afterTheTrial();
  for (let made = 0; made < 3; made++) expect(await refusalOf()).toBeNull();
  expect(await refusalOf()).toMatch(/3 invoices a month/);
  expect(await refusalOf({ updated_at: IN_TRIAL })).toBeNull();
});

test('imported invoices need Pro, and leave the free ones unused', async () => {
  const refusalOf = await afterTheTrial();
  for (let made = 0; made < 4; made++) {
    expect(await refusalOf({ imported: true, updated_at: IN_TRIAL })).toBeNull();
  }
  expect(await refusalOf({ imported: true })).toMatch(/needs Pro/);
  expect(await refusalOf()).toBeNull();
});

test('an old trip can be corrected or deleted, but not rewritten as a new one', async () => {
  const refusalOf = await afterTheTrial();
  const trip = { id: crypto.randomUUID(), date: '2026-03-02', miles: 10 };
  const edit = (fields) => refusalOf({ ...trip, ...fields }, 'trips');
  expect(await edit({ updated_at: IN_TRIAL })).toBeNull();
  expect(await edit({ date: '2026-03-21' })).toMatch(/day or miles needs Pro/);
  expect(await edit({ miles: 90, deleted_at: AFTER_TRIAL })).toMatch(/day or miles needs Pro/);
  expect(await edit({ purpose: 'Site visit' })).toBeNull();
  expect(await edit({ deleted_at: AFTER_TRIAL })).toBeNull();
});
