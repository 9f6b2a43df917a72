import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { filesAt } from '../support/files.js';

const LIMIT_KB = 700;

/** What Home fetches although the page does not name it: the icons and the states' tax tables. */
const FETCHED_BY_HOME = /^(index\.html|Ionicons\.|bundled-states-)/;

/** Fails if a first visit has to fetch too much, with Brotli, before Home can show. */
export function checkFirstDownload(folder) {
  const page = readFileSync(path.join(folder, 'index.html'), 'utf8');
  const isNeeded = (name) => page.includes(`/${name}"`) || FETCHED_BY_HOME.test(name);
  const bytes = filesAt(folder)
    .filter((file) => file.endsWith('.br') && isNeeded(path.basename(file, '.br')))
    .reduce((sum, file) => sum + statSync(file).size, 0);

  const size = `The first download is ${Math.round(bytes / 1000)} KB`;
  if (bytes >= LIMIT_KB * 1000) {
    throw new Error(`${size}, and must stay under ${LIMIT_KB}. See docs/architecture.md.`);
  }
  console.log(`${size}.`);
}
