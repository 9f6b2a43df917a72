import { sheetsOf } from './sheets';
import { storedFiles, type StoredFile } from './stored-files';
import { writeZip, type ZipEntry } from './zip';
import { withLedger } from '../../books';
import { toCsv } from '../../documents';
import { sumOf, type Books } from '../../model';
import type { TaxTables } from '../../tax/tables';

export interface ExportProgress {
  stage: 'collecting' | 'packing';
  /** From 0 to 1, within the stage. */
  share: number;
}

interface ExportOptions {
  books: Books;
  tables: TaxTables;
  /** It is called twice for each file, so it should keep what it downloads. */
  readFile: (key: string) => Promise<{ bytes: Uint8Array; type: string }>;
  /** Takes the ZIP, piece by piece. */
  write: (bytes: Uint8Array) => void;
  onProgress?: (progress: ExportProgress) => void;
}

const PARALLEL_READS = 6;
// A ZIP counts bytes in 32 bits and files in 16. This leaves room for the sheets.
const MAX_BYTES = 4_000_000_000;
const MAX_FILES = 65_000;

/** Everything the user has, as a ZIP. A file that cannot be had is named, and stops nothing. */
export async function exportAllData(options: ExportOptions) {
  const { tables, readFile, write, onProgress } = options;
  const books = withLedger(options.books);
  const files = storedFiles(books);
  const found = await collect(files, options);
  if (found.length > MAX_FILES || sumOf(found, ({ size }) => size) > MAX_BYTES) {
    throw new Error('One ZIP holds at most 4 GB and 65,000 files, and your files are more.');
  }

  const paths = new Map(found.map(({ key, path }) => [key, path]));
  const missing = files.filter(({ key }) => !paths.has(key)).map((file) => file.description);
  const entries: ZipEntry[] = [
    ...sheetsOf(books, tables, paths).map(([name, cells]) => ({
      path: `${name}.csv`,
      content: toCsv(cells),
    })),
    ...found.map(({ key, path }) => ({ path, content: async () => (await readFile(key)).bytes })),
  ];
  if (missing.length > 0)
    entries.push({ path: 'missing-files.txt', content: missing.join('\r\n') });

  await writeZip(entries, {
    write,
    onProgress: (share) => onProgress?.({ stage: 'packing', share }),
  });
  return { included: found.length, missing };
}

/** Finds out which files can be had, since the sheets name them. It holds on to none of them. */
async function collect(files: readonly StoredFile[], { readFile, onProgress }: ExportOptions) {
  const found: { key: string; path: string; size: number }[] = [];
  const waiting = [...files].reverse();
  // Once for each percent is all that a bar can show.
  const step = Math.ceil(files.length / 100);
  let done = 0;

  async function readWaiting() {
    for (let next = waiting.pop(); next; next = waiting.pop()) {
      const { key, stem } = next;
      const file = await readFile(key).catch(() => null);
      if (file) found.push({ key, path: `${stem}.${extensionOf(file)}`, size: file.bytes.length });
      if (++done % step === 0) onProgress?.({ stage: 'collecting', share: done / files.length });
    }
  }
  await Promise.all(Array.from({ length: PARALLEL_READS }, readWaiting));
  return found;
}

const extensionOf = ({ type }: { type: string }) =>
  /\/(\w+)/.exec(type.replace('jpeg', 'jpg'))?.[1] ?? 'bin';
