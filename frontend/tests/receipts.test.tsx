import JSZip from 'jszip';

import {
  choose,
  confirm,
  device,
  fill,
  openApp,
  press,
  screen,
  see,
  setOnline,
  signIn,
  visit,
  waitFor,
} from './support';
import { typedPdf } from '../../core/src/files/pdf/testing/monthly';

const PHOTO = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 16, ...Buffer.from('JFIF\0')]);
const PRINT = 'Paper Depot|03/12/2026|Toner 45.00|Subtotal 45.00|Tax 3.60|Total 48.60|Visa 48.60';
const PHOTO_IN_ZIP = 'receipts/2026-03-12-paper-depot.jpg';

const lines = PRINT.split('|').map((text, row) => ({
  text,
  boundingBox: { x: 0, y: row * 40, width: 300, height: 30 },
  elements: [],
}));

beforeEach(() => {
  device.inViewfinder = PHOTO;
  globalThis.expo.modules.ExpoMlkitOcr = { recognizeText: async () => ({ blocks: [{ lines }] }) };
});

async function scanAndSave() {
  await press('Take photo');
  await screen.findByDisplayValue('48.60');
  await choose('Category', 'Supplies');
  await press('Save');
  await see('Expense saved');
}

test('acceptance check 4: Receipt scan', async () => {
  const owner = await openApp({ path: '/scan' });
  await scanAndSave();

  await waitFor(async () => expect(await owner.stored('entries')).toHaveLength(1));
  const [receipt] = await owner.stored('receipts');
  expect(await owner.stored('entries')).toMatchObject([
    {
      type: 'expense',
      date: '2026-03-12',
      amount_cents: 4860,
      vendor: 'Paper Depot',
      items: 'Toner',
      payment_method: 'card',
      receipt_id: receipt.id,
    },
  ]);
});

test('acceptance check 5: Camera refused', async () => {
  device.cameraAllowed = false;
  await openApp({ path: '/scan' });
  await see('Camera access is off');
  await see('Enter manually');

  device.fileToPick = { name: 'receipt.jpg', mimeType: 'image/jpeg', bytes: PHOTO };
  await press('Choose from library');
  expect(await screen.findByDisplayValue('48.60')).toBeTruthy();
});

test('in Expo Go a scan ends in manual entry, and a discarded photo is not kept', async () => {
  delete globalThis.expo.modules.ExpoMlkitOcr;
  await openApp({ path: '/scan' });
  await press('Take photo');
  await see(/Expo Go has no text recognition/);
  await screen.findByRole('button', { name: 'View receipt' });

  await press('Back');
  await confirm('Discard');
  await see('Add your first entry');
  expect(device.filesIn('documents')).not.toContainEqual(PHOTO);
});

test('acceptance check 12: Export', async () => {
  await openApp({ path: '/scan', rows: { receipts: [{ image_key: 'never-uploaded' }] } });
  setOnline(false);
  await scanAndSave();
  visit('/settings/export');
  await press('Export all data');
  await see('1 file could not be fetched');
  await see('Exported from this device alone');

  const zip = await JSZip.loadAsync(device.shared[0].bytes);
  const sheets =
    'profiles categories entries receipts clients trips invoices invoice_lines tax_payments goals bucket_plans';
  expect(Object.keys(zip.files)).toEqual(
    expect.arrayContaining(sheets.split(' ').map((name) => `${name}.csv`)),
  );
  expect(await zip.file(PHOTO_IN_ZIP).async('nodebuffer')).toEqual(PHOTO);
});

test('signing out leaves no photo behind, and an export has what only the server holds', async () => {
  const owner = await openApp({ path: '/scan' });
  await scanAndSave();
  await waitFor(async () => expect(await owner.stored('entries')).toHaveLength(1));
  await screen.findByRole('button', { name: 'Sync status: Synced' });
  expect(device.filesIn('documents')).toContainEqual(PHOTO);

  visit('/settings');
  await press('Sign out');
  await signIn(owner);
  await screen.findByRole('tab', { name: 'Home' });
  expect([...device.filesIn('documents'), ...device.filesIn('cache')]).not.toContainEqual(PHOTO);

  await owner.save({ entries: [{ vendor: 'From the laptop' }] });
  visit('/settings/export');
  await press('Export all data');
  await see('Your export is ready');
  const zip = await JSZip.loadAsync(device.shared[0].bytes);
  expect(await zip.file('entries.csv').async('string')).toContain('From the laptop');
  expect(await zip.file(PHOTO_IN_ZIP).async('nodebuffer')).toEqual(PHOTO);
});

test('one receipt that is picked twice is one expense', async () => {
  const owner = await openApp({ path: '/scan' });
  device.fileToPick = ['a.jpg', 'b.jpg'].map((name) => ({ name, bytes: PHOTO }));
  await press('Choose from library');
  await see('Scanned before, and counted once');
  await see('Choose a category');
  await waitFor(async () => expect(await owner.stored('entries')).toHaveLength(1));
});

test('photos and PDFs are scanned together, and one that cannot be read is typed in', async () => {
  const owner = await openApp({ path: '/scan' });
  const order = 'Staples\nReceipt\nMarch 14, 2026\nInk    $15.00\nTotal    $15.00\nVisa    $15.00';
  device.fileToPick = [
    { name: 'photo.jpg', bytes: PHOTO },
    { name: 'order.pdf', bytes: typedPdf(order) },
    { name: 'damaged.pdf', bytes: Buffer.from('%PDF-1.4 and no more') },
  ];
  await press('Choose PDFs');
  await press('Check the next receipt');
  await fill('Amount', '7');
  await choose('Category', 'Supplies');
  await press('Save');
  await press('Done');
  await waitFor(async () =>
    expect(await owner.call('get', '/books/2026')).toMatchObject({ row_count: 3, out_cents: 7060 }),
  );
});
