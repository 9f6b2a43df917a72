// A ZIP of documents, and of the stored files that they name.
import { inPieces } from './pieces';
import type { StoredFile } from './stored-files';

export * from './stored-files';

export interface ZipEntry {
  path: string;
  /** Text is compressed; photos and PDFs would not shrink. */
  content: string | Uint8Array;
  /** A stored file's, by which it can be read again. */
  key?: string;
}

interface Zip {
  add(entry: ZipEntry): void;
  end(): Promise<void>;
}

export type OpenZip = (ports: ArchivePorts) => Promise<Zip>;

export interface ArchiveProgress {
  stage: 'collecting' | 'writing' | 'packing';
  /** From 0 to 1, within the stage. */
  share: number;
}

export interface ArchivePorts {
  /** It may be called twice for a file, so it should keep what it downloads. */
  readFile: (key: string) => Promise<{ bytes: Uint8Array; type: string }>;
  /** Takes the ZIP, piece by piece. A piece is overwritten once the call has returned. */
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
const TOO_MUCH = 'One ZIP holds at most 4 GB and 65,000 files, and your files are more.';

/** A file that cannot be had is named, and stops nothing. */
export async function writeArchive(
  files: readonly StoredFile[],
  documentsFor: (paths: FilePaths) => ZipEntry[] | Promise<ZipEntry[]>,
  openZip: OpenZip,
  ports: ArchivePorts,
): Promise<ArchiveContents> {
  const pieces = inPieces(ports.write);
  const zip = await openZip({ ...ports, write: pieces.add });
  // The files come first, since the documents name those that could be had.
  const paths = await collect(files, zip, ports);
  const missing = files.filter(({ key }) => !paths.has(key ?? '')).map((file) => file.description);

  await ports.onProgress?.({ stage: 'writing', share: 0 });
  for (const document of await documentsFor(paths)) zip.add(document);
  if (missing.length > 0) zip.add({ path: 'missing-files.txt', content: missing.join('\r\n') });

  await zip.end();
  pieces.flush();
  return { included: paths.size, missing };
}

/** Reads a few files at a time into the ZIP, and holds on to none. */
async function collect(files: readonly StoredFile[], zip: Zip, ports: ArchivePorts) {
  const paths = new Map<string, string>();
  const waiting = [...files].reverse();
  // Once for each twentieth is all that a bar needs.
  const step = Math.ceil(files.length / 20);
  let [done, size, hasEnded] = [0, 0, false];

  async function readWaiting() {
    for (let next = waiting.pop(); next; next = waiting.pop()) {
      const { key, stem } = next;
      const file = key && (await ports.readFile(key).catch(() => null));
      if (hasEnded) return;
      if (key && file) {
        const path = `${stem}.${extensionOf(file)}`;
        paths.set(key, path);
        size += file.bytes.length;
        if (paths.size > MAX_FILES || size > MAX_BYTES) throw new Error(TOO_MUCH);
        zip.add({ path, content: file.bytes, key });
      }
      if (++done % step === 0)
        ports.onProgress?.({ stage: 'collecting', share: done / files.length });
    }
  }
  const readers = Array.from({ length: PARALLEL_READS }, readWaiting);
  await Promise.all(readers).finally(() => (hasEnded = true));
  return paths;
}

const extensionOf = ({ type }: { type: string }) =>
  /\/(\w+)/.exec(type.replace('jpeg', 'jpg'))?.[1] ?? 'bin';
