import { readFileSync } from 'node:fs';

import { choose, device, fill, openApp, press, see, waitFor } from './support';

const STATEMENT = `Date,Description,Amount
03/14/2026,CAFÉ LUNE,-19.99
03/15/2026,DEPOSIT FERN CO,1450.00`;

test('a statement that was saved as UTF-16 is imported, and syncs', async () => {
  const owner = await openApp({ path: '/import' });
  device.fileToPick = { name: 'in-the-cloud.csv' };
  await press('Choose files');
  await see(/download it first/);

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

test('a file in doubt is asked about, and its columns are corrected', async () => {
  await openApp({ path: '/import' });
  const bytes = Buffer.from('Day,Who,Ours,Theirs\n02/14/2026,Quarry,90.00,42.10');
  device.fileToPick = { name: 'statement.csv', bytes };
  await press('Choose files');
  await press('Correct the columns');
  await choose('Amount', /^Theirs/);
  await press('Done');
  await press('Money out');
  await see('-$42.10');
  await press('Import 1 entry');
  await see('Imported 1 entry');
});
