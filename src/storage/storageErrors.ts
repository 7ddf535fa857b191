export type RecordKind = 'project' | 'equipment' | 'preference';

/** The database has migrations that this release does not know. It is left unchanged. */
export class NewerDatabaseError extends Error {
  override name = 'NewerDatabaseError';

  constructor(storedVersion: number, supportedVersion: number) {
    super(`user_version must be <= ${supportedVersion}, received ${storedVersion}`);
  }
}

/** A stored record fails its schema. It stays stored, and other records are not affected. */
export class UnreadableRecordError extends Error {
  override name = 'UnreadableRecordError';

  constructor(
    readonly kind: RecordKind,
    readonly id: string,
    cause: unknown,
  ) {
    super(`Stored ${kind} ${id} is invalid: ${String(cause)}`, { cause });
  }
}

/** Runs the synchronous `decode`, and reports whatever it throws as an `UnreadableRecordError`. */
export function decodeStoredRecord<T>(kind: RecordKind, id: string, decode: () => T): T {
  try {
    return decode();
  } catch (error) {
    throw new UnreadableRecordError(kind, id, error);
  }
}

/** Resolves with an `UnreadableRecordError` instead of rejecting with it. Other errors reject. */
export async function catchUnreadable<T>(read: Promise<T>): Promise<T | UnreadableRecordError> {
  try {
    return await read;
  } catch (error) {
    if (error instanceof UnreadableRecordError) return error;
    throw error;
  }
}
