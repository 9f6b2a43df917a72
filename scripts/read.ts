// Prints what the app's own readers make of files, one JSON line for each.
import { readFile, stat } from 'node:fs/promises';

import { checkFileSize } from '@bookkeeping/core/files/tables';

import type { Reader } from './readers/reader';

const READERS: Record<string, () => Promise<{ read: Reader }>> = {
  invoices: () => import('./readers/invoices'),
  receipt: () => import('./readers/receipt'),
  statement: () => import('./readers/statement'),
  trips: () => import('./readers/trips'),
};

const [kind = '', ...files] = process.argv.slice(2);
const load = Object.hasOwn(READERS, kind) ? READERS[kind] : undefined;

if (!load || files.length === 0) {
  console.error(`Usage: npm run -s read -- ${Object.keys(READERS).join('|')} FILE...`);
  process.exit(2);
}

// npm runs scripts from the root, but the paths were typed in the caller's folder.
process.chdir(process.env.INIT_CWD ?? '.');
const { read } = await load();

for (const file of files) {
  const warn = (message: string) => console.error(`${file}: ${message}`);
  try {
    checkFileSize((await stat(file)).size);
    console.log(JSON.stringify(await read(await readFile(file), warn)));
  } catch (error) {
    const message = error instanceof Error ? error.message : String(error);
    warn(message);
    console.log(JSON.stringify({ error: message }));
    process.exitCode = 1;
  }
}
