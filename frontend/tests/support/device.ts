import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const root = mkdtempSync(path.join(tmpdir(), 'bookkeeping-phone-'));

/** What the phone holds outside the app. The stand-ins for native modules read and write this. */
export const device = {
  server: '',
  online: true,
  keychain: new Map<string, string>(),
  networkListeners: new Set<(state) => void>(),
  /** What the app handed to the share sheet: `{ name, mimeType, bytes }`. */
  shared: [],
  /** The HTML of each PDF that the app made. */
  printed: [],
  /** What the next document or photo picker returns; without it, the user cancels. */
  fileToPick: undefined,
  folder(name: string) {
    mkdirSync(path.join(root, name), { recursive: true });
    return path.join(root, name);
  },
};

export function eraseDevice() {
  Object.assign(device, { online: true, shared: [], printed: [], fileToPick: undefined });
  device.keychain.clear();
  rmSync(root, { recursive: true, force: true });
}
