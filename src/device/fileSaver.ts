import { Directory, File, Paths } from 'expo-file-system';

import type { FileSaver } from '../services/FileSaver';
import { createChildFile } from './createChildFile';
import { hasErrorCode } from './hasErrorCode';

const IOS_CANCEL_CODE = 'ERR_FILE_PICKING_CANCELLED';
const ANDROID_CANCEL_CODE = 'ERR_PICKER_CANCELLED';
const ANDROID_NAME_CONFLICT_CODE = 'ERR_DESTINATION_ALREADY_EXISTS';

/** Resolves to null when the user cancels. */
async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (hasErrorCode(error, IOS_CANCEL_CODE) || hasErrorCode(error, ANDROID_CANCEL_CODE)) {
      return null;
    }
    throw error;
  }
}

/** "Report.pdf" for copy 1, "Report (2).pdf" for copy 2. */
function getNumberedName(file: File, copyNumber: number): string {
  if (copyNumber === 1) return file.name;
  const stem = file.name.slice(0, file.name.length - file.extension.length);
  return `${stem} (${copyNumber})${file.extension}`;
}

/** A copy into a `content://` directory takes its source's name, so the source is renamed first. */
async function copyWithName(source: File, directory: Directory, name: string): Promise<void> {
  if (name === source.name) return source.copy(directory);
  const renamedSource = createChildFile(Paths.cache, name);
  await source.copy(renamedSource, { overwrite: true });
  try {
    await renamedSource.copy(directory);
  } finally {
    renamedSource.delete();
  }
}

async function copyWithUnusedName(source: File, directory: Directory): Promise<void> {
  const listedNames = new Set(directory.list().map((entry) => entry.name));
  for (let copyNumber = 1; ; copyNumber += 1) {
    const name = getNumberedName(source, copyNumber);
    if (listedNames.has(name)) continue;
    try {
      return await copyWithName(source, directory, name);
    } catch (error) {
      // Some Android document providers list opaque ids, so only the copy reveals a conflict.
      if (!hasErrorCode(error, ANDROID_NAME_CONFLICT_CODE)) throw error;
    }
  }
}

export const fileSaver: FileSaver = {
  async saveFiles(files) {
    const directory = await pickDirectory();
    if (!directory) return 'cancelled';
    for (const { uri } of files) await copyWithUnusedName(new File(uri), directory);
    return 'saved';
  },
};
