import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStore, StorageDirectory } from '../services/FileStore';
import { createChildFile } from './createChildFile';

function getDirectory(directory: StorageDirectory): Directory {
  // `staging` must survive a restart, so only `exports` is in the purgeable cache.
  return new Directory(directory === 'exports' ? Paths.cache : Paths.document, directory);
}

function getFile(directory: StorageDirectory, name: string): File {
  return createChildFile(getDirectory(directory), name);
}

/** Creates the directory first: it is absent after an install and after a cache purge. */
function prepareFile(directory: StorageDirectory, name: string): File {
  getDirectory(directory).create({ idempotent: true, intermediates: true });
  return getFile(directory, name);
}

export const fileStore: FileStore = {
  getUri: (directory, name) => getFile(directory, name).uri,

  async listNames(directory) {
    const parent = getDirectory(directory);
    return parent.exists ? parent.list().map((entry) => entry.name) : [];
  },

  hasFile: async (directory, name) => getFile(directory, name).exists,

  writeFile: async (directory, name, content) => prepareFile(directory, name).write(content),

  async createWriter(directory, name) {
    const file = prepareFile(directory, name);
    // iOS opens a handle only on an existing file.
    file.create({ overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return {
      write: async (bytes) => handle.writeBytes(bytes),
      close: async () => handle.close(),
    };
  },

  async moveFile(sourceUri, directory, name) {
    const source = new File(sourceUri);
    // `overwrite` deletes the destination before the native move looks for the source.
    if (!source.exists) throw new Error(`No file exists at sourceUri ${sourceUri}`);
    await source.move(prepareFile(directory, name), { overwrite: true });
  },

  async deleteFile(directory, name) {
    const file = getFile(directory, name);
    if (file.exists) file.delete();
  },

  readBytes: async (uri) => new File(uri).bytes(),

  readBase64: async (uri) => new File(uri).base64(),

  async openReader(uri) {
    const file = new File(uri);
    const handle = file.open(FileMode.ReadOnly);
    return {
      sizeBytes: file.size,
      async read(offset, byteCount) {
        handle.offset = offset;
        return handle.readBytes(byteCount);
      },
      close: async () => handle.close(),
    };
  },
};
