import { makeRow } from '@bookkeeping/core/testing';

import type { TestServer } from './test-server';
import { formWith, pngOf } from './uploads';

/** An account with a profile, a file, an entry and an older version of it, all holding `text`. */
export async function sampleAccount(server: TestServer, text = 'Sample') {
  const user = await server.signUp();
  const push = (changes) => user.post('/sync', { changes });
  const image = pngOf();
  const { key } = (await user.post('/media', formWith(image))).body;
  const entry = makeRow('entries', { vendor: text, rev: 'a' });
  await push({
    profiles: [makeRow('profiles', { id: user.userId, business_name: text })],
    receipts: [makeRow('receipts', { image_key: key, ocr_text: text })],
    entries: [entry],
  });
  await push({ entries: [{ ...entry, rev: 'b', amount_cents: 987_654 }] });
  return { ...user, push, image, key, pull: async () => (await user.get('/sync')).body };
}
