import { MAX_NAME_LENGTH } from './commonSchemas';

const COPY_SUFFIX = ' (copy)';

/** Shortens `name` where the suffix would otherwise exceed `MAX_NAME_LENGTH`. */
export function createCopyName(name: string): string {
  return name.slice(0, MAX_NAME_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX;
}
