import { waitFor } from '@testing-library/react-native';

import { sessionStore } from '@/services/session/session-store';
import { startRelay } from '@bookkeeping/backend/relay';
import {
  launchStoredBackend,
  sortedById,
  storedReleases,
  UNSENT,
  upgradedBooksOf,
} from '@bookkeeping/backend/stored-data';
import { openConflicts } from '@bookkeeping/core/sync';

import { device, eraseDevice } from './support/device';
import { loadPhone, resumeSession } from './support/stored-phone';

const textOf = ({ bytes }) => Buffer.from(bytes).toString();

async function expectUnsentWorkOn({ owner }, fileKey: string) {
  const { entries } = (await owner.get('/sync')).body.changes;
  expect(entries.map(({ vendor }) => vendor)).toEqual(
    expect.arrayContaining(Object.values(UNSENT)),
  );
  expect(String((await owner.get(`/media/${fileKey}`)).body)).toContain('PNG');
}

describe.each(storedReleases())('what a phone with release %s stored', (release) => {
  let backend, radio, session, queuedKey;

  async function launch(options?) {
    backend = await launchStoredBackend(release, options);
    radio = await startRelay(backend.url, () => device.online);
  }

  async function shutDown() {
    await session.close();
    radio.stop();
    await backend.stop();
  }

  async function sendUnsentWork() {
    device.online = true;
    session.engine.wake();
    session.media.wake();
    await waitFor(() => expect(session.unsentCount()).toBe(0));
  }

  beforeEach(async () => {
    await launch();
    loadPhone(release);
    device.online = false;
    session = await resumeSession(radio.url);
    queuedKey = session.media.queued()[0].key;
  });

  afterEach(() => shutDown().then(eraseDevice));

  test('opens whole offline, and its unsent work then goes up with no new sign-in', async () => {
    const { books, engine, media } = session;
    const stored = upgradedBooksOf(release);
    const synced = Object.keys(stored).map((table) => [
      table,
      books.rows(table).filter(({ id }) => !books.isPending(table, id)),
    ]);
    expect(sortedById(Object.fromEntries(synced))).toMatchObject(stored);
    expect(openConflicts(books)).toHaveLength(1);
    expect(books.rejected()).toMatchObject([{ row: { vendor: UNSENT.refused } }]);
    expect(engine.status()).toMatchObject({ downloaded: true, pending: 1 });
    expect(textOf(await media.read(stored.receipts[0].image_key))).toContain('PNG');

    await sendUnsentWork();
    await expectUnsentWorkOn(backend, queuedKey);
  });

  test('refills the rows and files that a restored server lacks', async () => {
    await sendUnsentWork();
    await shutDown();
    await launch({ restored: true });
    await sessionStore.saveTokens(backend.owner.tokens);
    session = await resumeSession(radio.url);
    await waitFor(() => expectUnsentWorkOn(backend, queuedKey));
  });
});
