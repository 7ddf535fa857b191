import type { DocumentPicker } from '../../src/services/DocumentPicker';
import type { ImageOptions, ImagePicker, ImageSource } from '../../src/services/ImagePicker';
import { createFaultInjector, type FaultInjector } from './faultInjector';
import type { MemoryFileStore } from './fileStore';
import { requestCameraPermission, type FakePermissions } from './permissions';

export interface FakeDocumentPicker extends DocumentPicker {
  faults: FaultInjector;
  /** Adds the user's next pick. With none queued, the user cancels. */
  queueDocument(name: string, content: Uint8Array | string): void;
}

export interface FakeImagePicker extends ImagePicker {
  faults: FaultInjector;
  hasCamera: boolean;
  requests: ({ source: ImageSource } & ImageOptions)[];
  /** Adds the user's next pick, which is not downscaled. With none queued, the user cancels. */
  queueImage(content: Uint8Array | string): void;
}

export function createFakeDocumentPicker(fileStore: MemoryFileStore): FakeDocumentPicker {
  const faults = createFaultInjector();
  const queue: { name: string; content: Uint8Array | string }[] = [];
  return {
    faults,
    queueDocument(name, content) {
      queue.push({ name, content });
    },
    async pickDocument() {
      faults.checkOperation('pickDocument');
      const document = queue.shift();
      if (!document) return { status: 'cancelled' };
      const { name, content } = document;
      return { status: 'picked', name, uri: fileStore.addExternalFile(name, content) };
    },
    deleteCopy: async (uri) => fileStore.deleteExternalFile(uri),
  };
}

export function createFakeImagePicker(
  fileStore: MemoryFileStore,
  permissions: FakePermissions,
): FakeImagePicker {
  const queue: (Uint8Array | string)[] = [];
  const imagePicker: FakeImagePicker = {
    faults: createFaultInjector(),
    hasCamera: true,
    requests: [],
    queueImage(content) {
      queue.push(content);
    },
    async pickImage(source, options) {
      imagePicker.faults.checkOperation('pickImage');
      imagePicker.requests.push({ source, ...options });
      const isCamera = source === 'camera';
      const permission = isCamera ? requestCameraPermission(permissions) : permissions.photos;
      if (permission === 'denied') return { status: 'denied' };
      if (isCamera && !imagePicker.hasCamera) return { status: 'unavailable' };
      const content = queue.shift();
      if (content === undefined) return { status: 'cancelled' };
      const name = `image-${imagePicker.requests.length}.${options.format}`;
      return { status: 'picked', uri: fileStore.addExternalFile(name, content) };
    },
    getLibraryPermission: async () => permissions.photos,
    async createDataUri(uri, { format }) {
      imagePicker.faults.checkOperation('createDataUri');
      return `data:image/${format};base64,${await fileStore.readBase64(uri)}`;
    },
  };
  return imagePicker;
}
