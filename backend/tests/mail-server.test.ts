import { setTimeout as delay } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';

import { newEmail, startTestServer } from '../testing';
import { loopbackCertificate, startSmtpServer } from '../testing/mailbox';

const SECRET = 'p@ss/word';
const certificate = loopbackCertificate();
const TRUSTED = `tls.ca=${encodeURIComponent(certificate.cert)}`;

test.each([
  ['TLS from the start', 'smtps', SECRET, TRUSTED, 202],
  ['STARTTLS', 'smtp', SECRET, `requireTLS=true&${TRUSTED}`, 202],
  ['a wrong password', 'smtps', 'wrong', TRUSTED, 424],
  ['a certificate that nobody vouches for', 'smtp', SECRET, '', 424],
])('a mail server with a password and %s', async (_case, scheme, password, query, status) => {
  const received = [];
  const smtp = await startSmtpServer((mail) => received.push(mail), {
    ...certificate,
    secure: scheme === 'smtps',
    disabledCommands: [],
    onAuth: ({ username, password }, { secure }, done) =>
      done(null, secure && username === 'books' && password === SECRET ? { user: 1 } : {}),
  });
  onTestFinished(smtp.stop);
  const SMTP_URL = `${scheme}://books:${encodeURIComponent(password)}@${new URL(smtp.url).host}?${query}`;
  const server = await startTestServer({ settings: { SMTP_URL, LOG_LEVEL: 'silent' } });
  onTestFinished(server.stop);

  expect((await server.post('/auth/code/request', { email: newEmail() })).status).toBe(status);
  expect(received).toHaveLength(status === 202 ? 1 : 0);
});

test('a late answer is waited for, and one that never comes leaves the mail unclear', async () => {
  const server = await startTestServer({ mail: true });
  onTestFinished(server.stop);
  const send = (waitMs) =>
    server.context.mailer.send({ to: newEmail(), subject: 'Hello', text: 'Hello' }, waitMs);

  server.mailServer.onTaken = () => delay(300);
  expect(await send(60_000)).toBe('sent');
  server.mailServer.onTaken = () => new Promise(() => {});
  expect(await send(3_000)).toBe('unclear');
  expect(server.inbox()).toHaveLength(2);
});
