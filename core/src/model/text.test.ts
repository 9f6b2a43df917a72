import { expect, test } from 'vitest';

import { alphabetically } from './text';

test('names are ordered whatever their case and accents', () => {
  const names = ['Zoom', 'Éclair', 'eBay', 'Etsy', 'adobe'];
  expect(names.sort(alphabetically)).toEqual(['adobe', 'eBay', 'Éclair', 'Etsy', 'Zoom']);
});
