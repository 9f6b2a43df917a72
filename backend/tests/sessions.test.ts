import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { WEB_CLIENT_HEADERS } from '@bookkeeping/core/auth';

import { DAY_MS, MINUTE_MS } from '../src/clock';
import { newEmail, PASSWORD, signedInClient, startTestServer, type TestServer } from '../testing';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

const refresh = ({ refresh_token }) => server.post('/auth/refresh', { refresh_token });
const readAccount = (tokens) => signedInClient(server.url, tokens).get('/account');

test('an access token expires, and a refresh gives a working one', async () => {
  const { tokens } = await server.signUp();
  server.advanceClock(16 * MINUTE_MS);

  expect(await readAccount(tokens)).toMatchObject({
    status: 401,
    body: { error: { code: 'token_expired' } },
  });
  expect((await readAccount((await refresh(tokens)).body)).status).toBe(200);
});

test('a refresh token works until a successor is used', async () => {
  const { tokens: first } = await server.signUp();
  const { body: lostReply } = await refresh(first);
  const { body: second } = await refresh(first);
  const { body: third } = await refresh(second);

  expect((await refresh(first)).status).toBe(401);
  expect((await refresh(lostReply)).status).toBe(401);
  expect((await refresh(third)).status).toBe(200);
});

test('of two refreshes at once, either answer can be kept', async () => {
  for (const kept of [0, 1]) {
    const { tokens } = await server.signUp();
    const answers = await Promise.all([refresh(tokens), refresh(tokens)]);
    expect((await refresh(answers[kept].body)).status).toBe(200);
  }
});

test('a session ends after a year without use', async () => {
  const [active, idle] = [await server.signUp(), await server.signUp()];
  server.advanceClock(200 * DAY_MS);
  const { body: renewed } = await refresh(active.tokens);
  server.advanceClock(200 * DAY_MS);

  expect((await refresh(idle.tokens)).status).toBe(401);
  await server.runDailyJobs();
  expect((await refresh(renewed)).status).toBe(200);
});

test('signing out ends that device at once, and no other', async () => {
  const phone = await server.signUp();
  const laptop = await server.signIn(phone.email);

  expect((await server.post('/auth/logout', phone.tokens)).status).toBe(204);
  expect((await phone.get('/account')).status).toBe(401);
  expect((await refresh(phone.tokens)).status).toBe(401);
  expect((await laptop.get('/account')).status).toBe(200);
});

test('an altered, unsigned or wrong kind of token is refused', async () => {
  const [mine, theirs] = [await server.signUp(), await server.signUp()];
  const [header, , signature] = mine.tokens.access_token.split('.');
  const [, theirClaims] = theirs.tokens.access_token.split('.');
  const unsigned = Buffer.from('{"alg":"none"}').toString('base64url');

  for (const access_token of [
    `${header}.${theirClaims}.${signature}`,
    `${unsigned}.${theirClaims}.`,
    mine.tokens.refresh_token,
    '',
  ]) {
    expect((await readAccount({ access_token })).body.error.code).toBe('unauthorized');
  }
  expect((await refresh({ refresh_token: mine.tokens.access_token })).status).toBe(401);
});

describe('the web client', () => {
  const signUp = (headers = {}) =>
    server.post(
      '/auth/signup',
      { email: newEmail(), password: PASSWORD },
      { ...WEB_CLIENT_HEADERS, ...headers },
    );
  const cookieOf = ({ headers }) => headers.get('set-cookie').split(';')[0];

  test('gets its refresh token only as a cookie that scripts cannot read', async () => {
    const signedUp = await signUp();
    const cookie = cookieOf(signedUp);
    const refreshed = await server.post('/auth/refresh', undefined, {
      ...WEB_CLIENT_HEADERS,
      cookie,
    });

    for (const { body, headers } of [signedUp, refreshed]) {
      expect(Object.keys(body)).toEqual(['access_token', 'user_id']);
      expect(headers.get('set-cookie')).toMatch(/; Path=\/auth; HttpOnly; SameSite=Strict$/);
    }
    expect(cookieOf(refreshed)).not.toBe(cookie);
    expect((await server.post('/auth/refresh', {}, { cookie })).status).toBe(401);
  });

  test('gets a secure cookie on https', async () => {
    const { headers } = await signUp({ origin: 'https://books.example.com' });
    expect(headers.get('set-cookie')).toContain('; Secure');
  });

  test('loses the cookie and the session on signing out', async () => {
    const headers = { ...WEB_CLIENT_HEADERS, cookie: cookieOf(await signUp()) };

    expect(cookieOf(await server.post('/auth/logout', {}, headers))).toBe('refresh_token=');
    expect((await server.post('/auth/refresh', {}, headers)).status).toBe(401);
  });
});
