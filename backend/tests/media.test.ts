import { randomUUID } from 'node:crypto';
import { readdir, rm, writeFile } from 'node:fs/promises';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { KEPT_VERSION_DAYS } from '@bookkeeping/core/sync';
import { makeRow } from '@bookkeeping/core/testing';

import { DAY_MS } from '../src/clock';
import { dataPaths } from '../src/files';
import { formWith, pngOf, startTestServer, type TestServer } from '../testing';

const MB = 1024 * 1024;

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ settings: { STORAGE_LIMIT_MB: '21', LOG_LEVEL: 'silent' } });
});
afterAll(() => server.stop());

const refusal = ({ status, body }) => `${status} ${body.error?.code}`;

test('a file comes back whole, to its owner alone', async () => {
  const [owner, stranger] = [await server.signUp(), await server.signUp()];
  const image = pngOf();
  const { key } = (await owner.post('/media', formWith(image))).body;

  const { body, headers } = await owner.get(`/media/${key}`);
  expect([body, headers.get('content-type')]).toEqual([image, 'image/png']);
  expect(refusal(await stranger.get(`/media/${key}`))).toBe('404 not_found');
  expect((await server.get(`/media/${key}`)).status).toBe(401);
});

test('a retry doubles nothing, and a key never changes its file', async () => {
  const [owner, stranger] = [await server.signUp(), await server.signUp()];
  const [key, image] = [randomUUID(), pngOf()];
  const upload = (user, content) => user.post(`/media?key=${key}`, formWith(content));

  const answers = await Promise.all([upload(owner, image), upload(owner, image)]);
  expect(answers.map(({ body }) => body)).toEqual([{ key }, { key }]);
  expect(refusal(await upload(owner, pngOf()))).toBe('409 key_taken');
  expect((await upload(stranger, pngOf())).status).toBe(200);

  expect((await owner.get(`/media/${key}`)).body).toEqual(image);
  const { media } = dataPaths(server.context.config.dataDir);
  expect(await readdir(`${media}/${owner.userId}`)).toHaveLength(1);
});

test('a file is judged by its content, not by what it claims to be', async () => {
  const user = await server.signUp();
  const { key } = (await user.post('/media', formWith('%PDF-1.7\n%%EOF\n'))).body;
  expect((await user.get(`/media/${key}`)).headers.get('content-type')).toBe('application/pdf');

  for (const content of [
    '',
    '<script>alert(1)</script>',
    '<svg xmlns="http://www.w3.org/2000/svg"/>',
  ]) {
    expect(refusal(await user.post('/media', formWith(content)))).toBe('415 unsupported_file');
  }
});

test('a file may be 20 MB, and an account has its limit', async () => {
  const user = await server.signUp();
  const upload = (content) => user.post('/media', formWith(content));
  const largest = pngOf(20 * MB);

  expect(refusal(await upload(pngOf(20 * MB + 1)))).toBe('413 file_too_large');
  expect(refusal(await upload(pngOf(25 * MB)))).toBe('413 file_too_large');
  expect((await upload(largest)).status).toBe(200);
  expect(refusal(await upload(pngOf(2 * MB)))).toBe('413 storage_full');
  expect((await upload(largest)).status).toBe(200);
});

test('a broken upload is refused and leaves nothing behind', async () => {
  const user = await server.signUp();
  const start = '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';
  const raw = (text, type = 'multipart/form-data; boundary=x') =>
    user.post('/media', Buffer.from(text), { 'content-type': type });

  const answers = [
    await user.post('/media', { file: 'text' }),
    await user.post('/media', new FormData()),
    await user.post('/media', formWith(pngOf(MB), 'photo')),
    await user.post('/media?key=../../signing-key', formWith(pngOf())),
    await raw(`${start}%PDF-1.7 and then the line went dead`),
    await raw(start),
    await raw('nothing like a form'),
    await raw(start, 'multipart/form-data'),
  ];
  expect(answers.map(refusal)).toEqual(answers.map(() => '400 invalid_request'));
  expect(await readdir(dataPaths(server.context.config.dataDir).drafts)).toEqual([]);
});

const folderOf = ({ userId }) => `${dataPaths(server.context.config.dataDir).media}/${userId}`;

test('uploads at once share one limit', async () => {
  const user = await server.signUp();
  const answers = await Promise.all(
    [1, 2, 3].map(() => user.post('/media', formWith(pngOf(8 * MB)))),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 413]);
});

test('an upload that ends before its file is in place leaves its key free', async () => {
  const user = await server.signUp();
  const upload = () => user.post('/media?key=photo', formWith(pngOf()));
  await writeFile(folderOf(user), 'in the way of the folder');
  expect((await upload()).status).toBe(500);

  await rm(folderOf(user));
  expect((await upload()).status).toBe(200);
});

test('a file is freed only when nothing has named it for 90 days', async () => {
  let user = await server.signUp();
  const keys = ['attached', 'in-trash', 'in-conflict', 'removed', 'named-late', 'never-named'];
  for (const key of keys) await user.post(`/media?key=${key}`, formWith(pngOf()));
  await writeFile(`${folderOf(user)}/left-by-a-killed-upload`, '');
  const push = (changes) => user.post('/sync', { changes });
  async function keysAfter(days) {
    server.advanceClock(days * DAY_MS);
    await server.runDailyJobs();
    user = await server.signIn(user.email);
    const answers = await Promise.all(keys.map((key) => user.get(`/media/${key}`)));
    return keys.filter((_, at) => answers[at].status === 200);
  }

  const now = new Date().toISOString();
  const receipts = keys.slice(0, 4).map((image_key) => makeRow('receipts', { image_key }));
  const entries = receipts.map(({ id }) => makeRow('entries', { receipt_id: id, rev: 'a' }));
  const [attached, trashed, loser, stripped] = entries;
  const winner = { ...loser, receipt_id: null, rev: 'b', revs: ['unknown'], updated_at: now };
  await push({ receipts, entries: [attached, trashed, stripped, winner] });
  const edit = { rev: 'b', revs: ['a'], updated_at: now };
  await push({
    receipts: receipts.slice(1).map((each) => ({ ...each, updated_at: now, deleted_at: now })),
    entries: [
      { ...loser, revs: ['other'] },
      { ...trashed, ...edit, deleted_at: now },
      { ...stripped, ...edit, receipt_id: null },
    ],
  });

  expect(await keysAfter(0)).toEqual(keys);
  expect(await keysAfter(80)).toEqual(keys);
  await push({ receipts: [makeRow('receipts', { image_key: 'named-late' })] });
  expect(await keysAfter(20)).toEqual(keys.slice(0, 5));
  expect(await keysAfter(KEPT_VERSION_DAYS)).toContain('removed');
  expect(await keysAfter(91)).toEqual(['attached', 'in-trash', 'in-conflict', 'named-late']);
  expect(await readdir(folderOf(user))).toHaveLength(4);
});
