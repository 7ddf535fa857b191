const userMessagesByCode = {
  cannotRead: 'This file could not be opened. Save it to this device and try again.',
  foreign: 'This is not a Loadstead project file or backup.',
  truncated: 'This file is incomplete, perhaps from an interrupted download. Ask for it again.',
  damaged: 'This file is damaged. Ask for a new copy.',
  unsupportedZip:
    'This file was zipped again with a password or a method that Loadstead cannot read. Use the original file.',
  newerVersion: 'This file comes from a newer version of Loadstead. Update the app to open it.',
  tooLarge: 'This file is larger than Loadstead can open.',
  invalidData: 'This file holds data that is not valid, so none of it was imported.',
  unresolvedConflict:
    'Something in this file differs from the copy on this device. Open the file again to choose which to keep.',
  unsavedEdits:
    'Nothing was imported, because your last change is not saved yet. Free some space and try again.',
  importFailed:
    'Nothing was imported, because it could not be saved. Free some space and try again.',
  importUnfinished:
    'The records were imported, but some photos or settings are not in yet. Free some space; Loadstead finishes the next time it opens.',
  unreadableProject: 'This project could not be read, so it cannot be shared.',
  exportTooLarge: 'There is too much for one file. Share projects one at a time instead.',
  exportFailed: 'The file could not be created. Free some space and try again.',
} as const;

export type ArchiveErrorCode = keyof typeof userMessagesByCode;

const faultCodes: readonly ArchiveErrorCode[] = [
  'cannotRead',
  'importFailed',
  'importUnfinished',
  'unreadableProject',
  'exportFailed',
];

/** Every archive operation rejects with this. Only `importUnfinished` follows a change of data. */
export class ArchiveError extends Error {
  override name = 'ArchiveError';

  /** Names the cause and what to do next, in the user's words. */
  readonly userMessage: string;
  /** True when a check refused the operation, and false for a fault that is worth reporting. */
  readonly isRefusal: boolean;

  constructor(
    readonly code: ArchiveErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.userMessage = userMessagesByCode[code];
    this.isRefusal = !faultCodes.includes(code);
  }
}

/** Runs `task`, and gives `code` to any failure that is not already an `ArchiveError`. */
export async function classifyFailure<T>(
  code: ArchiveErrorCode,
  task: () => Promise<T> | T,
): Promise<T> {
  try {
    return await task();
  } catch (error) {
    if (error instanceof ArchiveError) throw error;
    throw new ArchiveError(code, String(error), { cause: error });
  }
}
