import fc from 'fast-check';
import { expect, test } from 'vitest';

import { makeRow } from '../testing';
import { pack, unpack } from './packing';

const stored = (value) => JSON.parse(JSON.stringify(value));

test('rows come back whole, and a field that a row lacked stays absent', () => {
  const value = fc.oneof(
    fc.constantFrom(null, 0, '', false, 'same'),
    fc.jsonValue({ maxDepth: 1 }),
  );
  const row = fc.record({ id: fc.uuid(), a: value, b: fc.constant(7) }, { requiredKeys: ['id'] });
  fc.assert(
    fc.property(fc.array(row, { maxLength: 150, size: 'max' }), (rows) => {
      expect(stored(unpack(stored(pack(rows))))).toEqual(stored(rows));
    }),
    { seed: 1 },
  );
});

test('a value that repeats is written once', () => {
  const rows = ['Ink', 'Paper', 'Ink'].map((vendor) => makeRow('entries', { vendor }));
  expect(pack(rows).columns).toMatchObject({
    type: { values: ['expense'] },
    vendor: { values: ['Ink', 'Paper'], picks: [0, 1, 0] },
  });
});
