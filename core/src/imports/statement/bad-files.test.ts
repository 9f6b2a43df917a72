import { expect, test } from 'vitest';

import { field } from '../../model';
import { seededRandom } from '../../testing';
import expected from '../fixtures/expected.json';
import { FileError, MAX_FILE_BYTES, MAX_ROWS } from '../table';
import { fixture, read } from '../testing/files';

test('refuses a file past either limit', () => {
  expect(() => read(new Uint8Array(MAX_FILE_BYTES + 1))).toThrow('larger than 50 MB');
  const rows = '2026-03-02,Fare,-2.75\n'.repeat(MAX_ROWS + 100);
  expect(() => read(`Date,Description,Amount\n${rows}`)).toThrow('more than 200,000 rows');
});

function rowsUnlessRefused(bytes) {
  try {
    return read(bytes).rows;
  } catch (error) {
    if (error instanceof FileError) return [];
    throw error;
  }
}

test.each(Object.keys(expected))('a damaged %s gives valid rows or a clear error', (name) => {
  const random = seededRandom(name.length);
  const below = (limit) => Math.floor(random() * limit);
  const noise = Buffer.from(',;"\n\t<>/-.$09 \0\xff', 'latin1');

  const rows = Array.from({ length: 30 }).flatMap(() => {
    const bytes = fixture(name);
    for (let hits = below(12); hits >= 0; hits--) {
      bytes[below(bytes.length)] = noise[below(noise.length)];
    }
    return rowsUnlessRefused(random() < 0.3 ? bytes.subarray(0, below(bytes.length)) : bytes);
  });
  const isValid = ({ date, amount_cents }) =>
    field.day.safeParse(date).success && field.cents.safeParse(Math.abs(amount_cents)).success;
  expect(rows.length).toBeGreaterThan(0);
  expect(rows.filter((row) => !isValid(row))).toEqual([]);
});
