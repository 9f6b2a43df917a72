import { build } from 'esbuild';
import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { fromRoot, ROOT } from './support/run.js';

const { dependencies, optionalDependencies } = JSON.parse(await readFile(fromRoot('package.json')));

/** The root's dependencies are what cannot be bundled: native code, and files read at run time. */
const UNBUNDLED = Object.keys({ ...dependencies, ...optionalDependencies });

// Bundled CommonJS libraries still call `require` for Node's own modules.
const REQUIRE_SHIM = `import { createRequire as createNodeRequire } from 'node:module';
const require = createNodeRequire(import.meta.url);`;

/** Swaps each file in whole, since another server may be starting from this folder. */
async function replaceOutput(outdir, files) {
  await mkdir(outdir, { recursive: true });
  for (const { path, contents } of files) {
    const draft = `${path}.${randomUUID()}.draft`;
    await writeFile(draft, contents);
    await rename(draft, path);
  }
  const current = new Set(files.map(({ path }) => basename(path)));
  for (const name of await readdir(outdir)) {
    if (!name.endsWith('.draft') && !current.has(name))
      await rm(join(outdir, name), { force: true });
  }
}

/**
 * Bundles the backend and gives the path of its command. A bundle starts faster and holds less
 * memory than a tree of modules, and what the source imports lazily stays in a file of its own.
 */
export async function buildBackend(command = 'backend/src/cli.ts', folder = 'backend/dist') {
  const outdir = fromRoot(folder);
  const { outputFiles } = await build({
    absWorkingDir: ROOT,
    entryPoints: { cli: command, thread: 'backend/src/workers/worker-thread.ts' },
    outdir,
    write: false,
    bundle: true,
    splitting: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: UNBUNDLED,
    banner: { js: REQUIRE_SHIM },
    minifyWhitespace: true,
    lineLimit: 200,
    // One accented letter in a licence's text would double the memory that the source takes.
    legalComments: 'linked',
  });
  await replaceOutput(outdir, outputFiles);
  return join(outdir, 'cli.js');
}

if (process.argv[1] === fileURLToPath(import.meta.url)) await buildBackend();
