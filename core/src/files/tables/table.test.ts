import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, test, vi } from 'vitest';

import { dayReader, findDateOrder, readAmount } from '.';
import { addDays, field, formatDay, formatMoney, MAX_CENTS, plainAmount } from '../../model';
import { readTable } from '../testing/files';

const textOf = (characters) => fc.string({ unit: fc.constantFrom(...characters), maxLength: 24 });

describe('amounts', () => {
  const bracketed = (cents) => (cents < 0 ? `(${formatMoney(-cents)})` : formatMoney(cents));
  const swapped = (text) => text.replace(/[.,]/g, (mark) => (mark === ',' ? '.' : ','));

  test('read back exactly, however they are spelled', () =>
    fc.assert(
      fc.property(fc.integer({ min: -MAX_CENTS, max: MAX_CENTS }), (cents) => {
        const spellings = [
          plainAmount(cents),
          formatMoney(cents),
          bracketed(cents),
          `${plainAmount(cents)}00 USD`,
          (cents / 100).toExponential(),
        ];
        expect(spellings.map((text) => readAmount(text))).toEqual(spellings.map(() => cents));
        expect(readAmount(swapped(formatMoney(cents)), ',')).toBe(cents);
      }),
    ));

  test('are whole cents or nothing, whatever a cell holds', () =>
    fc.assert(
      fc.property(textOf('0123456789.,-+$() eE−'), (cell) => {
        expect(readAmount(cell)).toSatisfy(
          (cents) => cents === null || Number.isSafeInteger(cents),
        );
      }),
      { numRuns: 1000 },
    ));
});

describe.each(['America/Los_Angeles', 'Pacific/Auckland'])('dates in %s', (timeZone) => {
  const readAs = (order) => dayReader({ name: 'Date', values: [], order, timeZone });

  test('read back exactly, however they are spelled', ({ onTestFinished }) => {
    vi.stubEnv('TZ', timeZone);
    onTestFinished(() => void vi.unstubAllEnvs());
    const [monthFirst, dayFirst] = [readAs('month_first'), readAs('day_first')];
    fc.assert(
      fc.property(fc.nat(20_000), (count) => {
        const day = addDays('2000-01-01', count);
        const [year, month, date] = day.split('-');
        const spellings = [
          `${year}${month}${date}`,
          `${Number(month)}/${Number(date)}/${year.slice(2)}`,
          `${day}T23:59:00-08:00`,
          `${formatDay(day)} 11:59 PM`,
          String(36_526 + count),
        ];
        expect(spellings.map(monthFirst)).toEqual(spellings.map(() => day));
        expect(dayFirst(`${date}.${month}.${year}`)).toBe(day);
      }),
    );
  });

  test('are real days or nothing, whatever a cell holds', () => {
    const read = readAs('month_first');
    const pieces = ['2026', '02', '31', '1', '99', '/', '-', ' ', ':', 'T', 'Z', 'Feb', '99:99'];
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...pieces), { maxLength: 9 }), (parts) => {
        expect(read(parts.join(''))).toSatisfy((day) => !day || field.day.safeParse(day).success);
      }),
      { numRuns: 1000 },
    );
  });
});

test('dates in two orders are a doubt that names both', () => {
  expect(findDateOrder(['03/14/2026', '15/03/2026']).doubt).toMatch(/03\/14\/2026.*15\/03\/2026/);
});

test('a table reads back cell for cell, whatever separates and surrounds them', () => {
  const cell = textOf('ab1,;|"\n ').map((text) => `x${text}x`);
  const rows = fc.array(fc.tuple(cell, cell, cell), { minLength: 1 });
  const header = ['Date', 'Text', 'Amount'];
  fc.assert(
    fc.property(rows, fc.constantFrom(',', ';', '\t', '|'), (data, delimiter) => {
      const text = Papa.unparse([header, ...data], { delimiter, newline: '\n' });
      const table = readTable(`A title\n\n${text}\n`, { date: [/date/], amount: [/amount/] });
      expect([table.header, ...table.rows.map(({ cells }) => cells)]).toEqual([header, ...data]);
    }),
  );
});
