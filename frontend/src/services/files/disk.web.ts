import type { FileContent } from './types';

const DOWNLOAD_START_MS = 60_000;

export const readUri = async (uri: string): Promise<Uint8Array> =>
  new Uint8Array(await (await fetch(uri)).arrayBuffer());

export async function shareFile({ name, type, bytes }: FileContent): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes as BlobPart], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}
