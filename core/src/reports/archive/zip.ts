import JSZip from 'jszip';

import { sumOf } from '../../model';

export interface ZipEntry {
  path: string;
  /** Text is compressed; photos and PDFs would not shrink. */
  content: string | (() => Promise<Uint8Array>);
}

interface ZipOutput {
  write: (bytes: Uint8Array) => void;
  onProgress: (share: number) => void;
}

const PIECE_BYTES = 2_000_000;
const READ_AHEAD = 4;

/**
 * Writes a ZIP piece by piece. Each file is read while those before it are packed, and then let
 * go, so thousands of photos take the memory of a few.
 */
export function writeZip(entries: readonly ZipEntry[], { write, onProgress }: ZipOutput) {
  return new Promise<void>((resolve, reject) => {
    const zip = new JSZip();
    const readAfter = new Map<string, () => void>();
    const turnAfter = (previous?: ZipEntry) =>
      new Promise<void>((start) => (previous ? readAfter.set(previous.path, start) : start()));

    entries.forEach(({ path, content }, index) => {
      if (typeof content === 'string') return zip.file(path, content, { compression: 'DEFLATE' });
      const bytes = turnAfter(entries[index - READ_AHEAD]).then(content);
      bytes.catch(reject);
      zip.file(path, bytes, { createFolders: false });
    });

    const stream = zip.generateInternalStream({ type: 'uint8array' });
    // The stream has its own hold on each file, which it drops once that is packed.
    for (const { path } of entries) zip.remove(path);

    let chunks: Uint8Array[] = [];
    let held = 0;
    let reported = 0;
    function flush() {
      try {
        write(joined(chunks));
      } catch (error) {
        stream.pause();
        reject(error);
      }
      [chunks, held] = [[], 0];
    }

    stream
      .on('data', (chunk, { currentFile, percent }) => {
        readAfter.get(currentFile ?? '')?.();
        chunks.push(chunk);
        held += chunk.length;
        if (held < PIECE_BYTES) return;
        flush();
        if (percent < reported + 5) return;
        reported = percent;
        onProgress(percent / 100);
      })
      .on('error', reject)
      .on('end', () => {
        flush();
        resolve();
      })
      .resume();
  });
}

function joined(chunks: readonly Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(sumOf(chunks, ({ length }) => length));
  let offset = 0;
  for (const chunk of chunks) {
    whole.set(chunk, offset);
    offset += chunk.length;
  }
  return whole;
}
