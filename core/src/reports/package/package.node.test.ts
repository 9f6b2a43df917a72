import JSZip from 'jszip';
import Papa from 'papaparse';
import { beforeAll, describe, expect, test } from 'vitest';

import { writeYearPackage } from '.';
import { deductionsReport } from '..';
import { CATEGORY_IDS } from '../../books';
import { openBookkeeper } from '../../books/testing';
import { formatMoney, sumOf } from '../../model';
import { worksheetOf } from '../../tax';
import { makeRow } from '../../testing';
import { DESIGNER_TRUTH, inputOf, openDesigner } from '../../year-end/testing';

const bytesOf = (text) => new TextEncoder().encode(text);
const cents = (dollars) => Math.round(100 * Number(dollars));

/** Each file's text. A PDF is its page, and a receipt its key. */
async function packageOf(user) {
  const pieces = [];
  await writeYearPackage(inputOf(user), {
    renderPdf: async (page) => bytesOf(page),
    readFile: async (key) => ({ bytes: bytesOf(key), type: 'image/jpeg' }),
    write: (piece) => pieces.push(piece.slice()),
  });
  const { files } = await JSZip.loadAsync(Buffer.concat(pieces), { checkCRC32: true });
  const texts = Object.values(files).map(async (file) => [file.name, await file.async('string')]);
  return Object.fromEntries(await Promise.all(texts));
}

const rowsIn = (csv) => Papa.parse(csv.split('\r\n\r\n')[1].trim(), { header: true }).data;

describe('a designer’s year', () => {
  let user, files, worksheet, line;
  const table = (name) => rowsIn(files[`${name}.csv`]);
  /** A column's sum, which must be what its last row says. */
  function total(name, column) {
    const amounts = table(name).map((row) => cents(row[column]));
    expect(sumOf(amounts.slice(0, -1), Number)).toBe(amounts.at(-1));
    return amounts.at(-1);
  }

  beforeAll(async () => {
    user = await openDesigner();
    files = await packageOf(user);
    worksheet = worksheetOf(inputOf(user));
    line = Object.fromEntries(table('schedule-c').map((row) => [row.Line, cents(row[2026])]));
  });

  test('agrees with Home, Taxes, Reports and Clients', () => {
    const { to_date, paid_cents, state } = worksheet;
    expect([total('ledger', 'Income'), total('ledger', 'Expense')]).toEqual(user.totals());
    expect(line).toMatchObject({
      9: to_date.trips_cents,
      30: to_date.home_office_cents,
      31: to_date.net_cents,
    });
    const reported = deductionsReport(inputOf(user)).sections.flatMap(({ rows }) => rows);
    expect(line).toEqual(Object.fromEntries(reported.map((row) => [row.line, row.cents])));
    expect(table('income-by-payer').map((row) => [row.Payer, cents(row.Income)])).toEqual(
      expect.arrayContaining(user.year().clients.map(({ name, paid_cents }) => [name, paid_cents])),
    );
    const paid = table('tax-payments').filter((row) => row['Paid to'].startsWith('Total'));
    expect(paid.map((row) => cents(row.Amount))).toEqual([640_000, 140_000]);
    expect([paid_cents, state.paid_cents]).toEqual([640_000, 140_000]);
  });

  test('agrees with itself', () => {
    const fromLedger = { 9: total('mileage-log', 'Deduction') };
    for (const row of table('ledger').slice(0, -1)) {
      const number = row['Schedule C line'];
      fromLedger[number] = (fromLedger[number] ?? 0) + cents(row.Income || row.Deduction);
    }
    expect(line).toMatchObject(fromLedger);
    expect(line).toMatchObject({
      7: total('income-by-payer', 'Income'),
      11: cents(table('1099s-to-send')[0]['Paid directly']),
      13: total('equipment', 'Deducted'),
      28: total('ledger', 'Deduction') + fromLedger[9],
      30: cents(table('home-office').at(-1).Amount),
      31: cents(table('profit-and-loss').at(-1).Amount),
    });
    expect(cents(table('tax-worksheet').find((row) => row.Line === 'Net profit').Amount)).toBe(
      line[31],
    );

    for (const name of [
      'schedule-c',
      'income-by-payer',
      'equipment',
      'home-office',
      'tax-payments',
    ]) {
      const amounts = table(name)
        .flatMap(Object.values)
        .filter((cell) => /^-?\d+\.\d\d$/.test(cell));
      for (const amount of amounts)
        expect(files['summary.pdf']).toContain(`>${formatMoney(cents(amount))}<`);
    }
  });

  test('has the laptop for Form 4562, and the contractor who was paid by Zelle', () => {
    expect(table('equipment')[0]).toMatchObject({ Cost: '3400.00', Treatment: 'Form 4562' });
    expect(table('1099s-to-send')).toMatchObject([
      { 'Paid to': 'Bram Ostrevale', 'Paid directly': '4000.00', '1099-NEC': 'Due Feb 1, 2027' },
    ]);
  });

  test('has every business row and no private one', () => {
    const isBusiness = ({ truth }) => /^(biz|mixed|income:)/.test(truth);
    const listed = table('ledger').filter((row) => ['Checking', 'Card'].includes(row.Account));
    expect(listed.map((row) => `${row.Date} ${Math.abs(row.Amount)}`).sort()).toEqual(
      DESIGNER_TRUTH.filter(isBusiness)
        .map((row) => `${row.date} ${Math.abs(row.amount)}`)
        .sort(),
    );
    const everything = Object.values(files).join();
    const shared = DESIGNER_TRUTH.filter(isBusiness)
      .map((row) => row.description)
      .join();
    const leaked = DESIGNER_TRUTH.filter(
      ({ description }) => !shared.includes(description) && everything.includes(description),
    );
    expect(leaked).toEqual([]);
  });
});

