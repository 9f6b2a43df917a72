// The phone's part of `npm run stored-data`.
import { createAuthApi } from '@/api/auth-api';
import { sessionStore } from '@/services/session/session-store';
import { startRelay } from '@bookkeeping/backend/relay';
import { contentsOf, UNSENT } from '@bookkeeping/backend/stored-data';
import { makeRow } from '@bookkeeping/core/testing';

import { device } from './device';
import { resumeSession, savePhone } from './stored-phone';
import { pngOf } from '../../../backend/testing/uploads';

const RELEASE = process.env.RELEASE;
const SERVER_URL = process.env.SERVER_URL;

test('a phone stores the books, a refused row, a pending row and a queued file', async () => {
  const { email, password, books: onServer } = contentsOf(RELEASE);
  const radio = await startRelay(SERVER_URL, () => device.online);
  const tokens = await createAuthApi(radio, {}).signIn({ email, password });
  await sessionStore.saveTokens(tokens);
  await sessionStore.save({ server: 'http://books.test', userId: tokens.user_id, email });
  const { api, books, engine, media, close } = await resumeSession(radio.url);
  await media.read(onServer.receipts[0].image_key);

  // A save would stop a bad amount, so this one is spoiled on its way to the server.
  api.interceptors.request.use((request) => ({
    ...request,
    data: request.data && JSON.parse(JSON.stringify(request.data).replace(':4250,', ':0,')),
  }));
  await books.save({
    entries: [makeRow('entries', { vendor: UNSENT.refused, amount_cents: 4250 })],
  });
  await engine.sync();

  device.online = false;
  radio.dropConnections();
  await books.save({ entries: [makeRow('entries', { vendor: UNSENT.pending })] });
  await media.add({ bytes: new Uint8Array(pngOf()), type: 'image/png' });
  await engine.sync();
  expect(engine.status()).toMatchObject({ state: 'offline', pending: 1, rejected: 1 });

  await close();
  radio.stop();
  savePhone(RELEASE);
});
