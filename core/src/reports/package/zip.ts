import type { ZipWriter } from '../archive';

const READ_TOGETHER = 16;

/** With fflate, since JSZip waits a turn after every 16 KB and takes four times as long in a browser. */
export const writeZipQuickly: ZipWriter = async (entries, { write, onProgress }) => {
  const { Zip, ZipDeflate, ZipPassThrough } = await import('../../files/tables/archive');
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    write(bytes);
  });

  for (let done = 0; done < entries.length; done += READ_TOGETHER) {
    onProgress(done / entries.length);
    const files = entries
      .slice(done, done + READ_TOGETHER)
      .map(async ({ path, content }) =>
        typeof content === 'string'
          ? { file: new ZipDeflate(path), bytes: new TextEncoder().encode(content) }
          : { file: new ZipPassThrough(path), bytes: await content() },
      );
    for (const { file, bytes } of await Promise.all(files)) {
      zip.add(file);
      file.push(bytes, true);
    }
  }
  zip.end();
};
