import { createHash, createHmac, randomBytes, subtle, type webcrypto } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, readFile } from 'node:fs/promises';

import { hasCode, SetupError } from '../../errors';
import { dataPaths, withDraft } from '../../files';

const KEY_BYTES = 32;

export interface SigningKey {
  forTokens: webcrypto.CryptoKey;
  /** A keyed hash, for values too guessable to store under a plain one. */
  hash(...parts: string[]): string;
}

export const sha256 = (content: Uint8Array | string) =>
  createHash('sha256').update(content).digest('hex');

/** A link never replaces a file, so two backends that start at once end up with the same key. */
const generateKey = (dataDir: string, path: string) =>
  withDraft(dataDir, randomBytes(KEY_BYTES), (draft) => link(draft, path)).catch((error) => {
    if (!hasCode(error, 'EEXIST')) throw error;
  });

/** Reads the data folder's key, which the first start generates. */
export async function loadSigningKey(dataDir: string): Promise<SigningKey> {
  const path = dataPaths(dataDir).signingKey;
  if (!existsSync(path)) await generateKey(dataDir, path);
  const secret = await readFile(path);
  if (secret.length < KEY_BYTES) {
    throw new SetupError(`${path} is damaged. Delete it, and a new key will be made.`);
  }
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  return {
    forTokens: await subtle.importKey('raw', secret, algorithm, false, ['sign', 'verify']),
    hash: (...parts) => createHmac('sha256', secret).update(JSON.stringify(parts)).digest('hex'),
  };
}
