// A ZIP of documents, and of the stored files that they name.
import { inPieces } from './pieces';
import type { StoredFile } from './stored-files';
import { sumOf } from '../../model';

export * from './stored-files';

export interface ZipEntry {
  path: string;
  /** Text is compressed; photos and PDFs would not shrink. */
  content: string | (() => Promise<Uint8Array>);
}

export interface ZipOutput {
  write: (bytes: Uint8Array) => void;
  onProgress: (share: number) => void;
}

export type ZipWriter = (entries: readonly ZipEntry[], output: ZipOutput) => Promise<void>;

export interface ArchiveProgress {
  stage: 'collecting' | 'writing' | 'packing';
  /** From 0 to 1, within the stage. */
  share: number;
}

export interface ArchivePorts {
  /** It is called twice for each file, so it should keep what it downloads. */
  readFile: (key: string) => Promise<{ bytes: Uint8Array; type: string }>;
  /** Takes the ZIP, piece by piece. */
  write: (bytes: Uint8Array) => void;
  /** It is awaited before the documents are made, so that a screen can draw. */
  onProgress?: (progress: ArchiveProgress) => unknown;
}

/** By its key, where each file that could be had lies. */
export type FilePaths = ReadonlyMap<string, string>;

export interface ArchiveContents {
  included: number;
  missing: string[];
}

const PARALLEL_READS = 6;
// A ZIP counts bytes in 32 bits and files in 16. This leaves room for the documents.
const MAX_BYTES = 4_000_000_000;
const MAX_FILES = 65_000;

/** A file that cannot be had is named, and stops nothing. */
export async function writeArchive(
  files: readonly StoredFile[],
  documentsFor: (paths: FilePaths) => ZipEntry[] | Promise<ZipEntry[]>,
  writeZip: ZipWriter,
  ports: ArchivePorts,
): Promise<ArchiveContents> {
  const { readFile, write, onProgress } = ports;
  const found = await collect(files, ports);
  if (found.length > MAX_FILES || sumOf(found, ({ size }) => size) > MAX_BYTES) {
    throw new Error('One ZIP holds at most 4 GB and 65,000 files, and your files are more.');
  }

  await onProgress?.({ stage: 'writing', share: 0 });
  const paths = new Map(found.map(({ key, path }) => [key, path]));
  const missing = files.filter(({ key }) => !paths.has(key ?? '')).map((file) => file.description);
  const entries: ZipEntry[] = [
    ...(await documentsFor(paths)),
    ...found.map(({ key, path }) => ({ path, content: async () => (await readFile(key)).bytes })),
  ];
  if (missing.length > 0)
    entries.push({ path: 'missing-files.txt', content: missing.join('\r\n') });

  const pieces = inPieces(write);
  await writeZip(entries, {
    write: pieces.add,
    onProgress: (share) => onProgress?.({ stage: 'packing', share }),
  });
  pieces.flush();
  return { included: found.length, missing };
}

/** Finds out which files can be had, since the documents name them. It holds on to none of them. */
async function collect(files: readonly StoredFile[], { readFile, onProgress }: ArchivePorts) {
  const found: { key: string; path: string; size: number }[] = [];
  const waiting = [...files].reverse();
  // Once for each twentieth is all that a bar needs.
  const step = Math.ceil(files.length / 20);
  let done = 0;

  async function readWaiting() {
    for (let next = waiting.pop(); next; next = waiting.pop()) {
      const { key, stem } = next;
      const file = key && (await readFile(key).catch(() => null));
      if (key && file)
        found.push({ key, path: `${stem}.${extensionOf(file)}`, size: file.bytes.length });
      if (++done % step === 0) onProgress?.({ stage: 'collecting', share: done / files.length });
    }
  }
  await Promise.all(Array.from({ length: PARALLEL_READS }, readWaiting));
  return found;
}

const extensionOf = ({ type }: { type: string }) =>
  /\/(\w+)/.exec(type.replace('jpeg', 'jpg'))?.[1] ?? 'bin';
