import { dequal } from 'dequal';

import { getDisplayedDayId, getNextSortIndex, listBlocks, SORT_INDEX_STEP } from '../ordering';
import type { BlockDraft } from '../payloads';
import type { Block } from '../records';
import { getNextTimestamp } from '../timestamps';
import { findBlock } from '../tripDocument';
import { resolveDraft } from './blockDrafts';
import { renumberBlocks } from './blockPositionEdits';
import type { TripEdit } from './edit';
import { createBlockRecord, createTombstone } from './newRecords';

/** Appends a block to a day, or to Trip Info if `dayId` is `null`. */
export function addBlock(dayId: string | null, draft: BlockDraft): TripEdit {
  return (document, context) => {
    const sortIndex = getNextSortIndex(listBlocks(document, dayId));
    const position = { tripId: document.trip.id, dayId, sortIndex, pinned: false };
    return { blocks: [createBlockRecord(draft, position, context)] };
  };
}

/**
 * Saves an editor's `draft`. The content descends from `opened`, the version that the editor
 * showed, so the author of a version that arrived meanwhile is offered it back.
 */
export function setBlockContent(opened: Block, draft: BlockDraft): TripEdit {
  return (document, context) => {
    const current = findBlock(document, opened.id);
    const isUnchanged = dequal(resolveDraft(draft, { opened }, context).payload, opened.payload);
    if (!current || isUnchanged) {
      return {};
    }
    const { deviceId, now } = context;
    const updatedAt = getNextTimestamp(current.updatedAt, now);
    const block: Block = {
      ...current,
      ...resolveDraft(draft, { opened, current }, context),
      updatedBy: document.sync.accountId,
      deviceId,
      versionVector: { ...opened.versionVector, [deviceId]: updatedAt },
      updatedAt,
    };
    return { blocks: [block] };
  };
}

export function deleteBlock(blockId: string): TripEdit {
  return (document, { now }) => {
    const block = findBlock(document, blockId);
    return block ? { tombstones: [createTombstone(block, now)] } : {};
  };
}

/** Inserts an unpinned copy directly below the block. */
export function duplicateBlock(blockId: string): TripEdit {
  return (document, context) => {
    const block = findBlock(document, blockId);
    return block ? insertBlockBelow(block, block)(document, context) : {};
  };
}

/**
 * Adds a deleted or replaced `version` of a block under a new ID: below the block that replaced
 * it, or else at its former position. `draft` replaces the content of `version`.
 */
export function restoreBlockAsCopy(version: Block, draft: BlockDraft = version): TripEdit {
  const content = clearRemotePath(draft);
  return (document, context) => {
    const current = findBlock(document, version.id);
    if (current) {
      return insertBlockBelow(current, content)(document, context);
    }
    const position = { ...version, dayId: getDisplayedDayId(document, version) };
    return { blocks: [createBlockRecord(content, position, context)] };
  };
}

/** Makes a local image upload again: the server deletes a file that no block refers to. */
function clearRemotePath(draft: BlockDraft): BlockDraft {
  return draft.kind === 'image' && draft.payload.localUri !== null
    ? { kind: 'image', payload: { ...draft.payload, remotePath: null } }
    : draft;
}

function insertBlockBelow(anchor: Block, draft: BlockDraft): TripEdit {
  return (document, context) => {
    const blocks = listBlocks(document, getDisplayedDayId(document, anchor));
    const index = blocks.indexOf(anchor) + 1;
    const nextSortIndex = blocks[index]?.sortIndex ?? anchor.sortIndex + 2 * SORT_INDEX_STEP;
    const sortIndex = Math.floor((anchor.sortIndex + nextSortIndex) / 2);
    const block = createBlockRecord(draft, { ...anchor, sortIndex, pinned: false }, context);
    if (sortIndex > anchor.sortIndex) {
      return { blocks: [block] };
    }
    // No integer is free between the neighbours, so the whole list is renumbered.
    const numberedBlock = { ...block, sortIndex: (index + 1) * SORT_INDEX_STEP };
    blocks.splice(index, 0, numberedBlock);
    return { blocks: [numberedBlock, ...renumberBlocks(blocks, context.now)] };
  };
}
