import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { pressControl } from './preview';

/** Presses the control that hands a file over, and returns the download as a file to pick. */
export async function downloadFile(page: Page, label: string) {
  const downloading = page.waitForEvent('download');
  await pressControl(page, label);
  const download = await downloading;
  const buffer = await readFile(await download.path());
  return { name: download.suggestedFilename(), mimeType: 'application/octet-stream', buffer };
}

/** Presses the control that opens the document picker, and picks `file`. */
export async function pickFile(
  page: Page,
  label: string | RegExp,
  file: Awaited<ReturnType<typeof downloadFile>>,
) {
  const choosing = page.waitForEvent('filechooser');
  await pressControl(page, label);
  await (await choosing).setFiles(file);
}
