import { File } from 'expo-file-system';
import {
  getMediaLibraryPermissionsAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { ImageOptions, ImagePicker, ImagePickResult } from '../services/ImagePicker';
import type { PermissionStatus } from '../services/PermissionStatus';
import { downscaleImage } from './downscaleImage';
import { hasErrorCode } from './hasErrorCode';

const ANDROID_NO_CAMERA_APP_CODE = 'ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT';

/** Full quality, so that the only lossy step is the one after downscaling. */
const pickerOptions: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

async function getLibraryPermission(): Promise<PermissionStatus> {
  return (await getMediaLibraryPermissionsAsync()).status;
}

async function downscalePickedImage(
  result: ImagePickerResult,
  options: ImageOptions,
): Promise<ImagePickResult> {
  const asset = result.assets?.[0];
  if (!asset) return { status: 'cancelled' };
  try {
    return { status: 'picked', uri: await downscaleImage(asset.uri, options) };
  } finally {
    // The asset is the picker's full-size copy in the cache, not the user's original.
    new File(asset.uri).delete();
  }
}

async function takePhoto(options: ImageOptions): Promise<ImagePickResult> {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) return { status: 'denied' };
  try {
    return await downscalePickedImage(await launchCameraAsync(pickerOptions), options);
  } catch (error) {
    if (hasErrorCode(error, ANDROID_NO_CAMERA_APP_CODE)) return { status: 'unavailable' };
    throw error;
  }
}

async function pickFromLibrary(options: ImageOptions): Promise<ImagePickResult> {
  if ((await getLibraryPermission()) === 'denied') return { status: 'denied' };
  return downscalePickedImage(await launchImageLibraryAsync(pickerOptions), options);
}

export const imagePicker: ImagePicker = {
  pickImage: (source, options) =>
    source === 'camera' ? takePhoto(options) : pickFromLibrary(options),

  getLibraryPermission,

  async createDataUri(uri, options) {
    const file = new File(await downscaleImage(uri, options));
    try {
      return `data:image/${options.format};base64,${await file.base64()}`;
    } finally {
      file.delete();
    }
  },
};
