import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';

import { filesAt } from '../support/files.js';
import { fromRoot } from '../support/run.js';

const FOLDER = fromRoot('frontend/icon-subset');
const PACKAGE = '@expo/vector-icons/build/vendor/react-native-vector-icons';

const readPackaged = (file) => readFileSync(new URL(import.meta.resolve(`${PACKAGE}/${file}`)));

/**
 * Writes an icon font and glyph map with only the icons in use, and gives their folder. As Tailwind
 * does with classes, it keeps every name that stands whole in a string in the source.
 */
export async function subsetIcons() {
  const strings = new Set(
    filesAt(fromRoot('frontend/src')).flatMap(
      (file) => readFileSync(file, 'utf8').match(/(?<=['"])[a-z\d-]+(?=['"])/g) ?? [],
    ),
  );
  const glyphs = Object.entries(JSON.parse(readPackaged('glyphmaps/Ionicons.json')));
  const used = Object.fromEntries(glyphs.filter(([name]) => strings.has(name)));
  const characters = String.fromCodePoint(...Object.values(used));

  mkdirSync(FOLDER, { recursive: true });
  writeFileSync(path.join(FOLDER, 'Ionicons.json'), JSON.stringify(used));
  writeFileSync(
    path.join(FOLDER, 'Ionicons.ttf'),
    await subsetFont(readPackaged('Fonts/Ionicons.ttf'), characters),
  );
  return FOLDER;
}
