import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';

import { newEmail, PASSWORD, sampleAccount, startTestServer } from '../testing';
import { startSmtpServer } from '../testing/mailbox';

async function start(options) {
  const server = await startTestServer(options);
  onTestFinished(server.stop);
  return server;
}

test('the web client is served at every screen, compressed and with the right caching', async () => {
  const webDir = await mkdtemp(join(tmpdir(), 'web-'));
  onTestFinished(() => rm(webDir, { recursive: true }));
  const script = 'entry-0123456789abcdef0123456789abcdef.js';
  await writeFile(join(webDir, 'index.html'), 'the page');
  await writeFile(join(webDir, script), 'plain');
  await writeFile(join(webDir, `${script}.br`), brotliCompressSync('compressed'));
  const server = await start({ webDir });
  const open = (path) =>
    server.get(path, undefined, { accept: 'text/html', 'accept-encoding': 'br' });

  for (const path of ['/', '/entries/new?type=income']) {
    const { status, body, headers } = await open(path);
    expect([status, `${body}`, headers.get('cache-control')]).toEqual([
      200,
      'the page',
      'no-cache',
    ]);
    expect(headers.get('content-security-policy')).toContain("default-src 'none'");
  }
  const { body, headers } = await open(`/${script}`);
  expect(`${body}`).toBe('compressed');
  expect(headers.get('cache-control')).toContain('immutable');
  expect((await open('/gone.js')).body.error.code).toBe('not_found');
});

test('the API docs give the fields of each table', async () => {
  const { components } = (await (await start({})).get('/docs/json')).body;
  expect(components.schemas.goals.required).toEqual([
    'id',
    'updated_at',
    'period',
    'amount_cents',
    'year',
  ]);
});

test('sign-in is limited by address, which a caller cannot choose', async () => {
  for (const [TRUST_PROXY, third] of [
    ['false', 429],
    ['true', 401],
  ]) {
    const server = await start({ settings: { AUTH_RATE_LIMIT: '2', TRUST_PROXY } });
    const from = (address) => async (path) => {
      const body = { email: newEmail(), password: PASSWORD };
      return (await server.post(path, body, { 'x-forwarded-for': address })).status;
    };
    expect(await from('192.0.2.1')('/auth/signup')).toBe(200);
    expect(await from('192.0.2.1')('/auth/login')).toBe(401);
    expect(await from('192.0.2.9, 192.0.2.1')('/auth/login')).toBe(429);
    expect(await from('192.0.2.2')('/auth/login')).toBe(third);
  }
});

test('each user has a limit on calls and on the size of a body', async () => {
  const server = await start({ settings: { API_RATE_LIMIT: '1' } });
  const [busy, quiet] = [await server.signUp(), await server.signUp()];

  expect((await busy.post('/billing/purchase', { plan: 'x'.repeat(70_000) })).status).toBe(413);
  const { status, headers } = await busy.get('/account');
  expect([status, headers.has('retry-after')]).toEqual([429, true]);
  expect((await quiet.get('/account')).status).toBe(200);
});

test('the log names each call, and no token, code, email or amount', async () => {
  const server = await start({ mail: true, settings: { LOG_LEVEL: 'info' } });
  const user = await sampleAccount(server);
  const code = await server.mailedCode(user.email);
  await server.get(`/nowhere/${code}?token=${user.tokens.access_token}`);
  await server.post('/auth/refresh', user.tokens);

  const log = server.logLines.join('');
  expect(log).toContain('"route":"/sync"');
  for (const secret of [...Object.values(user.tokens), user.email, PASSWORD, code, '987654']) {
    expect(log).not.toContain(secret);
  }
});

test('a mail server that is down gives a clear refusal', async () => {
  const smtp = await startSmtpServer(() => {});
  const server = await start({ settings: { SMTP_URL: smtp.url, LOG_LEVEL: 'silent' } });
  await smtp.stop();

  const { status, body } = await server.post('/auth/code/request', { email: newEmail() });
  expect([status, body.error.code]).toEqual([424, 'mail_failed']);
});
