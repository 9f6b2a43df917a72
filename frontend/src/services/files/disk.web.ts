import type { FileContent, ShareAsWritten, ShareOutcome } from './types';

const DOWNLOAD_START_MS = 60_000;

export const readUri = async (uri: string): Promise<Uint8Array> =>
  new Uint8Array(await (await fetch(uri)).arrayBuffer());

export const shareAsWritten: ShareAsWritten = async ({ name, type }, writeAll) => {
  // A browser moves blobs to disk as they grow, which it cannot do with arrays.
  const parts: Blob[] = [];
  const result = await writeAll((bytes) => parts.push(new Blob([bytes as BlobPart])));

  const href = URL.createObjectURL(new Blob(parts, { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  return result;
};

export const sendFile = ({ bytes, ...about }: FileContent) =>
  shareAsWritten<ShareOutcome>(about, async (write) => {
    write(bytes);
    return 'shared';
  });

/** A browser keeps no copies of what was picked, and downloads are the user's own. */
export function eraseTemporaryFiles() {}
