import { queryTexts } from './database/queries';
import type { StorageContext } from './storageContext';

async function findUnreferencedImages(
  { connection, preferences }: StorageContext,
  fileNames: readonly string[],
): Promise<string[]> {
  const { logoFileName } = await preferences.loadCompany();
  // Photo names have their own table, so the photos of an unreadable unit count as referenced.
  const nonPhotoNames = await connection.read((database) =>
    queryTexts(
      database,
      'SELECT value FROM json_each(?) WHERE value NOT IN (SELECT fileName FROM equipmentPhotos)',
      [JSON.stringify(fileNames)],
    ),
  );
  return nonPhotoNames.filter((fileName) => fileName !== logoFileName);
}

/**
 * Deletes those of `fileNames` (by default, of all stored images) that no record refers to.
 *
 * Never rejects: the write that orphaned the files has committed and must not be reported as
 * failed. Whatever remains is deleted at a later launch.
 */
export async function deleteUnreferencedImages(
  context: StorageContext,
  fileNames?: readonly string[],
): Promise<void> {
  if (fileNames?.length === 0) return;
  try {
    const candidates = fileNames ?? (await context.fileStore.listNames('images'));
    for (const fileName of await findUnreferencedImages(context, candidates)) {
      await context.fileStore.deleteFile('images', fileName);
    }
  } catch {
    // An unreadable company profile also ends here, which keeps its logo.
  }
}
