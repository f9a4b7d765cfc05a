import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { ImageEncoder } from '../imageEncoder';

export const imageEncoder: ImageEncoder = {
  async encodeJpeg(uri, { maxEdgePixels, quality }) {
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
      const options = { format: SaveFormat.JPEG, compress: quality, base64: true };
      const { base64, width, height } = await image.saveAsync(options);
      if (!base64) {
        throw new Error('saveAsync returned no base64 data');
      }
      return { base64, width, height };
    } finally {
      // Decoded bitmaps are native memory, which the garbage collector frees late.
      image.release();
      context.release();
    }
  },
};
