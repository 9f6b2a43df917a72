import fc from 'fast-check';
import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

import { finish } from '../../model';
import { openMoneyFile } from '../statements';
import { FileError } from '../tables';
import { MAX_PAGES } from './limits';
import { damaged } from '../testing/damage';
import { pagesOf, readPages, summaryOf } from './testing/pages';
import { drawn, packed, pdfOfStreams } from './testing/pdf-file';

const fixture = (name) => readFileSync(new URL(`fixtures/${name}`, import.meta.url));
const read = async (bytes) => finish((await openMoneyFile(bytes, 'UTC', '2027-01-09')).read());
const rowsOf = (reading) => summaryOf(reading).filter((line) => /^\d/.test(line));

const STATEMENTS = readdirSync(new URL('fixtures/statements', import.meta.url));

test.each(STATEMENTS.filter((name) => name.endsWith('.pdf')))(
  'reads and proves %s',
  async (name) => {
    const [period, ...rows] = String(fixture(`statements/${name.replace('.pdf', '.txt')}`))
      .trim()
      .split('\n');
    const reading = await read(fixture(`statements/${name}`));
    expect(rowsOf(reading)).toEqual(rows);
    expect(reading.questions).toEqual([]);
    for (const statement of reading.statements) {
      expect(`${statement.period.from} to ${statement.period.to}`).toBe(period);
      expect(statement.proof.off_cents).toBe(0);
    }
  },
);

test.each([
  ['lies on its side', 'q 0 1 -1 0 792 0 cm', '/Rotate 90'],
  ['has a watermark', 'BT /F 9 Tf .7 .7 -.7 .7 200 600 Tm (COPY 99.00) Tj ET', ''],
])('reads a page that %s', async (_name, start, page) => {
  const pages = pagesOf(
    String(fixture('layouts/checking-with-trailing-minus.txt')).split('====')[0],
  );
  const file = pdfOfStreams([packed(`${start} ${drawn(pages[0])}`)], { page });
  expect(summaryOf(await read(file))).toEqual(summaryOf(readPages(pages)));
});

test('reads a PDF that only forbids copying, and one with text before its start', async () => {
  expect(rowsOf(await read(fixture('no-copying.pdf')))).toHaveLength(4);
  expect(rowsOf(await read(Uint8Array.of(13, 10, ...fixture('statements/amex.pdf'))))).toHaveLength(
    43,
  );
});

test.each([
  ['locked with a password', () => fixture('locked.pdf')],
  ['a scan or a photo', () => pdfOfStreams([packed('0 0 500 700 re f')])],
  ['damaged', () => fixture('statements/amex.pdf').subarray(0, 300)],
  [
    'No transactions',
    () => pdfOfStreams([packed(drawn(pagesOf('Dear Orla,\nthank you\nfor $40.00.')[0]))]),
  ],
  ['more than 200 pages', () => pdfOfStreams(Array(MAX_PAGES + 1).fill(packed('')))],
])('refuses with “%s”', async (message, file) => {
  await expect(read(file())).rejects.toThrow(message);
});

test('a damaged PDF gives the same money, a question or a clear error', async () => {
  const file = fixture('statements/chase_checking.pdf');
  const moneyOf = (reading) => rowsOf(reading).map((row) => row.split(' ', 2));
  const whole = moneyOf(await read(file));
  for (const bytes of fc.sample(damaged(file), 25)) {
    const reading = await read(bytes).catch(
      (error) => void expect(error).toBeInstanceOf(FileError),
    );
    if (reading?.questions.length === 0) expect(moneyOf(reading)).toEqual(whole);
  }
});
