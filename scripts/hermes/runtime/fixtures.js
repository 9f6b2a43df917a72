// Stands in for node:fs, over the fixtures that were built into the program, a byte to a character.
/* global FIXTURES */
import { Buffer } from 'buffer';

export function readFileSync(url, encoding) {
  const stored = FIXTURES[url];
  if (stored === undefined) throw new Error(`No fixture at ${url}`);
  const bytes = Buffer.from(stored, 'latin1');
  return encoding ? bytes.toString(encoding) : bytes;
}

export function readdirSync(url) {
  const folder = String(url).replace(/\/?$/, '/');
  const inside = Object.keys(FIXTURES).filter((file) => file.startsWith(folder));
  return [...new Set(inside.map((file) => file.slice(folder.length).split('/')[0]))];
}
