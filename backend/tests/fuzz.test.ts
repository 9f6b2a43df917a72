import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';

import { TABLE_NAMES } from '@bookkeeping/core/model';

import { sampleAccount, startTestServer } from '../testing';

const AWKWARD = ['', '\0', '\ud800', '%', "'; --", '2026-02-30', '0000-01-01T00:00:00Z', 1e308, -1];
const value = fc.oneof(fc.constantFrom(...AWKWARD), fc.jsonValue({ maxDepth: 2 }), fc.string());
const inUrl = value.map((any) => encodeURIComponent(JSON.stringify(any).replace(/^"|"$/g, '')));

function expectClearAnswer({ status, body }) {
  expect(status, JSON.stringify(body)).toBeLessThan(500);
  if (status < 400) return;
  expect(body).toEqual({ error: { code: expect.any(String), message: expect.any(String) } });
}

async function start() {
  const server = await startTestServer();
  onTestFinished(server.stop);
  return { server, user: await sampleAccount(server) };
}

test('every documented call answers nonsense with a clear refusal', async () => {
  const { server, user } = await start();
  const { paths } = (await server.get('/docs/json')).body;
  const calls = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).flatMap((method) => (method === 'delete' ? [] : [[method, path]])),
  );
  expect(calls).toContainEqual(['post', '/sync']);
  const fields = ['email', 'password', 'code', 'refresh_token', 'plan', 'changes'];
  const body = fc.oneof(
    value,
    fc.record(Object.fromEntries(fields.map((name) => [name, value]))),
    fc.record({ email: fc.constant('fuzz@example.com'), password: value, code: value }),
    fc.uint8Array().map((bytes) => Buffer.from(bytes)),
  );
  const segment = fc.oneof(inUrl, fc.constantFrom('%00', '%zz', '2026'));

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...calls),
      segment,
      segment,
      body,
      async ([method, path], part, query, sent) => {
        const url = `${path.replace(/\{\w+\}/, part)}?since=${query}&on=${query}&key=${query}`;
        const json = { 'content-type': 'application/json' };
        expectClearAnswer(await user[method](url, method === 'get' ? undefined : sent, json));
      },
    ),
    { numRuns: 400 },
  );
});

test('a damaged row never fails a push, or the pull and the estimate after it', async () => {
  const { user } = await start();
  const { changes } = await user.pull();
  const damaged = TABLE_NAMES.filter((table) => changes[table]?.length).map((table) => {
    const [row] = changes[table];
    return fc
      .tuple(fc.uuid(), fc.constantFrom(...Object.keys(row)), value)
      .map(([id, name, wrong]) => ({ [table]: [{ ...row, id, [name]: wrong }, wrong] }));
  });

  await fc.assert(
    fc.asyncProperty(fc.oneof(...damaged), async (rows) =>
      expectClearAnswer(await user.push(rows)),
    ),
    { numRuns: 300 },
  );
  expect((await user.get('/sync')).status).toBe(200);
  expect((await user.get('/estimate/2026')).status).toBe(200);
});
