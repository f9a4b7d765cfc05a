import { ImageManipulator, type ImageResult, SaveFormat } from 'expo-image-manipulator';

import type { ImageEncoder, JpegOptions } from '../imageEncoder';

/** Writes the JPEG to the cache directory, and returns that file's URI and bytes. */
async function saveJpeg(
  uri: string,
  { maxEdgePixels, quality }: JpegOptions,
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  // The first render applies the EXIF orientation, so its size tells which edge is longer.
  let image = await context.renderAsync();
  try {
    if (Math.max(image.width, image.height) > maxEdgePixels) {
      const isLandscape = image.width >= image.height;
      context.resize(isLandscape ? { width: maxEdgePixels } : { height: maxEdgePixels });
      const resizedImage = await context.renderAsync();
      image.release();
      image = resizedImage;
    }
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: quality, base64: true });
  } finally {
    // Decoded bitmaps are native memory, which the garbage collector frees late.
    image.release();
    context.release();
  }
}

/** @param deleteFile - Deletes the cached copy, which would otherwise outlive a deleted block. */
export function createImageEncoder(deleteFile: (uri: string) => Promise<void>): ImageEncoder {
  return {
    async encodeJpeg(sourceUri, options) {
      const { uri, base64, width, height } = await saveJpeg(sourceUri, options);
      await deleteFile(uri);
      if (!base64) {
        throw new Error('saveAsync returned no base64 data');
      }
      return { base64, width, height };
    },
  };
}
