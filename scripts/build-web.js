// Builds the web client into frontend/dist, unless nothing that it is made from has changed.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { relative } from 'node:path';

import { filesAt } from './support/files.js';
import { EXPO_ENV, fromRoot, ROOT, runQuietly } from './support/run.js';
import { compress } from './web/compress.js';
import { checkFirstDownload } from './web/first-download.js';
import { subsetIcons } from './web/icons.js';
import { addServiceWorker } from './web/service-worker.js';
import { addTextRecognition } from './web/text-recognition.js';

const OUTPUT = fromRoot('frontend/dist');
const FINGERPRINT = fromRoot('frontend/dist/.fingerprint');

const SOURCES = [
  'package-lock.json',
  'core/src',
  'scripts/web',
  ...readdirSync(fromRoot('frontend'))
    .filter((name) => /^(app|src|public)$|config|^app\./.test(name))
    .map((name) => `frontend/${name}`),
];

function fingerprint() {
  const hash = createHash('sha256').update(`${process.env.API_URL} ${process.env.STAND_INS}`);
  for (const file of SOURCES.flatMap((source) => filesAt(fromRoot(source)))) {
    const name = relative(ROOT, file);
    if (!/\.test\.|fixtures/.test(name)) hash.update(name).update(readFileSync(file));
  }
  return hash.digest('hex');
}

const wanted = fingerprint();
if (!existsSync(FINGERPRINT) || readFileSync(FINGERPRINT, 'utf8') !== wanted) {
  console.log('Building the web client. The first time takes a minute or two.');
  const env = { ...EXPO_ENV, ICON_SUBSET: await subsetIcons() };
  runQuietly('npx expo export --platform web', { cwd: 'frontend', env });
  await addTextRecognition(OUTPUT);
  await addServiceWorker(OUTPUT);
  await compress(OUTPUT);
  checkFirstDownload(OUTPUT);
  writeFileSync(FINGERPRINT, wanted);
}
