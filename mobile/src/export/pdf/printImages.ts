import type { JpegOptions } from '../../services/imageEncoder';
import { listOutlineBlocks, type Outline } from '../outline';

/** About 230 dots per inch across a page. */
const MAX_EDGE_PIXELS = 1600;
/** Bounds the renderer's memory, which holds every decoded image at once. */
const MAX_TOTAL_PIXELS = 64_000_000;
const JPEG_QUALITY = 0.7;

interface PrintImages {
  /** The URI of each image file to print, by `localUri`. */
  sourceUris: Map<string, string>;
  /** The number of image blocks whose file is not on this device. */
  missingCount: number;
}

/** @param storedUris - The URI of each image on this device, by `localUri`. */
export function findPrintImages(outline: Outline, storedUris: Record<string, string>): PrintImages {
  const sourceUris = new Map<string, string>();
  const missingBlockIds = new Set<string>();
  const imageBlocks = listOutlineBlocks(outline).filter(block => block.kind === 'image');
  for (const { id, payload } of imageBlocks) {
    const uri = payload.localUri && storedUris[payload.localUri];
    if (payload.localUri && uri) {
      sourceUris.set(payload.localUri, uri);
    } else {
      missingBlockIds.add(id);
    }
  }
  return { sourceUris, missingCount: missingBlockIds.size };
}

/** Lowers the resolution as `imageCount` grows, so that the total stays within a fixed budget. */
export function getPrintJpegOptions(imageCount: number): JpegOptions {
  const budgetedEdgePixels = Math.floor(Math.sqrt(MAX_TOTAL_PIXELS / imageCount));
  return { maxEdgePixels: Math.min(MAX_EDGE_PIXELS, budgetedEdgePixels), quality: JPEG_QUALITY };
}
