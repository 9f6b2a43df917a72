import fc from 'fast-check';

import { FileError } from '../tables';

const NOISE = fc.constantFrom(...Buffer.from(',;"\n\t<>/-.$09 \0\xff', 'latin1'));

/** The file with a few bytes changed, and now and then its end cut off. */
export function damaged(file) {
  const place = fc.noBias(fc.nat(file.length - 1));
  const hits = fc.array(fc.tuple(place, NOISE), { minLength: 1, maxLength: 12 });
  return fc.tuple(hits, fc.option(place, { freq: 2, nil: undefined })).map(([changes, end]) => {
    const bytes = Uint8Array.from(file);
    for (const [at, byte] of changes) bytes[at] = byte;
    return bytes.subarray(0, end);
  });
}

// A slow pattern fails only by Vitest's limit on time, so long texts prove no more on Hermes.
const RUN_LENGTH = 'HermesInternal' in globalThis ? 20_000 : 300_000;

/** Texts that repeat one piece, and then end as no pattern expects. */
export const LONG_RUNS = [' ', '1', '1,', '"', ', "', '*', 'pos ', '&', '<A><![CDATA['].map(
  (unit) => [unit, `a${unit.repeat(RUN_LENGTH / unit.length)}!z`],
);

export const quotedCell = (text) => `"${text.replaceAll('"', '""')}"`;

/** Gives null for a refusal that names its cause. Any other error is a crash. */
export function unlessRefused(read) {
  try {
    return read();
  } catch (error) {
    if (error instanceof FileError) return null;
    throw error;
  }
}
