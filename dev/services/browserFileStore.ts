import type { FileStore } from '../../src/services/FileStore';
import { getPathFromUri, type BrowserFiles } from './browserFiles';
import { throwIfFailing } from './previewFlags';
import { readDataUri } from './readDataUri';

async function readBlobBytes(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

function createBlob(content: Uint8Array | string): Blob {
  return new Blob([typeof content === 'string' ? content : new Uint8Array(content)]);
}

export function createBrowserFileStore(files: BrowserFiles): FileStore {
  async function putFile(path: string, blob: Blob): Promise<void> {
    throwIfFailing('write');
    await files.putFile(path, blob);
  }

  return {
    getUri: (directory, name) => files.getUri(`${directory}/${name}`),
    listNames: async (directory) =>
      files
        .listPaths()
        .filter((path) => path.startsWith(`${directory}/`))
        .map((path) => path.slice(directory.length + 1)),
    hasFile: async (directory, name) => files.listPaths().includes(`${directory}/${name}`),
    writeFile: (directory, name, content) => putFile(`${directory}/${name}`, createBlob(content)),
    async createWriter(directory, name) {
      const chunks: Blob[] = [];
      return {
        async write(bytes) {
          chunks.push(createBlob(bytes));
        },
        close: () => putFile(`${directory}/${name}`, new Blob(chunks)),
      };
    },
    async moveFile(sourceUri, directory, name) {
      await putFile(`${directory}/${name}`, files.getFile(sourceUri));
      await files.deleteFile(getPathFromUri(sourceUri));
    },
    deleteFile: (directory, name) => files.deleteFile(`${directory}/${name}`),
    readBytes: async (uri) => readBlobBytes(files.getFile(uri)),
    async readBase64(uri) {
      const dataUri = await readDataUri(files.getFile(uri));
      return dataUri.slice(dataUri.indexOf(',') + 1);
    },
    async openReader(uri) {
      const file = files.getFile(uri);
      return {
        sizeBytes: file.size,
        read: (offset, byteCount) => readBlobBytes(file.slice(offset, offset + byteCount)),
        close: async () => {},
      };
    },
  };
}
