// Fails if imports run in a circle, between files or between modules. Imports of types count too.
import { readFileSync } from 'node:fs';
import { posix } from 'node:path';
import ts from 'typescript';

const SOURCES = ['core/src', 'backend/src', 'frontend/src'];
const TESTS = /\.test\.|\/testing\//;
const FEATURE = /^frontend\/src\/features\/[^/]+/;
const ENDINGS = ['', '/index'].flatMap((file) =>
  ['', '.web', '.ios'].flatMap((platform) => [`${file}${platform}.ts`, `${file}${platform}.tsx`]),
);
/** A PDF is one of a statement's formats. It has an index of its own because receipts use its text. */
const PART_OF = { 'core/src/files/pdf': 'core/src/files/statements' };

const files = new Set(
  SOURCES.flatMap((folder) => ts.sys.readDirectory(folder, ['.ts', '.tsx'])).filter(
    (file) => !TESTS.test(file),
  ),
);

function importsOf(file) {
  return ts.preProcessFile(readFileSync(file, 'utf8')).importedFiles.flatMap(({ fileName }) => {
    const path = fileName.startsWith('.')
      ? posix.join(posix.dirname(file), fileName)
      : fileName.replace(/^@\//, 'frontend/src/').replace(/^@bookkeeping\/core\//, 'core/src/');
    return ENDINGS.map((ending) => path + ending).filter((to) => to !== file && files.has(to));
  });
}

/** A module is a feature, or a folder of core that has an index. */
function moduleOf(path) {
  if (!path.startsWith('core/src/')) return FEATURE.exec(path)?.[0];
  return files.has(`${path}/index.ts`) ? (PART_OF[path] ?? path) : moduleOf(posix.dirname(path));
}

const holds = (outer, inner) => `${inner}/`.startsWith(`${outer}/`);

function cyclesIn(links) {
  const next = new Map();
  for (const [from, to] of links) next.set(from, (next.get(from) ?? new Set()).add(to));
  const seen = new Set();
  function visit(node, trail) {
    if (trail.includes(node)) return [[...trail.slice(trail.indexOf(node)), node]];
    if (seen.has(node)) return [];
    seen.add(node);
    return [...(next.get(node) ?? [])].flatMap((to) => visit(to, [...trail, node]));
  }
  return [...next.keys()].flatMap((node) => visit(node, []));
}

const betweenFiles = [...files].flatMap((from) => importsOf(from).map((to) => [from, to]));
const betweenModules = betweenFiles
  .map((link) => link.map(moduleOf))
  .filter(([from, to]) => from && to && !holds(from, to) && !holds(to, from));

for (const cycle of [...cyclesIn(betweenFiles), ...cyclesIn(betweenModules)]) {
  console.error(`These import each other in a circle:\n  ${cycle.join('\n  ')}`);
  process.exitCode = 1;
}
