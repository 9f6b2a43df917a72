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
  /** The file or files that the user chooses in a picker: `{ name, bytes }`. None cancels. */
  fileToPick: undefined,
  /** What the user does in the share sheet: 'send', 'cancel', or 'cancel in the other app'. */
  inShareSheet: 'send',
  /** What the app handed to the share sheet: `{ name, mimeType, bytes }` or `{ message }`. */
  shared: [],
  /** The HTML of each PDF that the app made. */
  printed: [],
  /** The font size that the user has set for the phone, in percent. */
  textZoom: 130,
  notificationsAllowed: true,
  /** What is scheduled to show: `{ date, title, body }`. */
  notifications: [],
  /** Decides how one shows while the app is open. Without it, none does. */
  notificationHandler: null,
  diskIsFull: false,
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
