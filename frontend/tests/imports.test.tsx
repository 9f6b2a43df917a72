import { readFileSync } from 'node:fs';

import { device, fill, openApp, press, see, waitFor } from './support';

const STATEMENT = `Date,Description,Amount
03/14/2026,CAFÉ LUNE,-19.99
03/15/2026,DEPOSIT FERN CO,1450.00`;

test('a statement that was saved as UTF-16 is imported, and syncs', async () => {
  const owner = await openApp({ path: '/import' });
  const bytes = Buffer.from(`\ufeff${STATEMENT}`, 'utf16le');
  device.fileToPick = { name: 'march.csv', mimeType: 'text/csv', bytes };
  await press('Choose files');
  await see('CAFÉ LUNE');
  await press('Import 2 entries');
  await see('Imported 2 entries');
  await waitFor(async () => expect((await owner.call('get', '/books/2026')).rows).toHaveLength(2));
});

test('PDFs are imported together, each account by itself, and lead to review', async () => {
  await openApp({ path: '/import' });
  device.fileToPick = ['capital_one_360.pdf', 'amex.pdf'].map((name) => ({
    name,
    bytes: readFileSync(`../core/src/files/pdf/fixtures/statements/${name}`),
  }));
  await press('Choose files');
  await press(/^Change .*0582$/);
  await fill('Account', 'Tax pot');
  await press('Done');
  await see('Tax pot');
  await press('Import 83 entries');
  await see('3 accounts · 83 entries');
  await see('Review entries');
});
