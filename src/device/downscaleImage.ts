import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { ImageOptions } from '../services/ImagePicker';

/** From 0 to 1. PNG ignores it. */
const JPEG_QUALITY = 0.8;

const saveFormats = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

/** Returns the URI of a re-encoded copy in the cache. The copy has no EXIF data, so no location. */
export async function downscaleImage(uri: string, options: ImageOptions): Promise<string> {
  const { maxSidePx, format } = options;
  const context = ImageManipulator.manipulate(uri);
  // A decoded camera photo holds tens of megabytes of native memory until it is released.
  const sharedObjects: { release(): void }[] = [context];
  try {
    let image = await context.renderAsync();
    sharedObjects.push(image);
    if (Math.max(image.width, image.height) > maxSidePx) {
      context.resize(image.width >= image.height ? { width: maxSidePx } : { height: maxSidePx });
      image = await context.renderAsync();
      sharedObjects.push(image);
    }
    const result = await image.saveAsync({ format: saveFormats[format], compress: JPEG_QUALITY });
    return result.uri;
  } finally {
    for (const sharedObject of sharedObjects) sharedObject.release();
  }
}
