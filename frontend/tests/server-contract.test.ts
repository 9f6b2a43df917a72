// The app's own clients, against the real backend and against the stand-in.
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import { createAuthApi } from '@/api/auth-api';
import { NO_CONTENT } from '@/api/http';
import { createMediaApi } from '@/api/media-api';
import { createSignedInHttp } from '@/api/signed-in-http';
import { createSyncTransport } from '@/api/sync-transport';
import { newId } from '@/services/ids';
import { MediaLibrary } from '@/services/media-library';
import { createStandIn } from '@/services/stand-in';
import { TEST_USER } from '@/services/stand-in/account-routes';
import { openFileStore } from '@/services/storage/file-store';
import { accountSchema } from '@bookkeeping/core/auth';
import { historyAnswerSchema } from '@bookkeeping/core/sync';
import { makeRow } from '@bookkeeping/core/testing';

import { device, setOnline, waitFor } from './support';

const PHOTO = {
  bytes: new Uint8Array(readFileSync(path.join(__dirname, '../assets/icon.png'))),
  type: 'image/png',
};

async function connect(server, credentials) {
  const auth = createAuthApi(server, {});
  let tokens = await auth.signUp(credentials);
  const calls = { refreshes: 0, endings: [] };
  const api = createSignedInHttp(server, {
    accessToken: 'expired',
    async refresh() {
      calls.refreshes++;
      tokens = await auth.refresh(tokens.refresh_token);
      return tokens.access_token;
    },
    onEnd: (reason) => calls.endings.push(reason),
  });
  return { auth, api, calls, tokens, email: credentials.email };
}

const real = () =>
  connect({ url: device.server }, { ...TEST_USER, email: `${newId()}@example.com` });
const standIn = async () => connect({ url: '', adapter: await createStandIn() }, TEST_USER);

const readAccount = (api) => api.call(accountSchema, { url: '/account' });

const openLibrary = async (name, api) =>
  MediaLibrary.open(await openFileStore(name), createMediaApi(api), (work) => work());

describe.each([
  ['the real backend', real],
  ['the stand-in', standIn],
])('%s', (_name, start) => {
  test('refuses a wrong password', async () => {
    const { auth, email } = await start();
    await expect(auth.signIn({ email, password: 'not the password' })).rejects.toMatchObject({
      status: 401,
      message: 'Wrong email or code',
    });
  });

  test('changes the password, given the current one', async () => {
    const { auth, api, email } = await start();
    const password = 'a better password';
    const change = (current_password) =>
      api.call(accountSchema, {
        method: 'put',
        url: '/account/password',
        data: { current_password, password },
      });
    await expect(change('a guess')).rejects.toMatchObject({ status: 403, code: 'wrong_password' });
    await change(TEST_USER.password);
    await expect(auth.signIn({ ...TEST_USER, email })).rejects.toMatchObject({ status: 401 });
    await expect(auth.signIn({ email, password })).resolves.toHaveProperty('access_token');
  });

  test('answers calls made with an expired token after one shared refresh', async () => {
    const { api, calls, email } = await start();
    const answers = await Promise.all([readAccount(api), readAccount(api)]);
    expect(answers.map((account) => account.email)).toEqual([email, email]);
    expect(calls).toEqual({ refreshes: 1, endings: [] });
  });

  test('wakes a waiting pull with a pushed row', async () => {
    const sync = createSyncTransport((await start()).api);
    const waiting = sync.pull({ since: (await sync.pull({})).cursor, wait: 20 });
    await sync.push({ changes: { entries: [makeRow('entries', { vendor: 'Paper Depot' })] } });
    expect((await waiting).changes.entries).toMatchObject([{ vendor: 'Paper Depot' }]);
  });

  test('tells a row’s history, and signs out', async () => {
    const { api, auth, tokens } = await start();
    const entry = makeRow('entries');
    await createSyncTransport(api, 'iPhone app').push({ changes: { entries: [entry] } });
    const url = `/sync/history/entries/${entry.id}`;
    const { versions } = await api.call(historyAnswerSchema, { url });
    expect(versions).toMatchObject([{ id: entry.id, device: 'iPhone app' }]);
    await expect(auth.logOut(tokens.refresh_token)).resolves.toBeUndefined();
  });

  test('gives a file back as it was sent, however often', async () => {
    const media = createMediaApi((await start()).api);
    const key = newId();
    await expect(media.download(key)).rejects.toMatchObject({ status: 404, code: 'not_found' });
    await media.upload(key, PHOTO);
    await media.upload(key, PHOTO);
    expect(await media.download(key)).toEqual(PHOTO);
  });
});

