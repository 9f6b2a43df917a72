import { expect, onTestFinished, test } from 'vitest';

import { DAY_MS } from '../src/clock';
import { sampleAccount, startTestServer } from '../testing';

test('a purchase reaches the profile, and restores until it expires', async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const user = await sampleAccount(server);
  expect((await user.post('/billing/restore')).body).toEqual({ proActive: false, expiresAt: null });
  expect((await user.post('/billing/purchase', { plan: 'forever' })).status).toBe(400);

  const { body: bought } = await user.post('/billing/purchase', { plan: 'monthly' });
  expect((await user.pull()).changes.profiles).toMatchObject([
    { pro_active: true, pro_expires_at: bought.expiresAt },
  ]);
  expect((await user.post('/billing/restore')).body).toEqual({ ...bought, proActive: true });

  server.advanceClock(32 * DAY_MS);
  const later = await server.signIn(user.email);
  expect((await later.get('/billing/status')).body.proActive).toBe(false);
});
