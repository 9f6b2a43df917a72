import fc from 'fast-check';
import { expect, test } from 'vitest';

import { field, plainAmount } from '../../model';
import { FileError, MAX_FILE_BYTES, MAX_ROWS } from '../tables';
import expected from './fixtures/expected.json';
import { openImporter } from '../../books/imports/testing/importer';
import { damaged, LONG_RUNS, quotedCell, unlessRefused } from '../testing/damage';
import { csv, fixture, ofx, read } from '../testing/files';

const isValid = ({ date, amount_cents }) =>
  field.day.safeParse(date).success && field.cents.safeParse(Math.abs(amount_cents)).success;

test('refuses a file past any limit', () => {
  expect(() => read(new Uint8Array(MAX_FILE_BYTES + 1))).toThrow('larger than 50 MB');
  const rows = '2026-03-02,Fare,-2.75\n'.repeat(MAX_ROWS + 100);
  expect(() => read(csv(rows))).toThrow('more than 200,000 rows');
  expect(() => read(csv('1,'.repeat(200_000)))).toThrow('Line 2 has more than 1,000 columns');
});

test.each(Object.keys(expected))('a damaged %s gives valid rows or a clear error', (name) => {
  const rows = fc
    .sample(damaged(fixture(name)), 20)
    .flatMap((bytes) => unlessRefused(() => read(bytes).rows) ?? []);
  expect(rows.length).toBeGreaterThan(0);
  expect(rows.filter((row) => !isValid(row))).toEqual([]);
});

test.each([
  ['CSV', (text) => csv(`2026-03-02,${quotedCell(text)},-2.75`)],
  ['OFX', (text) => ofx(`2026-03-02,${text.replace(/[<,]/g, '')},-2.75`)],
])('whatever a row of %s says, it can be imported', (_format, fileOf) =>
  fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary', minLength: 1 }), async (text) => {
      const { add, entries } = await openImporter();
      await add('Bank', fileOf(`SHOP ${text}`), { flip_signs: false });
      expect(entries().map((entry) => plainAmount(entry.amount_cents))).toEqual(['2.75']);
    }),
    { numRuns: 30 },
  ),
);

// A pattern that backtracks would need minutes for these, past the time that a test may take.
test.each(LONG_RUNS)('a cell of endless %j holds up no other row', (_unit, run) => {
  const cell = quotedCell(run);
  const rows = [`${cell},a,-1.00`, `2026-03-02,${cell},-2.00`, `2026-03-02,a,${cell}`];
  expect(read(csv(...rows)).rows).toMatchObject([{ amount_cents: -200 }]);
  expect(read(ofx('2026-03-02,a,-2.00') + run).rows).toHaveLength(1);
});

test('a download that was cut off is refused', () => {
  expect(() => read(fixture('ofx_sgml_checking.ofx').subarray(0, 900))).toThrow(FileError);
});