test('only a refused refresh ends the session, never an unreachable server', async () => {
  const { auth, api, calls, tokens } = await real();
  await auth.logOut(tokens.refresh_token);
  setOnline(false);
  await expect(readAccount(api)).rejects.toMatchObject({ status: null });
  expect(calls.endings).toEqual([]);

  setOnline(true);
  // The first call may still pick a connection that was dropped.
  await waitFor(() => expect(readAccount(api)).rejects.toMatchObject({ status: 401 }));
  expect(calls.endings).toEqual(['expired']);
});

test('queued files outlive a restart, and a refused one holds up no other', async () => {
  const { api } = await real();
  setOnline(false);
  const before = await openLibrary('phone', api);
  const refused = await before.add({ bytes: new Uint8Array([1, 2, 3]), type: 'image/png' });
  const key = await before.add(PHOTO);
  await before.close();

  const after = await openLibrary('phone', api);
  expect(after.queued()).toHaveLength(2);
  setOnline(true);
  after.wake();
  const refusal = 'Only images and PDFs can be stored.';
  await waitFor(() => expect(after.queued()).toEqual([{ key: refused, refusal }]));
  await after.close();

  const tablet = await openLibrary('tablet', api);
  await tablet.read(key);
  setOnline(false);
  expect(await tablet.read(key)).toEqual(PHOTO);
  await tablet.requeueAll();
  expect(tablet.queued()).toEqual([{ key }]);
  await tablet.close();
});

test.each([200, 401, 403, 511])(
  'a Wi-Fi sign-in page’s %i is no answer to any call',
  async (status) => {
    const portal = createServer((request, response) => {
      response.writeHead(status, { 'content-type': 'text/html', connection: 'close' });
      request.resume().on('end', () => response.end('<h1>Sign in to our Wi-Fi</h1>'));
    });
    await once(portal.listen(0, '127.0.0.1').unref(), 'listening');
    const server = { url: `http://127.0.0.1:${portal.address().port}` };
    const [auth, onEnd] = [createAuthApi(server, {}), jest.fn()];
    const api = createSignedInHttp(server, { accessToken: 'token', refresh: auth.refresh, onEnd });
    const library = await openLibrary('phone', api);

    const calls = [
      () => auth.refresh('token'),
      () => readAccount(api),
      () => api.call(NO_CONTENT, { method: 'delete', url: '/account' }),
      () => createMediaApi(api).upload(newId(), PHOTO),
      () => library.uriOf('receipt'),
    ];
    for (const call of calls) {
      await expect(call()).rejects.toMatchObject({ code: 'intercepted', isRefusal: false });
    }
    await expect(createSyncTransport(api).pull({})).rejects.toMatchObject({ status: undefined });
    expect(onEnd).not.toHaveBeenCalled();
    await library.close();
    portal.close();
  },
);

test('a sign-in page that was once kept in a file’s place gives way to the file', async () => {
  const { api } = await real();
  const key = newId();
  await createMediaApi(api).upload(key, PHOTO);
  const files = await openFileStore('phone');
  await files.write(key, { bytes: new Uint8Array([60]), type: 'text/html' }, { pending: false });
  await files.close();

  const library = await openLibrary('phone', api);
  expect(await library.read(key)).toEqual(PHOTO);
  await library.close();
});
