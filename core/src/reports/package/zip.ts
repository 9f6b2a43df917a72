import type { OpenZip } from '../archive';

/** Packs each entry as it comes. JSZip cannot, and takes four times as long in a browser. */
export const openZip: OpenZip = async ({ write }) => {
  const { Zip, ZipDeflate, ZipPassThrough } = await import('../../files/tables/archive');
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    write(bytes);
  });
  return {
    add({ path, content }) {
      const isText = typeof content === 'string';
      const file = isText ? new ZipDeflate(path) : new ZipPassThrough(path);
      zip.add(file);
      file.push(isText ? new TextEncoder().encode(content) : content, true);
    },
    end: async () => zip.end(),
  };
};
