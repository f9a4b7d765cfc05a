export interface JpegOptions {
  /** A larger image is scaled down until its long edge fits. A smaller one is not enlarged. */
  maxEdgePixels: number;
  /** From 0 to 1. */
  quality: number;
}

export interface EncodedImage {
  base64: string;
  width: number;
  height: number;
}

export interface ImageEncoder {
  /** Re-encodes the image at `uri` as an upright JPEG without metadata. */
  encodeJpeg(uri: string, options: JpegOptions): Promise<EncodedImage>;
}
