import JSZip from 'jszip';
import { expect, test } from 'vitest';

import { exportAllData } from '.';
import { TABLE_NAMES } from '../model';
import { BUNDLED_TABLES } from '../tax-tables';
import { makeBooks, makeRow } from '../testing';

test('the ZIP has every table and image, and names the image that could not be had', async () => {
  const receipts = ['one', 'two', 'lost'].map((image_key) => makeRow('receipts', { image_key }));
  const books = makeBooks({
    receipts,
    entries: receipts.map(({ id }) =>
      makeRow('entries', { receipt_id: id, vendor: '../Café', amount_cents: 1999 }),
    ),
    invoices: [
      makeRow('invoices', { lines: [{ description: '=1+1', qty: 1.5, unit_cents: 3333 }] }),
    ],
  });
  const readFile = async (key) => {
    if (key === 'lost') throw new Error('Offline');
    return { bytes: new TextEncoder().encode(key), type: 'image/jpeg' };
  };

  const { bytes, missing } = await exportAllData({ books, tables: BUNDLED_TABLES, readFile });
  const zip = await JSZip.loadAsync(bytes);
  const text = (name) => zip.file(name).async('string');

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
