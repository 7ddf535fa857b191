import { createStore, del, entries, set } from 'idb-keyval';

/** Blobs by path, such as `images/logo.png`, and the URIs that stand for them. */
export interface BrowserFiles {
  listPaths(): string[];
  /** An object URL that an `<img>` can show, with the path as its fragment. */
  getUri(path: string): string;
  /** Throws when no file exists at `uri`. */
  getFile(uri: string): File;
  putFile(path: string, blob: Blob): Promise<void>;
  /** Returns the URI of a file that lasts until the page reloads. */
  putTemporaryFile(name: string, blob: Blob): string;
  deleteFile(path: string): Promise<void>;
}

/** An image with no data fails to load without a network request. */
const MISSING_FILE_URL = 'data:,';

export function getPathFromUri(uri: string): string {
  return decodeURIComponent(uri.slice(uri.indexOf('#') + 1));
}

/** Loads the files that earlier page loads left in IndexedDB. */
export async function loadBrowserFiles(): Promise<BrowserFiles> {
  const store = createStore('loadstead-files', 'files');
  const files = new Map<string, { blob: Blob; objectUrl: string }>();

  function unregisterBlob(path: string): void {
    const file = files.get(path);
    if (file) URL.revokeObjectURL(file.objectUrl);
    files.delete(path);
  }

  function registerBlob(path: string, blob: Blob): void {
    unregisterBlob(path);
    files.set(path, { blob, objectUrl: URL.createObjectURL(blob) });
  }

  function getUri(path: string): string {
    const encodedPath = path.split('/').map(encodeURIComponent).join('/');
    return `${files.get(path)?.objectUrl ?? MISSING_FILE_URL}#${encodedPath}`;
  }

  for (const [path, blob] of await entries<string, Blob>(store)) registerBlob(path, blob);

  return {
    listPaths: () => [...files.keys()],
    getUri,
    getFile(uri) {
      const path = getPathFromUri(uri);
      const blob = files.get(path)?.blob;
      if (!blob) throw new Error(`No file exists at path ${path}`);
      return new File([blob], path.slice(path.lastIndexOf('/') + 1), { type: blob.type });
    },
    async putFile(path, blob) {
      await set(path, blob, store);
      registerBlob(path, blob);
    },
    putTemporaryFile(name, blob) {
      const path = `temporary/${crypto.randomUUID()}/${name}`;
      registerBlob(path, blob);
      return getUri(path);
    },
    async deleteFile(path) {
      await del(path, store);
      unregisterBlob(path);
    },
  };
}
