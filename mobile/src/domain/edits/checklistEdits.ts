import type { ChecklistItem } from '../payloads';
import { findBlock } from '../tripDocument';
import type { TripEdit } from './edit';
import { stampItemDone } from './stamping';

/** Sets `done` on the items with `itemIds`, leaving the block's `updatedAt` unchanged. */
export function setItemsDone(blockId: string, itemIds: string[], done: boolean): TripEdit {
  const shouldChange = (item: ChecklistItem): boolean =>
    item.done !== done && itemIds.includes(item.id);

  return (document, { now }) => {
    const block = findBlock(document, blockId);
    if (block?.kind !== 'checklist' || !block.payload.items.some(shouldChange)) {
      return {};
    }
    const items = block.payload.items.map(item =>
      shouldChange(item) ? stampItemDone(item, done, now) : item,
    );
    return { blocks: [{ ...block, payload: { ...block.payload, items } }] };
  };
}
