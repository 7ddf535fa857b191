import { File, type Directory } from 'expo-file-system';

const INVALID_NAME_PATTERN = /^\.{0,2}$|[/\\]/;

/**
 * Refers to the file `name` in a local directory, without touching the disk. The name is encoded
 * here because `new File(directory, name)` leaves `[` and `]`, which Android's URI parser rejects.
 */
export function createChildFile(directory: Directory, name: string): File {
  if (INVALID_NAME_PATTERN.test(name)) {
    throw new RangeError(`name must be one path segment, received "${name}"`);
  }
  return new File(`${directory.uri.replace(/\/$/, '')}/${encodeURIComponent(name)}`);
}
