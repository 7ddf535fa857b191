/**
 * `images` holds photos and the logo, and persists. `staging` holds the files of an unfinished
 * import. `exports` holds files on their way to another app, and the system may purge it.
 */
export type StorageDirectory = 'images' | 'staging' | 'exports';

export interface FileReader {
  sizeBytes: number;
  read(offset: number, byteCount: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriter {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** App storage. Records keep file names and never URIs, because the container path can change. */
export interface FileStore {
  getUri(directory: StorageDirectory, name: string): string;
  listNames(directory: StorageDirectory): Promise<string[]>;
  hasFile(directory: StorageDirectory, name: string): Promise<boolean>;
  /** Text is written as UTF-8. Replaces an existing file. */
  writeFile(directory: StorageDirectory, name: string, content: Uint8Array | string): Promise<void>;
  /** Replaces an existing file. */
  createWriter(directory: StorageDirectory, name: string): Promise<FileWriter>;
  /** Moves any local file, such as a printed PDF, into storage. Replaces an existing file. */
  moveFile(sourceUri: string, directory: StorageDirectory, name: string): Promise<void>;
  /** Does nothing when the file is absent. */
  deleteFile(directory: StorageDirectory, name: string): Promise<void>;
  readBytes(uri: string): Promise<Uint8Array>;
  readBase64(uri: string): Promise<string>;
  openReader(uri: string): Promise<FileReader>;
}
