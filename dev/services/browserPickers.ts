import type { DocumentPicker } from '../../src/services/DocumentPicker';
import type { ImageOptions, ImagePicker } from '../../src/services/ImagePicker';
import { getPathFromUri, type BrowserFiles } from './browserFiles';
import { hasPreviewFlag } from './previewFlags';
import { readDataUri } from './readDataUri';

/** Resolves to undefined when the user cancels. */
function openFileChooser(acceptedTypes: string): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = acceptedTypes;
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

async function downscaleImage(image: Blob, { maxSidePx, format }: ImageOptions): Promise<Blob> {
  const bitmap = await createImageBitmap(image);
  const scale = Math.min(1, maxSidePx / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.max(1, Math.round(bitmap.width * scale)),
    Math.max(1, Math.round(bitmap.height * scale)),
  );
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return canvas.convertToBlob({ type: `image/${format}` });
}

export function createBrowserImagePicker(files: BrowserFiles): ImagePicker {
  return {
    async pickImage(source, options) {
      if (hasPreviewFlag(source === 'camera' ? 'camera=denied' : 'photos=denied')) {
        return { status: 'denied' };
      }
      if (source === 'camera' && hasPreviewFlag('camera=unavailable')) {
        return { status: 'unavailable' };
      }
      const file = await openFileChooser('image/*');
      if (!file) return { status: 'cancelled' };
      const image = await downscaleImage(file, options);
      return { status: 'picked', uri: files.putTemporaryFile(`image.${options.format}`, image) };
    },
    getLibraryPermission: async () => (hasPreviewFlag('photos=denied') ? 'denied' : 'granted'),
    createDataUri: async (uri, options) =>
      readDataUri(await downscaleImage(files.getFile(uri), options)),
  };
}

export function createBrowserDocumentPicker(files: BrowserFiles): DocumentPicker {
  return {
    async pickDocument() {
      const file = await openFileChooser('');
      if (!file) return { status: 'cancelled' };
      return { status: 'picked', uri: files.putTemporaryFile(file.name, file), name: file.name };
    },
    deleteCopy: (uri) => files.deleteFile(getPathFromUri(uri)),
  };
}
