import { existsSync } from 'node:fs';
import path from 'node:path';

// The headless shell takes a third less work than the whole browser.
const NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

export const onPath = (program) =>
  (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((folder) => path.join(folder, program))
    .find(existsSync);

/** `CHROMIUM_PATH`, or a Chromium on the PATH. Without either, Playwright uses its own. */
export const installedChromium = () => process.env.CHROMIUM_PATH ?? NAMES.map(onPath).find(Boolean);
