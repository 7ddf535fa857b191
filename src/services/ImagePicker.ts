import type { PermissionStatus } from './PermissionStatus';

export type ImageSource = 'camera' | 'library';

export interface ImageOptions {
  /** The limit of the longer side. A smaller image is not enlarged. */
  maxSidePx: number;
  /** JPEG for photos; PNG for a logo, to keep its transparency. */
  format: 'jpeg' | 'png';
}

export type ImagePickResult =
  /** `uri` is a temporary file, for `FileStore.moveFile`. */
  | { status: 'picked'; uri: string }
  | { status: 'cancelled' }
  | { status: 'denied' }
  /** The device has no camera or no camera app. */
  | { status: 'unavailable' };

export interface ImagePicker {
  /** Asks for camera permission at first use. The system's library picker needs no permission. */
  pickImage(source: ImageSource, options: ImageOptions): Promise<ImagePickResult>;
  /** Never prompts. Only `denied` prevents picking. */
  getLibraryPermission(): Promise<PermissionStatus>;
  /** Downscales the stored image at `uri` to a base64 `data:` URI. Rejects if the file is missing. */
  createDataUri(uri: string, options: ImageOptions): Promise<string>;
}
