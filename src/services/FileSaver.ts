import type { OutgoingFile } from './Sharer';

export type SaveResult = 'saved' | 'cancelled';

export interface FileSaver {
  /**
   * Asks for one directory and copies `files` into it. An existing file is never replaced: the
   * copy gets a numbered name.
   */
  saveFiles(files: readonly OutgoingFile[]): Promise<SaveResult>;
}
