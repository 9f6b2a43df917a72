// Runs code on Hermes, the phone's JavaScript engine, compiled as it is for the phone.
import { transformAsync } from '@babel/core';
import { build } from 'esbuild';
import { execFile } from 'node:child_process';
import { createHash, randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';

import { offsetChanges } from './time-zones.js';
import { fromRoot } from '../support/run.js';

const CACHE = fromRoot('node_modules/.cache/hermes');
const IS_TEST = /\.test\.ts$|[\\/]testing[\\/].*\.ts$/;
const BUILDS = {
  'linux-x64': 'linux64',
  'darwin-x64': 'osx',
  'darwin-arm64': 'osx',
  'win32-x64': 'win64',
};
const BUILD = BUILDS[`${process.platform}-${process.arch}`];

/** Meta publishes no build for Linux on Arm. */
export const hasHermes = Boolean(BUILD);

export const inRuntime = (name) => fromRoot('scripts/hermes/runtime', name);

/** A phone's Hermes knows `\p{…}`. This one needs Babel to rewrite it, which Babel does in literals. */
const withLiteralPatterns = (source) =>
  source.replace(/new RegExp\(("[^"]*\\p\{[^"]*"),"u"\)/g, (_call, pattern) =>
    String(new RegExp(JSON.parse(pattern), 'u')),
  );

async function compile(filename) {
  const url = JSON.stringify(pathToFileURL(filename));
  // Tests may use Node's Buffer, and the code under test may not.
  const lent = IS_TEST.test(filename) ? `import { Buffer } from 'buffer';` : '';
  const source =
    lent + withLiteralPatterns(readFileSync(filename, 'utf8')).replaceAll('import.meta.url', url);
  const cached = path.join(CACHE, createHash('sha1').update(filename).update(source).digest('hex'));
  if (existsSync(cached)) return readFileSync(cached, 'utf8');

  const { code } = await transformAsync(source, {
    filename,
    configFile: false,
    babelrc: false,
    compact: false,
    sourceType: 'unambiguous',
    presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
    caller: { name: 'metro', platform: 'ios', engine: 'hermes', supportsStaticESM: true },
  });
  writeFileSync(cached, code);
  return code;
}

/** As Metro does, takes a library's file for phones where it has one. */
function nativeTwinOf(file) {
  const twin = file.replace(/(\.browser)?\.js$/, '.native.js');
  return existsSync(twin) ? twin : file;
}

const asForThePhone = {
  name: 'babel-preset-expo',
  setup: ({ onLoad }) =>
    onLoad({ filter: /\.[cm]?[jt]s$/ }, async (file) => ({
      contents: await compile(nativeTwinOf(file.path)),
    })),
};

/** Runs a module's text, whose imports start from the project's root, and gives what it printed. */
export async function runOnHermes(program, alias = {}) {
  mkdirSync(CACHE, { recursive: true });
  const outfile = path.join(CACHE, `${randomUUID()}.js`);
  await build({
    stdin: {
      contents: `import ${JSON.stringify(inRuntime('globals.js'))};\n${program}`,
      resolveDir: fromRoot(),
    },
    outfile,
    bundle: true,
    mainFields: ['react-native', 'browser', 'main'],
    conditions: ['react-native'],
    // For esbuild's own helpers. Hermes gives the turns of a loop one variable between them.
    supported: { 'const-and-let': false, 'dynamic-import': false },
    define: { __DEV__: 'false', global: 'globalThis', ZONES: JSON.stringify(offsetChanges()) },
    alias,
    plugins: [asForThePhone],
    logLevel: 'error',
  });

  const hermes = fromRoot(`node_modules/hermes-engine-cli/${BUILD}-bin/hermes`);
  const options = ['-w', '-O', '-eager', '-Xmicrotask-queue'];
  const { stdout } = await promisify(execFile)(hermes, [...options, outfile], {
    maxBuffer: Infinity,
  });
  rmSync(outfile);
  return stdout;
}