test('a private row, a private part of a split and their receipts stay out, also once the year is filed', async () => {
  const user = await openBookkeeper();
  const receipts = ['Secret 1', 'Secret 2', 'Secret 3', 'Secret 4', 'shared'].map((image_key) =>
    makeRow('receipts', { image_key }),
  );
  const secret = { vendor: 'Secret', amount_cents: 77_777 };
  const splits = [
    { category_id: CATEGORY_IDS.equipment, amount_cents: 1_000 },
    { category_id: CATEGORY_IDS.personalExpense, amount_cents: 77_777 },
  ];
  const entries = [
    { ...secret, category_id: CATEGORY_IDS.personalExpense },
    { ...secret, category_id: CATEGORY_IDS.contractors, business_pct: 0 },
    { ...secret, category_id: CATEGORY_IDS.uncategorizedExpense, reviewed: false },
    { ...secret, category_id: CATEGORY_IDS.personalIncome, type: 'income' },
    { vendor: 'Depot', amount_cents: 78_777, splits, items: 'Cable, Secret' },
  ].map((entry, index) =>
    makeRow('entries', {
      ...entry,
      date: `2026-0${2 * index + 1}-01`,
      receipt_id: receipts[index].id,
    }),
  );
  await user.save({ receipts, entries });
  const open = await packageOf(user);
  await user.fileYear();
  await user.save({ entries: [makeRow('entries', { ...secret, date: '2026-12-01' })] });

  for (const files of [open, await packageOf(user)]) {
    expect(Object.entries(files).join()).not.toMatch(/secret|7[78]7\.77/i);
    expect(rowsIn(files['ledger.csv'])[0]).toMatchObject({
      Amount: '10.00',
      Receipt: 'receipts/2026-09-01-depot.jpg',
    });
    expect(files['receipts/2026-09-01-depot.jpg']).toBe('shared');
  }
});

test('the year before stands beside each line, also one that this year lacks', async () => {
  const user = await openBookkeeper();
  const entries = [
    {},
    { date: '2025-05-01', amount_cents: 700, category_id: CATEGORY_IDS.advertising },
  ];
  await user.save({ entries: entries.map((entry) => makeRow('entries', entry)) });
  expect(rowsIn((await packageOf(user))['schedule-c.csv']).slice(2, 4)).toMatchObject([
    { Line: '8', 2026: '0.00', 2025: '7.00' },
    { Line: '18', 2026: '1.00', 2025: '0.00' },
  ]);
});

