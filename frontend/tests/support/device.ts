import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const root = mkdtempSync(path.join(tmpdir(), 'bookkeeping-phone-'));

const newPhone = () => ({
  online: true,
  keychain: new Map<string, string>(),
  cameraAllowed: true,
  /** The settings that the app was built with. */
  extra: {},
  /** The bytes of the next photo. */
  inViewfinder: undefined,
  /** What the next document or photo picker returns; without it, the user cancels. */
  fileToPick: undefined,
  /** What the app handed to the share sheet: `{ name, mimeType, bytes }`. */
  shared: [],
  /** The HTML of each PDF that the app made. */
  printed: [],
});

/** What the phone holds outside the app. The stand-ins for native modules read and write this. */
export const device = {
  ...newPhone(),
  server: '',
  networkListeners: new Set<(state) => void>(),
  folder(name: string) {
    mkdirSync(path.join(root, name), { recursive: true });
    return path.join(root, name);
  },
  /** The content of every file under a folder. */
  filesIn: (name: string) =>
    readdirSync(device.folder(name), { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => readFileSync(path.join(entry.parentPath, entry.name))),
};

export function eraseDevice() {
  Object.assign(device, newPhone());
  rmSync(root, { recursive: true, force: true });
}
