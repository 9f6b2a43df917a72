// npm run test:hermes -- [PATH...]: core's tests on Hermes, but for those named x.node.test.ts.
import { readFileSync } from 'node:fs';
import { relative } from 'node:path';
import { pathToFileURL } from 'node:url';

import { hasHermes, inRuntime, runOnHermes } from './engine.js';
import { filesAt } from '../support/files.js';
import { fromRoot, ROOT } from '../support/run.js';

if (!hasHermes) {
  console.log('Skipped: Hermes has no build for this kind of machine.');
  process.exit();
}

const wanted = process.argv.length > 2 ? process.argv.slice(2) : [''];
const files = filesAt(fromRoot('core/src'));
const quoted = JSON.stringify;

const tests = files
  .filter((file) => /(?<!\.node)\.test\.ts$/.test(file))
  .filter((file) => wanted.some((part) => file.includes(part)))
  .map((file) => `${quoted(relative(ROOT, file))}: () => require(${quoted(file)})`);
const fixtures = files
  .filter((file) => file.includes('fixtures'))
  .map((file) => `${quoted(pathToFileURL(file))}: ${quoted(readFileSync(file, 'latin1'))}`);

const report = await runOnHermes(
  `import { runFiles } from 'vitest';
   require('./core/src/testing/seed-properties');
   globalThis.FIXTURES = { ${fixtures} };
   runFiles({ ${tests} });`,
  {
    vitest: inRuntime('vitest.js'),
    'fast-check': inRuntime('fast-check.js'),
    'node:fs': inRuntime('fixtures.js'),
  },
);
console.log(report.trimEnd());
// Hermes exits with 0 whatever happens in a promise, so only the last line shows that all ran.
process.exitCode = /hermes: [1-9]\d* passed, 0 failed\s*$/.test(report) ? 0 : 1;
