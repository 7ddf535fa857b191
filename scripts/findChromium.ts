import { existsSync } from 'node:fs';
import path from 'node:path';

const executableNames = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

/** Returns `CHROMIUM_PATH`, or else the first Chromium on `PATH`. */
export function findChromium(): string {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = executableNames.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error(`PATH has none of ${executableNames.join(', ')}; set CHROMIUM_PATH`);
  }
  return executablePath;
}
