import { zlibSync } from 'fflate';
import { expect, test } from 'vitest';

import { pdfOfStreams } from './testing/pdf-file';
import { readPdfText } from './text';

const MEGABYTE = zlibSync(new Uint8Array(2 ** 20));

test.each([
  ['more than 100 MB', MEGABYTE, '/FlateDecode'],
  ['unpacks to more', zlibSync(MEGABYTE), '/FlateDecode/FlateDecode'],
])('refuses with “%s”', async (message, stream, filters) => {
  const file = pdfOfStreams(Array(101).fill(stream), { filters });
  await expect(readPdfText(file)).rejects.toThrow(message);
});
