import { useStore } from 'zustand';

import type { BlockOfKind } from '../domain/records';
import type { ImageTransferStatus } from '../sync/server/imageSync';
import { getTransferKey } from '../sync/server/imageTransfers';
import { useRuntime } from './useRuntime';

interface ImageTransferControls {
  /** `null` if the image needs no transfer, or its transfer has not started. */
  status: ImageTransferStatus | null;
  retry: () => void;
}

export function useImageTransfer(block: BlockOfKind<'image'>): ImageTransferControls {
  const { imageSync } = useRuntime();
  const status = useStore(imageSync.state, state => state.statuses[getTransferKey(block)] ?? null);
  return { status, retry: () => imageSync.retryTransfers() };
}
