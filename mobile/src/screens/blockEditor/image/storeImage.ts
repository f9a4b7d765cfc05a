import { toByteArray } from 'base64-js';

import { LimitError, MAX_IMAGE_BYTES, MAX_IMAGE_EDGE_PIXELS } from '../../../domain/limits';
import type { Payload } from '../../../domain/payloads';
import type { AppRuntime } from '../../../runtime/appRuntime';

const JPEG_QUALITY = 0.82;

export type StoredImage = Omit<Payload<'image'>, 'caption'>;

/**
 * Re-encodes the image at `sourceUri`, whatever its format, and stores it as `fileName`.
 *
 * @throws LimitError if the encoded image exceeds MAX_IMAGE_BYTES.
 */
export async function storeImage(
  { services, imageStore }: AppRuntime,
  sourceUri: string,
  fileName: string,
): Promise<StoredImage> {
  const { base64, width, height } = await services.imageEncoder.encodeJpeg(sourceUri, {
    maxEdgePixels: MAX_IMAGE_EDGE_PIXELS,
    quality: JPEG_QUALITY,
  });
  const bytes = new Uint8Array(toByteArray(base64));
  if (bytes.length > MAX_IMAGE_BYTES) {
    throw new LimitError('This image is over 10 MB even after compression. Choose another one.');
  }
  await imageStore.writeBytes(fileName, bytes.buffer);
  return { localUri: fileName, remotePath: null, width, height };
}
