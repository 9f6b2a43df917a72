import { expect, test } from 'vitest';

import { FORMAT } from '.';
import { CATEGORY_IDS } from '../books';
import { makeRow } from '../testing';
import { twoDevices } from '../testing/two-devices';

/** Changes what a device's pulls answer, and gives the way to stop. */
function alterPulls({ transport }, alter) {
  const { pull } = transport;
  transport.pull = async (query) => {
    const page = await pull(query);
    return { ...page, ...alter(page) };
  };
  return () => (transport.pull = pull);
}

const withEntries = (change) => (page) => ({
  changes: { entries: page.changes.entries?.map((entry) => ({ ...entry, ...change })) ?? [] },
});

test.each([
  ['states no format', () => ({ format: undefined }), 'old-server'],
  ['states a newer format', () => ({ format: FORMAT + 1 }), 'old-app'],
  ['sends a choice that this app lacks', withEntries({ payment_method: 'barter' }), 'old-app'],
])(
  'with a server that %s, the app asks for the update and loses nothing',
  async (_, alter, state) => {
    const { phone, web, sync } = await twoDevices({ entries: [makeRow('entries')] });
    const update = alterPulls(web, alter);
    await phone.edit('entries', { note: 'Phone' });
    await sync();
    await web.edit('entries', { vendor: 'Web' });
    await sync();
    expect(web.engine.status()).toMatchObject({ state, pending: 1 });
    expect(web.row('entries')).toMatchObject({
      vendor: 'Web',
      note: null,
      payment_method: 'other',
    });
    expect(phone.row('entries').vendor).toBeNull();

    update();
    await sync();
    expect(phone.row('entries')).toMatchObject({ vendor: 'Web', note: 'Phone' });
  },
);

test('a key that a newer release put in a list outlives a form that rebuilds the list', async () => {
  const part = (category_id, amount_cents) => ({ category_id, amount_cents, business_pct: 100 });
  const [office, travel] = [part(CATEGORY_IDS.office, 60), part(CATEGORY_IDS.travel, 40)];
  const { phone, web, sync } = await twoDevices();
  alterPulls(
    web,
    withEntries({
      splits: [
        { ...office, tag: 'a' },
        { ...travel, tag: 'b' },
      ],
    }),
  );
  await phone.books.save({ entries: [makeRow('entries')] });
  await sync();
  const tags = () => web.row('entries').splits.map(({ tag }) => tag);

  await web.edit('entries', {
    amount_cents: 110,
    splits: [{ ...office, amount_cents: 70 }, travel],
  });
  expect(tags()).toEqual(['a', 'b']);
  await web.edit('entries', { amount_cents: 40, splits: [travel] });
  expect(tags()).toEqual(['b']);
});
