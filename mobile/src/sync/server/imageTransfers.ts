import { describeError, hasErrorCode } from '../../api/apiError';
import { downloadImage, uploadImage } from '../../api/media';
import type { Payload } from '../../domain/payloads';
import { findBlock, type TripDocument } from '../../domain/tripDocument';
import type { ImageStore } from '../../store/imageStore';
import { type ImageBlock, listImageBlocks, setImageLocation } from './imageBlocks';
import { markChangeFailed } from './sharedTrips';
import type { SyncContext } from './syncContext';

/** Sending the same file again would get the same answer. */
const REJECTED_UPLOAD_CODES = ['invalid_image', 'image_limit_reached', 'request_too_large'];

export interface ImageTransfer {
  direction: 'uploading' | 'downloading';
  block: ImageBlock;
  /** The file name to upload, or the `remotePath` to download. */
  source: string;
  accountId: string | null;
}

/** Names the transfer of a block's image. Blocks of one trip that show one file share it. */
export function getTransferKey({ tripId, payload }: ImageBlock): string {
  return payload.remotePath ?? `${tripId}/${payload.localUri}`;
}

/** Lists the images that only the server, or only this device, holds. */
export function listImageTransfers(
  document: TripDocument,
  imageStore: ImageStore,
): ImageTransfer[] {
  const { accountId, failures } = document.sync;
  return listImageBlocks(document).flatMap((block): ImageTransfer[] => {
    const { localUri, remotePath } = block.payload;
    const hasFile = localUri !== null && imageStore.getUri(localUri) !== undefined;
    if (hasFile && remotePath === null && !(block.id in failures)) {
      return [{ direction: 'uploading', block, source: localUri, accountId }];
    }
    if (!hasFile && remotePath !== null) {
      return [{ direction: 'downloading', block, source: remotePath, accountId }];
    }
    return [];
  });
}

export function runImageTransfer(context: SyncContext, transfer: ImageTransfer): Promise<void> {
  return transfer.direction === 'uploading'
    ? runUpload(context, transfer)
    : runDownload(context, transfer);
}

/** Sets `remotePath` on the blocks that show the file, which releases them to the next push. */
async function runUpload(
  { session, tripStore, imageStore }: SyncContext,
  { block, source, accountId }: ImageTransfer,
): Promise<void> {
  const isSameFile = ({ localUri, remotePath }: Payload<'image'>): boolean =>
    localUri === source && remotePath === null;
  try {
    const bytes = await imageStore.readBytes(source);
    const remotePath = await uploadImage(session.getClient(accountId), block, bytes);
    tripStore.updateDocument(block.tripId, document =>
      setImageLocation(document, isSameFile, { remotePath }),
    );
  } catch (error) {
    if (!REJECTED_UPLOAD_CODES.some(code => hasErrorCode(error, code))) {
      throw error;
    }
    tripStore.updateDocument(block.tripId, document => {
      const current = findBlock(document, block.id);
      return current?.kind === 'image' && isSameFile(current.payload)
        ? markChangeFailed(document, block.id, describeError(error))
        : document;
    });
  }
}

async function runDownload(
  { services, session, tripStore, imageStore }: SyncContext,
  { block, source, accountId }: ImageTransfer,
): Promise<void> {
  const bytes = await downloadImage(session.getClient(accountId), source);
  const localUri = `${services.createId()}.jpg`;
  const releaseFile = imageStore.retainFile(localUri);
  try {
    await imageStore.writeBytes(localUri, bytes);
    tripStore.updateDocument(block.tripId, document =>
      setImageLocation(document, ({ remotePath }) => remotePath === source, { localUri }),
    );
  } finally {
    releaseFile();
  }
}
