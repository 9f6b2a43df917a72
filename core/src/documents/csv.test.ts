import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { toCsv } from './csv';

const readBack = (csv) => Papa.parse(csv.slice(0, -2), { delimiter: ',', newline: '\r\n' }).data;

test('the file is marked as UTF-8, and quotes what needs it', () => {
  const rows = [
    ['Vendor', 'Note', 'Amount'],
    ['Café, Inc.', 'a "big"\nlunch', '12.40'],
    [null, true, 3],
  ];
  expect(toCsv(rows)).toBe(
    '\ufeffVendor,Note,Amount\r\n"Café, Inc.","a ""big""\nlunch",12.40\r\n,true,3\r\n',
  );
});

test.each(['=1+1', '+1 555', '-2+3', '@SUM(A1)', '\t=A1', ' =A1', '=A1\nB', '-1\n=A1'])(
  '%j stays text',
  (text) => expect(readBack(toCsv([[text]]))).toEqual([[`'${text}`]]),
);

test('a negative amount stays a number', () => {
  expect(readBack(toCsv([['-45.10', -3]]))).toEqual([['-45.10', '-3']]);
});

test('any other text comes back as it went in', () => {
  const text = fc.string({ unit: 'grapheme' }).map((rest) => `a${rest}`);
  fc.assert(
    fc.property(fc.array(fc.tuple(text, text), { minLength: 1 }), (rows) => {
      expect(readBack(toCsv(rows))).toEqual(rows);
    }),
  );
});
