import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

import { filesAt } from '../support/files.js';

const COMPRESSIBLE = /\.(css|html|js|mjs|svg|ttf|wasm)$/;
const SLOW_FROM_BYTES = 4_000_000;

const brotli = promisify(zlib.brotliCompress);
const gzip = promisify(zlib.gzip);

/** Writes `.br` and `.gz` twins, so that the server never compresses the same file twice. */
export async function compress(folder) {
  const files = filesAt(folder).filter((file) => COMPRESSIBLE.test(file));
  await Promise.all(
    files.map(async (file) => {
      const bytes = await readFile(file);
      const quality = bytes.length < SLOW_FROM_BYTES ? 10 : 5;
      const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: quality };
      await writeFile(`${file}.br`, await brotli(bytes, { params }));
      await writeFile(`${file}.gz`, await gzip(bytes));
    }),
  );
}