test('what the user typed stays text in every file, and in every file’s name', async () => {
  const user = await openBookkeeper();
  const text = '=cmd|<img src=x>/../../"A", B';
  const category = makeRow('categories', { name: text, schedule_line: '11' });
  const [client, receipt] = [makeRow('clients', { name: text }), makeRow('receipts')];
  const entry = (fields) =>
    makeRow('entries', { vendor: text, note: text, amount_cents: 300_000, ...fields });
  await user.save({
    profiles: [makeRow('profiles', { business_name: text })],
    categories: [category],
    clients: [client],
    receipts: [receipt],
    entries: [
      entry({ category_id: category.id, receipt_id: receipt.id }),
      entry({ category_id: CATEGORY_IDS.equipment, date: '2026-08-01' }),
      entry({ category_id: CATEGORY_IDS.clientWork, type: 'income', client_id: client.id }),
    ],
    trips: [makeRow('trips', { purpose: text, vehicle: text, from_label: text })],
    received_forms: [makeRow('received_forms', { payer: text })],
  });

  const files = Object.entries(await packageOf(user));
  expect(files.filter(([, content]) => content.includes('=cmd')).length).toBe(12);
  for (const [name, content] of files) {
    expect(name).toMatch(/^(receipts\/)?[a-z0-9-]+\.(pdf|csv|jpg)$/);
    if (name.endsWith('.pdf')) expect(content).not.toContain('<img');
    else
      expect(
        Papa.parse(content, { delimiter: ',' })
          .data.flat()
          .filter((cell) => cell.startsWith('=')),
      ).toEqual([]);
  }
});

describe('twenty photos, of which one cannot be had', () => {
  const PHOTO_BYTES = 1_000_000;
  let user;
  beforeAll(async () => {
    user = await openBookkeeper();
    const receipts = Array.from({ length: 20 }, (_, at) =>
      makeRow('receipts', { image_key: `${at}` }),
    );
    const entries = receipts.map(({ id }, at) =>
      makeRow('entries', { receipt_id: id, vendor: `Shop ${at}`, amount_cents: 100 + at }),
    );
    await user.save({ receipts, entries });
  });

  function start(ports) {
    const seen = { reads: 0, unwritten: 0, mostUnwritten: 0, progress: [] };
    const result = writeYearPackage(inputOf(user), {
      renderPdf: async (page) => bytesOf(page),
      async readFile(key) {
        seen.reads++;
        await new Promise(setImmediate);
        if (key === '19') throw new Error('Offline');
        seen.mostUnwritten = Math.max(seen.mostUnwritten, (seen.unwritten += PHOTO_BYTES));
        return { bytes: new Uint8Array(PHOTO_BYTES), type: 'image/png' };
      },
      write: (piece) => (seen.unwritten -= piece.length),
      onProgress: (progress) => seen.progress.push(progress),
      ...ports,
    });
    return { seen, result };
  }

  test('each is read once and written at once, with progress', async () => {
    const { seen, result } = start();
    expect(await result).toEqual({
      included: 19,
      missing: ['Receipt of Mar 1, 2026 from Shop 19'],
    });
    expect(seen.reads).toBe(20);
    expect(seen.mostUnwritten).toBeLessThan(4 * PHOTO_BYTES);
    expect(seen.progress).toContainEqual({ stage: 'collecting', share: 0.5 });
    expect(seen.progress.at(-1)).toEqual({ stage: 'writing', share: 1 });
  });

  test.each(['write', 'renderPdf'])(
    'once %s has failed, no more progress is told',
    async (port) => {
      const { seen, result } = start({
        [port]() {
          throw new Error('Failed');
        },
      });
      await expect(result).rejects.toThrow('Failed');
      const atFailure = [...seen.progress];
      await new Promise(setImmediate);
      expect(seen.progress).toEqual(atFailure);
    },
  );
});
