import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

/** Every file at or below a path, in a steady order. */
export function filesAt(location) {
  if (statSync(location).isFile()) return [location];
  return readdirSync(location, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .sort();
}
