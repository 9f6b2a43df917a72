import JSZip from 'jszip';

import type { ArchivePorts, OpenZip, ZipEntry } from '../archive';

const READ_AHEAD = 4;

interface Listed {
  path: string;
  content: ZipEntry['content'] | (() => Promise<Uint8Array>);
}

/** JSZip needs every name before it starts, so a stored file is only listed, and read again later. */
export const openZip: OpenZip = async (ports) => {
  const entries: Listed[] = [];
  const readerOf = (key: string) => async () => (await ports.readFile(key)).bytes;
  return {
    add: ({ path, content, key }) => entries.push({ path, content: key ? readerOf(key) : content }),
    end: () => pack(entries, ports),
  };
};

/**
 * Each file is read while those before it are packed, and then let go, so thousands of photos take
 * the memory of a few.
 */
function pack(entries: readonly Listed[], { write, onProgress }: ArchivePorts) {
  return new Promise<void>((resolve, reject) => {
    const zip = new JSZip();
    const readAfter = new Map<string, () => void>();
    const turnAfter = (previous?: Listed) =>
      new Promise<void>((start) => (previous ? readAfter.set(previous.path, start) : start()));

    entries.forEach(({ path, content }, index) => {
      if (typeof content !== 'function') return zip.file(path, content, { compression: 'DEFLATE' });
      const bytes = turnAfter(entries[index - READ_AHEAD]).then(content);
      bytes.catch(reject);
      zip.file(path, bytes, { createFolders: false });
    });

    const stream = zip.generateInternalStream({ type: 'uint8array' });
    // The stream has its own hold on each file, which it drops once that is packed.
    for (const { path } of entries) zip.remove(path);

    let reported = 0;
    stream
      .on('data', (chunk, { currentFile, percent }) => {
        readAfter.get(currentFile ?? '')?.();
        try {
          write(chunk);
        } catch (error) {
          stream.pause();
          reject(error);
        }
        if (percent < reported + 5) return;
        reported = percent;
        onProgress?.({ stage: 'packing', share: percent / 100 });
      })
      .on('error', reject)
      .on('end', resolve)
      .resume();
  });
}
