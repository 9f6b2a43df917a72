import JSZip from 'jszip';
import { expect, test } from 'vitest';

import { exportAllData } from '.';
import { TABLE_NAMES } from '../../model';
import { BUNDLED_TABLES as tables } from '../../tax/tables';
import { makeBooks, makeRow } from '../../testing';

async function exported(books) {
  const readFile = async (key) => {
    if (key === 'lost') throw new Error('Offline');
    return { bytes: new TextEncoder().encode(key), type: 'image/jpeg' };
  };
  const pieces = [];
  const write = (piece) => pieces.push(piece.slice());
  const { missing } = await exportAllData({ books, tables, readFile, write });
  const zip = await JSZip.loadAsync(Buffer.concat(pieces));
  return { zip, missing, text: (name) => zip.file(name).async('string') };
}

test('the ZIP has every table and image, and names the image that could not be had', async () => {
  const receipts = ['one', 'two', 'lost'].map((image_key) => makeRow('receipts', { image_key }));
  const books = makeBooks({
    receipts,
    entries: receipts.map(({ id }, index) =>
      makeRow('entries', { receipt_id: id, vendor: '../Café', amount_cents: 1999 + index }),
    ),
    invoices: [
      makeRow('invoices', { lines: [{ description: '=1+1', qty: 1.5, unit_cents: 3333 }] }),
    ],
  });
  const { zip, text, missing } = await exported(books);

  expect(Object.keys(zip.files)).toEqual(
    expect.arrayContaining(TABLE_NAMES.map((table) => `${table}.csv`)),
  );
  expect(await text('receipts/2026-03-01-cafe.jpg')).toBe('one');
  expect(await text('receipts/2026-03-01-cafe_2.jpg')).toBe('two');
  expect(await text('entries.csv')).toMatch(
    /Office expenses,19\.99,.*receipts\/2026-03-01-cafe\.jpg/,
  );
  expect(await text('invoice_lines.csv')).toContain(`"'=1+1",1.5,33.33,50.00`);
  expect(missing).toEqual(['Receipt of Mar 1, 2026 from ../Café']);
  expect(await text('missing-files.txt')).toBe(missing[0]);
});

const deleted_at = '2026-03-02T12:00:00.000Z';

test('an entry keeps a receipt that another device replaced, and one that has not arrived is named', async () => {
  const replaced = makeRow('receipts', { image_key: 'first', deleted_at });
  const entries = [
    makeRow('entries', { vendor: 'Depot', receipt_id: replaced.id }),
    makeRow('entries', { date: '2026-08-01', receipt_id: makeRow('receipts').id }),
  ];
  const { text, missing } = await exported(makeBooks({ receipts: [replaced], entries }));
  expect(await text('receipts/2026-03-01-depot.jpg')).toBe('first');
  expect(await text('entries.csv')).toContain('receipts/2026-03-01-depot.jpg');
  expect(missing).toEqual(['Receipt of Aug 1, 2026']);
});

test('the Trash and other deleted rows have sheets of their own', async () => {
  const { text } = await exported(
    makeBooks({
      entries: [makeRow('entries', { vendor: 'Old order', deleted_at })],
      clients: [makeRow('clients', { name: 'Old client', deleted_at })],
    }),
  );
  expect(await text('trash.csv')).toContain('Old order');
  expect(await text('deleted/clients.csv')).toContain('Old client');
  expect((await text('entries.csv')) + (await text('clients.csv'))).not.toContain('Old');
});

test('a 1099-K names its account', async () => {
  const account = makeRow('accounts', { name: 'Shop till' });
  const received_forms = [makeRow('received_forms', { kind: '1099-K', account_id: account.id })];
  const { text } = await exported(makeBooks({ accounts: [account], received_forms }));
  expect(await text('received_forms.csv')).toContain(`${account.id},Shop till`);
});

const PHOTO_BYTES = 1_000_000;
const photoBooks = makeBooks({
  receipts: Array.from({ length: 20 }, (_, index) =>
    makeRow('receipts', { image_key: `${index}` }),
  ),
});
const photoOf = (key) => ({
  bytes: new Uint8Array(PHOTO_BYTES).fill(Number(key)),
  type: 'image/png',
});

test('photos are written as they are read, and never all held at once', async () => {
  const pieces = [];
  let unwritten = -20 * PHOTO_BYTES; // The first read of each only finds it.
  let most = 0;
  await exportAllData({
    books: photoBooks,
    tables,
    async readFile(key) {
      most = Math.max(most, (unwritten += PHOTO_BYTES));
      return photoOf(key);
    },
    write(piece) {
      pieces.push(piece.slice());
      unwritten -= piece.length;
    },
  });

  expect(most).toBeLessThan(8 * PHOTO_BYTES);
  const zip = await JSZip.loadAsync(Buffer.concat(pieces), { checkCRC32: true });
  const last = await zip.file('receipts/unattached_20.png').async('uint8array');
  expect(Buffer.from(last).equals(Buffer.from(photoOf('19').bytes))).toBe(true);
});

test('a full disk, a file that vanishes and too many bytes each end the export with an error', async () => {
  const exportWith = (options) =>
    exportAllData({
      books: photoBooks,
      tables,
      readFile: async (key) => photoOf(key),
      write() {},
      ...options,
    });
  const fail = (message) => {
    throw new Error(message);
  };
  let reads = 0;

  await expect(exportWith({ write: () => fail('Disk full') })).rejects.toThrow('Disk full');
  await expect(
    exportWith({ readFile: async (key) => (++reads > 22 ? fail('Gone') : photoOf(key)) }),
  ).rejects.toThrow('Gone');
  await expect(
    exportWith({ readFile: async () => ({ bytes: { length: 250e6 }, type: 'image/png' }) }),
  ).rejects.toThrow('at most 4 GB');
});
