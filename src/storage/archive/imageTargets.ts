import type { Equipment } from '../../domain/equipment';
import type { FileStore } from '../../services/FileStore';
import type { ArchivedPreferences } from './archiveFormat';
import { calculateCrc32, formatCrc32 } from './checksum';
import type { ZipEntry } from './zipReader';

/** Maps the name of each archived image to its name in app storage. */
export type StoredImageNames = ReadonlyMap<string, string>;

/** Leaves room for a CRC prefix within the length that `storedFileNameSchema` allows. */
const RENAMED_SUFFIX_LENGTH = 64;

export interface ImageTarget {
  storedName: string;
  isStored: boolean;
}

/**
 * Decides where an archived image belongs. It never replaces a different stored image, and its
 * new name follows from its content, so a second import finds it again.
 */
export async function findImageTarget(
  fileStore: FileStore,
  fileName: string,
  entry: ZipEntry,
): Promise<ImageTarget> {
  if (!(await fileStore.hasFile('images', fileName))) {
    return { storedName: fileName, isStored: false };
  }
  const storedBytes = await fileStore.readBytes(fileStore.getUri('images', fileName));
  if (calculateCrc32(storedBytes) === entry.crc32) return { storedName: fileName, isStored: true };

  const storedName = `${formatCrc32(entry.crc32)}-${fileName.slice(-RENAMED_SUFFIX_LENGTH)}`;
  return { storedName, isStored: await fileStore.hasFile('images', storedName) };
}

export function renamePhotos(unit: Equipment, storedNames: StoredImageNames): Equipment {
  return {
    ...unit,
    photoFileNames: unit.photoFileNames.map((name) => storedNames.get(name) ?? name),
  };
}

export function renameLogo(
  preferences: ArchivedPreferences,
  storedNames: StoredImageNames,
): ArchivedPreferences {
  const { company } = preferences;
  if (!company?.logoFileName) return preferences;
  const logoFileName = storedNames.get(company.logoFileName) ?? company.logoFileName;
  return { ...preferences, company: { ...company, logoFileName } };
}
