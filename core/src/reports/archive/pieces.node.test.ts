import { expect, test } from 'vitest';

import { inPieces } from './pieces';

test('small chunks are joined, a large one passes whole, and their order holds', () => {
  const sizes = [30, 1_500_000, 1_000_000, 3_000_000, 2_000_000, 22];
  const chunks = sizes.map((size, at) => Buffer.alloc(size, at));
  const written = [];
  const pieces = inPieces((piece) => written.push(Buffer.from(piece)));
  chunks.forEach(pieces.add);
  pieces.flush();

  expect(written.map(({ length }) => length)).toEqual([1_500_030, ...sizes.slice(2)]);
  expect(Buffer.concat(written).equals(Buffer.concat(chunks))).toBe(true);
});
