// The part of expo-file-system that the app uses, on a real folder.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { device } from '../device';

class Location {
  constructor(...parts) {
    this.path = path.join(...parts.map((part) => part.path ?? part.replace('file://', '')));
    this.uri = `file://${this.path}`;
    this.name = path.basename(this.path);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Location {
  create({ idempotent, intermediates } = {}) {
    if (!(idempotent && this.exists)) fs.mkdirSync(this.path, { recursive: intermediates });
  }
}

export class File extends Location {
  get size() {
    return fs.statSync(this.path).size;
  }

  create({ overwrite, intermediates } = {}) {
    if (intermediates) fs.mkdirSync(path.dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }

  write(content) {
    fs.writeFileSync(this.path, content);
  }

  open() {
    const descriptor = fs.openSync(this.path, 'r+');
    return {
      writeBytes: (bytes) => void fs.writeSync(descriptor, bytes),
      close: () => fs.closeSync(descriptor),
    };
  }

  bytes = async () => new Uint8Array(fs.readFileSync(this.path));
}

export const Paths = {
  get cache() {
    return new Directory(device.folder('cache'));
  },
  get document() {
    return new Directory(device.folder('documents'));
  },
};

/** Expo's modules hand over a copy, under a name of their own, in a folder of the cache. */
export function cacheFile(folder, content, extension = '') {
  const file = new File(Paths.cache, folder, randomUUID() + extension);
  file.create({ intermediates: true });
  file.write(content);
  return file;
}
