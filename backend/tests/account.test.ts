import { afterAll, beforeAll, expect, test } from 'vitest';

import { newEmail, PASSWORD, signedInClient, startTestServer, type TestServer } from '../testing';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

const refusal = ({ status, body }) => `${status} ${body.error?.code}`;

test('an email is confirmed by its code, and is then fixed', async () => {
  const user = await server.signUp();
  expect((await user.get('/account')).body).toEqual({
    user_id: user.userId,
    email: user.email,
    email_confirmed: false,
    has_password: true,
    mail_configured: false,
  });

  const confirm = async (email) =>
    user.post('/account/email/confirm', { code: await server.mailedCode(email) });
  expect(refusal(await confirm(newEmail()))).toBe('400 wrong_code');
  expect((await confirm(user.email)).body.email_confirmed).toBe(true);

  const change = await user.put('/account/email', { email: newEmail(), password: PASSWORD });
  expect(refusal(change)).toBe('409 email_confirmed');
});

test('an unconfirmed email is corrected with the password, to a free address', async () => {
  const [user, neighbour] = [await server.signUp(), await server.signUp()];
  const oldCode = await server.mailedCode(user.email);
  const email = newEmail();
  const correct = (to, password = PASSWORD) => user.put('/account/email', { email: to, password });

  expect(refusal(await correct(email, 'not the password'))).toBe('403 wrong_password');
  expect(refusal(await correct(neighbour.email))).toBe('409 email_taken');
  expect((await correct(email)).body).toMatchObject({ email, email_confirmed: false });
  expect((await server.signIn(email)).userId).toBe(user.userId);

  const confirmed = await user.post('/account/email/confirm', { code: oldCode });
  expect(refusal(confirmed)).toBe('400 wrong_code');
});

test('changing the password needs the current one, and signs out the other devices', async () => {
  const phone = await server.signUp();
  const laptop = await server.signIn(phone.email);
  const change = (current_password) =>
    phone.put('/account/password', { current_password, password: 'a new password' });

  expect(refusal(await change(undefined))).toBe('403 wrong_password');
  expect((await change(PASSWORD)).status).toBe(200);
  expect((await laptop.get('/account')).status).toBe(401);
  expect((await phone.get('/account')).status).toBe(200);
  expect((await server.signIn(phone.email, 'a new password')).userId).toBe(phone.userId);
});

test('an account made by code can add a password', async () => {
  const email = newEmail();
  const code = await server.mailedCode(email);
  const user = signedInClient(
    server.url,
    (await server.post('/auth/code/verify', { email, code })).body,
  );

  expect((await user.put('/account/password', { password: PASSWORD })).body.has_password).toBe(
    true,
  );
  expect((await server.signIn(email)).userId).toBe(user.userId);
});

test('every device learns of a deletion, before and after the erasure', async () => {
  const phone = await server.signUp();
  const laptop = await server.signIn(phone.email);
  const answers = async () =>
    [await laptop.get('/account'), await server.post('/auth/refresh', laptop.tokens)].map(refusal);

  expect(
    (await phone.delete('/account', undefined, { 'content-type': 'application/json' })).status,
  ).toBe(204);
  expect(await answers()).toEqual(['401 account_deleted', '401 account_deleted']);
  expect((await server.signUp(phone.email)).userId).not.toBe(phone.userId);

  server.setNow('2100-01-01T00:00:00Z');
  await server.runDailyJobs();
  expect(await answers()).toEqual(['401 account_deleted', '401 account_deleted']);
});
