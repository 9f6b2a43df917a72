import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { button } from './page';

export const csvFile = (content: string) => ({
  name: 'march.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(content),
});

/** Presses a button, and answers the file dialog that it opens with a path or a file. */
export async function upload(page: Page, name: string, file) {
  const [dialog] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, name).click(),
  ]);
  await dialog.setFiles(file);
}

/** Presses a button, and gives the file that it downloads. */
export async function download(page: Page, name: string | RegExp) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  const bytes = await readFile(await file.path());
  return { name: file.suggestedFilename(), bytes, text: String(bytes) };
}
