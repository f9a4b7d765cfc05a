import { getDisplayedDayId, getNextSortIndex, listBlocks, SORT_INDEX_STEP } from '../ordering';
import type { Block } from '../records';
import { findBlock, indexById } from '../tripDocument';
import type { TripEdit } from './edit';
import { stampBlockDayId, stampBlockPinned, stampBlockSortIndex } from './stamping';

/** Numbers `orderedBlocks` in steps of SORT_INDEX_STEP, and returns those whose index changed. */
export function renumberBlocks(orderedBlocks: Block[], now: Date): Block[] {
  return orderedBlocks.flatMap((block, index) => {
    const sortIndex = (index + 1) * SORT_INDEX_STEP;
    return block.sortIndex === sortIndex ? [] : [stampBlockSortIndex(block, sortIndex, now)];
  });
}

/**
 * Puts the blocks of a day, or of Trip Info if `dayId` is `null`, in the order of `orderedIds`.
 * Blocks that arrived during the drag follow them.
 */
export function reorderBlocks(dayId: string | null, orderedIds: string[]): TripEdit {
  return (document, { now }) => {
    const blocksById = indexById(listBlocks(document, dayId));
    const allIds = new Set([...orderedIds, ...blocksById.keys()]);
    const orderedBlocks = [...allIds].flatMap(id => blocksById.get(id) ?? []);
    return { blocks: renumberBlocks(orderedBlocks, now) };
  };
}

/** Appends blocks to a day, or to Trip Info if `dayId` is `null`, which unpins them. */
export function moveBlocks(blockIds: string[], dayId: string | null): TripEdit {
  return (document, { now }) => {
    const firstSortIndex = getNextSortIndex(listBlocks(document, dayId));
    const blocks = blockIds.flatMap(blockId => findBlock(document, blockId) ?? []);
    return {
      blocks: blocks.map((block, index) => {
        const sortIndex = firstSortIndex + index * SORT_INDEX_STEP;
        const pinned = block.pinned && dayId !== null;
        return stampPosition(block, { dayId, sortIndex, pinned }, now);
      }),
    };
  };
}

/** Undoes a move: gives the block the day, index and pin of its `previous` version. */
export function restoreBlockPosition(previous: Block): TripEdit {
  return (document, { now }) => {
    const block = findBlock(document, previous.id);
    return block ? { blocks: [stampPosition(block, previous, now)] } : {};
  };
}

/** Pins a day's block to Trip Info, or unpins it. A Trip Info block is left unchanged. */
export function setBlockPinned(blockId: string, pinned: boolean): TripEdit {
  return (document, { now }) => {
    const block = findBlock(document, blockId);
    if (!block || getDisplayedDayId(document, block) === null) {
      return {};
    }
    return { blocks: [stampBlockPinned(block, pinned, now)] };
  };
}

function stampPosition(
  block: Block,
  { dayId, sortIndex, pinned }: Pick<Block, 'dayId' | 'sortIndex' | 'pinned'>,
  now: Date,
): Block {
  const movedBlock = stampBlockSortIndex(stampBlockDayId(block, dayId, now), sortIndex, now);
  return stampBlockPinned(movedBlock, pinned, now);
}
