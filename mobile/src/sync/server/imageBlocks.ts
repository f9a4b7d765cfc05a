import type { Payload } from '../../domain/payloads';
import type { Block, BlockOfKind } from '../../domain/records';
import { applyChanges, type TripDocument } from '../../domain/tripDocument';

export type ImageBlock = BlockOfKind<'image'>;

export function listImageBlocks({ blocks }: { blocks: Block[] }): ImageBlock[] {
  return blocks.filter(block => block.kind === 'image');
}

export function needsImageUpload({ kind, payload }: Block): boolean {
  return kind === 'image' && payload.localUri !== null && payload.remotePath === null;
}

/**
 * Sets `location` on the image blocks that satisfy `isMatch`. Where a file is stored is not an
 * edit of the block's content, so nothing is stamped or queued.
 */
export function setImageLocation(
  document: TripDocument,
  isMatch: (payload: Payload<'image'>) => boolean,
  location: Partial<Pick<Payload<'image'>, 'localUri' | 'remotePath'>>,
): TripDocument {
  const blocks = listImageBlocks(document)
    .filter(block => isMatch(block.payload))
    .map(block => ({ ...block, payload: { ...block.payload, ...location } }));
  return blocks.length === 0 ? document : applyChanges(document, { blocks });
}
