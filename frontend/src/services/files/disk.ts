import './text-decoder';

import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileContent } from './types';

export const readUri = (uri: string): Promise<Uint8Array> => new File(uri).bytes();

/** Hands a file to the user: the share sheet on a phone, a download on the web. */
export async function shareFile({ name, type, bytes }: FileContent): Promise<void> {
  const file = new File(Paths.cache, name.replace(/[^\w.-]+/g, '-'));
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: type, dialogTitle: name });
}
