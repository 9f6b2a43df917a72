import fc from 'fast-check';
import { expect, test } from 'vitest';

import { field } from '../../model';
import { FileError, MAX_FILE_BYTES, MAX_ROWS } from '../tables';
import expected from './fixtures/expected.json';
import { damaged, LONG_RUNS, quotedCell } from '../testing/damage';
import { csv, fixture, ofx } from '../testing/files';
import { readFile, readText } from '../testing/statements';

const isValid = ({ date, amount_cents, fee_cents, tax_cents, description }) =>
  field.day.safeParse(date).success &&
  field.cents.safeParse(Math.abs(amount_cents)).success &&
  field.text('note').safeParse(description).success &&
  Number.isSafeInteger(fee_cents + tax_cents);

test('refuses a file past any limit', async () => {
  await expect(readFile(new Uint8Array(MAX_FILE_BYTES + 1))).rejects.toThrow('larger than 50 MB');
  expect(() => readText(csv('1\n'.repeat(MAX_ROWS + 100)))).toThrow('more than 200,000 rows');
  expect(() => readText(csv('1,'.repeat(200_000)))).toThrow('Line 2 has more than 1,000 columns');
});

test.each(Object.keys(expected))(
  'a damaged %s gives valid lines or a clear error',
  async (name) => {
    for (const bytes of fc.sample(damaged(fixture(name)), 20)) {
      const faults = await readFile(bytes).then(
        ({ lines }) => lines.filter((line) => !isValid(line)),
        (error) => (error instanceof FileError ? [] : [error]),
      );
      expect(faults).toEqual([]);
    }
  },
);

test.each([
  ['CSV', (text) => csv(`2026-03-02,${quotedCell(text)},-2.75`)],
  ['OFX', (text) => ofx(`2026-03-02,${text.replace(/[<,]/g, '')},-2.75`)],
  ['QIF', (text) => `!Type:Bank\nD2026-03-02\nP${text.replace(/[\r\n]/g, '')}\nT-2.75\n^`],
])('whatever a row of %s says, it is read', (_format, fileOf) =>
  fc.assert(
    fc.property(fc.string({ unit: 'binary', minLength: 1 }), (text) => {
      const { lines } = readText(fileOf(`SHOP ${text}`), { flip_signs: false });
      expect(lines.filter(isValid)).toMatchObject([{ amount_cents: -275 }]);
    }),
  ),
);

// A pattern that backtracks would need minutes for these, past the time that a test may take.
test.each(LONG_RUNS)('a cell of endless %j holds up no other row', (_unit, run) => {
  const cell = quotedCell(run);
  const rows = [`${cell},a,-1.00`, `2026-03-02,${cell},-2.00`, `2026-03-02,a,${cell}`];
  expect(readText(csv(...rows)).cents).toEqual([-200]);
  expect(readText(ofx('2026-03-02,a,-2.00') + run).cents).toEqual([-200]);
  expect(readText(`!Type:Bank\nD2026-03-02\nP${run}\nT-2.00\n^\nD${run}\nT${run}`).cents).toEqual([
    -200,
  ]);
});

test('a download that was cut off is refused', () => {
  expect(() => readText(fixture('ofx_sgml_checking.ofx').subarray(0, 900))).toThrow(
    'stops before its end',
  );
  expect(() => readText(fixture('ofx_two_accounts.ofx').subarray(0, -120))).toThrow(
    'stops before its end',
  );
});
