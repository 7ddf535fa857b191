import type { FileStore, FileWriter } from '../../services/FileStore';

/** Lets `write` fill `fileName` in `exports`, and deletes the file when that fails. */
export async function streamExportFile<T>(
  fileStore: FileStore,
  fileName: string,
  write: (writer: FileWriter) => Promise<T>,
): Promise<T> {
  const writer = await fileStore.createWriter('exports', fileName);
  try {
    return await write(writer).finally(() => writer.close());
  } catch (error) {
    // A partial file may be what filled the disk.
    await fileStore.deleteFile('exports', fileName);
    throw error;
  }
}
