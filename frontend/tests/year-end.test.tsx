import JSZip from 'jszip';

import { CATEGORY_IDS } from '@bookkeeping/core/books';
import { makeRow } from '@bookkeeping/core/testing';

import {
  choose,
  confirm,
  device,
  fill,
  openApp,
  press,
  see,
  turnOn,
  visit,
  waitFor,
} from './support';

test('a year is finished, filed, and reopened by a change to it', async () => {
  const date = '2025-06-01';
  const work = makeRow('entries', {
    date,
    vendor: 'Bram',
    amount_cents: 70_000,
    category_id: CATEGORY_IDS.contractors,
  });
  const income = {
    date,
    type: 'income',
    vendor: 'Fern Co',
    amount_cents: 900_000,
    category_id: CATEGORY_IDS.clientWork,
  };
  const owner = await openApp({ path: '/reports', rows: { entries: [work, income] } });
  await press(/Finish 2025/);

  await press(/^1099s received/);
  await press('Record a 1099');
  await choose('From', 'Fern Co');
  await fill('Amount', '9000');
  await press('Save 1099');
  await see('Agrees with your books');
  await press('Back');

  await press(/^1099s to send: to do/);
  await turnOn('1099-NEC sent');
  await press('Back');
  await see('1 form sent.');

  await press('Get the package');
  await waitFor(() => expect(device.shared).toMatchObject([{ mimeType: 'application/zip' }]));
  const zip = await JSZip.loadAsync(device.shared[0].bytes);
  expect(await zip.file('ledger.csv').async('string')).toContain('Bram,Contractors,11,700.00');
  expect(device.printed[0]).toContain('$8,300.00');

  await press('This year is filed');
  await confirm('Mark as filed');
  await waitFor(async () => expect(await owner.stored('filed_years')).toHaveLength(1));

  visit(`/entries/${work.id}`);
  await fill('Amount', '750');
  await press(/^Save/);
  await confirm('Reopen and save');
  await waitFor(async () => expect(await owner.stored('filed_years')).toEqual([]));
});
