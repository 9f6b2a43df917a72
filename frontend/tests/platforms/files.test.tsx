// Pickers, pictures, printing and sharing, which differ between iOS and Android.
import { readFileSync } from 'node:fs';
import { Platform } from 'react-native';

import { pickDocument, pickDocuments, pickPhotos } from '@/services/files';
import { openJournal } from '@/services/storage/journal';
import { makeRow } from '@bookkeeping/core/testing';

import { confirm, device, expectStored, openApp, press, screen, see, waitFor } from '../support';

const isIos = Platform.OS === 'ios';
const fileOf = (name, content = name) => ({ name, bytes: Buffer.from(content) });

test('the pickers give several files of any kind, and a second tap gives none', async () => {
  const names = ['january.pdf', 'card.xlsx', 'savings.qif', 'checking.qbo'];
  device.fileToPick = names.map((name) => fileOf(name));
  const [files, again] = await Promise.all([pickDocuments(), pickDocuments()]);
  expect(files.map(({ name }) => name)).toEqual(names);
  expect(String(Buffer.from(await files[2].read()))).toBe('savings.qif');
  expect(again).toEqual([]);

  device.fileToPick = [fileOf('one.jpg'), fileOf('two.png')];
  expect(await pickPhotos()).toMatchObject([{ name: 'one.jpg', size: 7 }, { type: 'image/png' }]);
  device.fileToPick = undefined;
  expect([await pickPhotos(), await pickDocument()]).toEqual([[], null]);
});

async function openEntry() {
  const id = crypto.randomUUID();
  return openApp({ path: `/entries/${id}`, rows: { entries: [{ id }] } });
}

test('a PDF becomes an entry’s receipt, and goes to the share sheet to be viewed', async () => {
  const owner = await openEntry();
  device.fileToPick = fileOf('order.pdf', '%PDF-1.4 receipt');
  await press('Attach a file');
  await see('PDF receipt');
  await press('View receipt');
  const { bytes } = device.fileToPick;
  await waitFor(() => expect(device.shared).toMatchObject([{ name: 'receipt.pdf', bytes }]));

  await press('Save');
  await expectStored(owner, 'receipts', [{ image_key: expect.any(String) }]);
});

test('a picture that cannot be opened says why, and a transparent one stays so, uncached', async () => {
  await openEntry();
  device.fileToPick = isIos ? fileOf('hdr.heic', '\0\0\0\x18ftypheix') : fileOf('damaged.jpg');
  await press('Attach a file');
  await see(isIos ? /Save it to Photos/ : /not a picture that can be opened/);

  const bytes = readFileSync('assets/notification-icon.png');
  device.fileToPick = { name: 'receipt.PNG', bytes };
  await press('Attach a file');
  await screen.findByRole('button', { name: 'View receipt' });
  expect(device.filesIn('cache/ImageManipulator')).toEqual([bytes]);
  expect(device.filesIn('cache/Images')).toEqual([]);
});

test('an invoice is printed at its own size, and is marked sent only once it was', async () => {
  const client = makeRow('clients');
  const invoice = makeRow('invoices', { client_id: client.id, status: 'draft' });
  const rows = { clients: [client], invoices: [invoice] };
  const owner = await openApp({ rows, path: `/invoices/${invoice.id}/preview` });
  await screen.findByLabelText('Invoice PDF');

  for (const choice of ['cancel', 'cancel in the other app', 'send']) {
    Object.assign(device, { inShareSheet: choice, shared: [] });
    // The button would read "Send again" after a cancel that counted.
    await press('Send');
    await waitFor(() => expect(device.shared).toHaveLength(1));
    if (!isIos) await confirm(choice === 'send' ? 'Mark as sent' : 'Not yet');
    if (choice !== 'send') await expectStored(owner, 'invoices', [{ status: 'draft' }]);
  }
  await expectStored(owner, 'invoices', [{ status: 'sent' }]);
  expect(String(device.shared[0].bytes)).toContain('text at 100%');
});

test('a full disk is named as the cause, and saving works once there is room', async () => {
  const journal = await openJournal('full');
  const save = () => journal.append(0, ['a row'.repeat(10_000)], { dropEarlier: false });
  device.diskIsFull = true;
  await expect(save()).rejects.toThrow(/storage is full/);
  device.diskIsFull = false;
  expect(await save()).toBe(true);
  await journal.close();
});
