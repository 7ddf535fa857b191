import { Buffer } from 'node:buffer';

import type { FileStore, StorageDirectory } from '../../src/services/FileStore';
import { createFaultInjector, type FaultInjector } from './faultInjector';

export interface MemoryFileStore extends FileStore {
  /** Operations are the method name and the URI, such as `writeFile memory:///app/images/a.jpg`. */
  faults: FaultInjector;
  /** Creates a file outside app storage, as a picker or printer does, and returns its URI. */
  addExternalFile(name: string, content: Uint8Array | string): string;
  deleteExternalFile(uri: string): void;
  readText(uri: string): string;
  /** Changes the URI of every stored file, as an iOS update does. */
  moveContainer(containerName: string): void;
}

const toBytes = (content: Uint8Array | string): Uint8Array => new Uint8Array(Buffer.from(content));

export function createMemoryFileStore({
  faults = createFaultInjector(),
}: { faults?: FaultInjector } = {}): MemoryFileStore {
  let filesByUri = new Map<string, Uint8Array>();
  let rootUri = 'memory:///app/';

  const getUri = (directory: StorageDirectory, name: string): string =>
    `${rootUri}${directory}/${name}`;

  function beginOperation(method: string, uri: string): string {
    faults.checkOperation(`${method} ${uri}`);
    return uri;
  }

  function getFile(uri: string): Uint8Array {
    const bytes = filesByUri.get(uri);
    if (!bytes) throw new Error(`No file exists at uri ${uri}`);
    return bytes;
  }

  return {
    faults,
    getUri,
    addExternalFile(name, content) {
      const uri = `memory:///external/${name}`;
      filesByUri.set(uri, toBytes(content));
      return uri;
    },
    deleteExternalFile(uri) {
      filesByUri.delete(uri);
    },
    readText: (uri) => Buffer.from(getFile(uri)).toString('utf8'),
    moveContainer(containerName) {
      const previousRootUri = rootUri;
      rootUri = `memory:///${containerName}/`;
      filesByUri = new Map(
        [...filesByUri].map(([uri, bytes]) => [uri.replace(previousRootUri, rootUri), bytes]),
      );
    },
    async listNames(directory) {
      const prefix = beginOperation('listNames', getUri(directory, ''));
      const uris = [...filesByUri.keys()].filter((uri) => uri.startsWith(prefix));
      return uris.map((uri) => uri.slice(prefix.length)).sort();
    },
    hasFile: async (directory, name) =>
      filesByUri.has(beginOperation('hasFile', getUri(directory, name))),
    async writeFile(directory, name, content) {
      filesByUri.set(beginOperation('writeFile', getUri(directory, name)), toBytes(content));
    },
    async createWriter(directory, name) {
      const uri = beginOperation('createWriter', getUri(directory, name));
      const chunks: Uint8Array[] = [];
      filesByUri.set(uri, new Uint8Array());
      return {
        async write(bytes) {
          beginOperation('write', uri);
          chunks.push(toBytes(bytes));
        },
        async close() {
          beginOperation('closeWriter', uri);
          filesByUri.set(uri, toBytes(Buffer.concat(chunks)));
        },
      };
    },
    async moveFile(sourceUri, directory, name) {
      const uri = beginOperation('moveFile', getUri(directory, name));
      const bytes = getFile(sourceUri);
      filesByUri.delete(sourceUri);
      filesByUri.set(uri, bytes);
    },
    async deleteFile(directory, name) {
      filesByUri.delete(beginOperation('deleteFile', getUri(directory, name)));
    },
    readBytes: async (uri) => getFile(beginOperation('readBytes', uri)).slice(),
    readBase64: async (uri) =>
      Buffer.from(getFile(beginOperation('readBase64', uri))).toString('base64'),
    async openReader(uri) {
      const bytes = getFile(beginOperation('openReader', uri));
      return {
        sizeBytes: bytes.length,
        async read(offset, byteCount) {
          beginOperation('read', uri);
          return bytes.slice(offset, offset + byteCount);
        },
        close: async () => {},
      };
    },
  };
}
