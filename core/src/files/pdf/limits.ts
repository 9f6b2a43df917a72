import { Unzlib } from 'fflate';

import { MB } from '../../model';
import { FileError } from '../tables';

export const MAX_PAGES = 200;
const MAX_CHARACTERS = 2_000_000;
const MAX_UNPACKED_MEGABYTES = 100;
const MAX_SECONDS = 30;

const past = (limit: string) => new FileError(`This PDF ${limit}. Import one statement at a time.`);

export function checkPageCount(pages: number): void {
  if (pages > MAX_PAGES) throw past(`has more than ${MAX_PAGES} pages`);
}

export function checkStatementCount(statements: number): void {
  if (statements > MAX_PAGES) throw past(`holds more than ${MAX_PAGES} statements`);
}

/** Gives a function that is told of all text as it is read, and throws once reading must stop. */
export function readingAllowance(): (characters: number) => void {
  // eslint-disable-next-line no-restricted-syntax -- a stopwatch: no figure depends on it
  const now = Date.now;
  const deadline = now() + MAX_SECONDS * 1000;
  let left = MAX_CHARACTERS;
  return (characters) => {
    if ((left -= characters) < 0) throw past('has far more text than a statement');
    if (now() > deadline) throw past(`takes more than ${MAX_SECONDS} seconds to read`);
  };
}

function indexOfWord(bytes: Uint8Array, word: string, from: number): number {
  const first = word.charCodeAt(0);
  for (let at = bytes.indexOf(first, from); at !== -1; at = bytes.indexOf(first, at + 1)) {
    let length = 1;
    while (length < word.length && bytes[at + length] === word.charCodeAt(length)) length++;
    if (length === word.length) return at;
  }
  return bytes.length;
}

/** The streams of a PDF, without its pictures, which are never unpacked. */
function* streamsOf(bytes: Uint8Array) {
  for (let from = 0; from < bytes.length;) {
    const start = indexOfWord(bytes, 'stream', from) + 'stream'.length;
    const end = indexOfWord(bytes, 'endstream', start);
    const head = String.fromCharCode(...bytes.subarray(Math.max(from, start - 400), start));
    if (!/\/Subtype\s*\/Image/.test(head)) {
      yield bytes.subarray(start + (bytes[start] === 0x0d ? 2 : 1), end);
    }
    from = end + 'endstream'.length;
  }
}

// One step unpacks to 1,032 times this at most.
const STEP_BYTES = 8192;
const ZLIB_METHOD = 8;

/** Takes a stream in steps, and tells `count` what it unpacks to, however often it was packed. */
function unpacker(count: (bytes: number) => void): (data: Uint8Array) => void {
  let inflater: Unzlib | null | undefined;
  return (data) => {
    for (let at = 0; at < data.length && inflater !== null; at += STEP_BYTES) {
      if (!inflater) {
        const inner = unpacker(count);
        const [method = 0, flags = 0] = data;
        const isPacked = method % 16 === ZLIB_METHOD && (method * 256 + flags) % 31 === 0;
        inflater = isPacked ? new Unzlib((out) => (count(out.length), inner(out))) : null;
      }
      try {
        inflater?.push(data.subarray(at, at + STEP_BYTES));
      } catch (error) {
        if (error instanceof FileError) throw error;
        inflater = null;
      }
    }
  };
}

/** pdf.js unpacks a stream whole, whatever its size, so the sizes are added up beforehand. */
export function checkUnpackedSize(bytes: Uint8Array): void {
  let left = MAX_UNPACKED_MEGABYTES * MB;
  function count(unpacked: number) {
    if ((left -= unpacked) < 0) throw past(`unpacks to more than ${MAX_UNPACKED_MEGABYTES} MB`);
  }
  for (const stream of streamsOf(bytes)) unpacker(count)(stream);
}
