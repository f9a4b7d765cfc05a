import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import { reorderItems } from 'react-native-reorderable-list';

import { formatBlockTitle } from '../../domain/blockDescriptions';
import { formatDayTitle, type NumberedDay } from '../../domain/dayDescriptions';
import { deleteBlock, duplicateBlock, restoreBlockAsCopy } from '../../domain/edits/blockEdits';
import {
  moveBlocks,
  reorderBlocks,
  restoreBlockPosition,
  setBlockPinned,
} from '../../domain/edits/blockPositionEdits';
import { setItemsDone } from '../../domain/edits/checklistEdits';
import type { TripEdit } from '../../domain/edits/edit';
import { getDisplayedDayId, listBlocks } from '../../domain/ordering';
import type { Block } from '../../domain/records';
import { findBlock } from '../../domain/tripDocument';
import { useRuntime } from '../../hooks/useRuntime';
import { useTripEditor } from '../../hooks/useTripEditor';
import { useAppNavigation } from '../../navigation/routes';
import { useConfirm } from '../Dialog';
import { ACTION_TOAST_VISIBLE_MS, showToast } from '../Toast';

interface BlockActions {
  openEditor: (block: Block) => void;
  insertDuplicate: (block: Block) => void;
  togglePin: (block: Block) => void;
  /** A `day` of `null` is Trip Info. */
  moveToDay: (block: Block, day: NumberedDay | null) => void;
  shiftBlock: (block: Block, indexOffset: -1 | 1) => void;
  uncheckItems: (block: Block) => void;
  requestDeletion: (block: Block) => Promise<void>;
}

/** What a user can do to a block of a trip, with the confirmations and Undo toasts. */
export function useBlockActions(tripId: string): BlockActions {
  const { tripStore, imageStore } = useRuntime();
  const navigation = useAppNavigation();
  const editTrip = useTripEditor(tripId);
  const confirm = useConfirm();

  return useMemo(() => {
    /** Another device may have changed `block` while its menu or a dialog was open. */
    function getLatestVersion(block: Block): Block {
      const document = tripStore.getDocument(tripId);
      return (document && findBlock(document, block.id)) ?? block;
    }

    function editWithUndo(message: string, edit: TripEdit, undoEdit: TripEdit): void {
      if (editTrip(edit)) {
        showToast(message, { label: 'Undo', onPress: () => editTrip(undoEdit) });
      }
    }

    return {
      openEditor: block =>
        navigation.navigate('BlockEditor', {
          tripId,
          mode: 'edit',
          block: getLatestVersion(block),
        }),

      insertDuplicate: block => editTrip(duplicateBlock(block.id)),

      togglePin(block) {
        if (editTrip(setBlockPinned(block.id, !block.pinned))) {
          showToast(block.pinned ? 'Unpinned from Trip Info' : 'Pinned to Trip Info');
        }
      },

      moveToDay: (block, day) =>
        editWithUndo(
          `Moved to ${day ? formatDayTitle(day) : 'Trip Info'}`,
          moveBlocks([block.id], day?.id ?? null),
          restoreBlockPosition(getLatestVersion(block)),
        ),

      shiftBlock(block, indexOffset) {
        const document = tripStore.getDocument(tripId);
        if (!document) {
          return;
        }
        const dayId = getDisplayedDayId(document, block);
        const blockIds = listBlocks(document, dayId).map(({ id }) => id);
        const index = blockIds.indexOf(block.id);
        const newIndex = Math.max(0, Math.min(index + indexOffset, blockIds.length - 1));
        editTrip(reorderBlocks(dayId, reorderItems(blockIds, index, newIndex)));
        AccessibilityInfo.announceForAccessibility(
          `Position ${newIndex + 1} of ${blockIds.length}`,
        );
      },

      uncheckItems(block) {
        const { kind, payload } = getLatestVersion(block);
        const items = kind === 'checklist' ? payload.items : [];
        const checkedIds = items.filter(item => item.done).map(item => item.id);
        editWithUndo(
          'All items unchecked',
          setItemsDone(block.id, checkedIds, false),
          setItemsDone(block.id, checkedIds, true),
        );
      },

      async requestDeletion(block) {
        const isShared = tripStore.getDocument(tripId)?.trip.isShared;
        const scope = isShared ? 'for everyone on this trip' : 'from this trip';
        const isConfirmed = await confirm({
          title: 'Delete this block?',
          message: `“${formatBlockTitle(block)}” will be removed ${scope}.`,
          confirmLabel: 'Delete block',
        });
        if (!isConfirmed) {
          return;
        }
        const version = getLatestVersion(block);
        if (version.kind === 'image' && version.payload.localUri) {
          const releaseFile = imageStore.retainFile(version.payload.localUri);
          setTimeout(releaseFile, ACTION_TOAST_VISIBLE_MS);
        }
        editWithUndo('Block deleted', deleteBlock(block.id), restoreBlockAsCopy(version));
      },
    };
  }, [confirm, editTrip, imageStore, navigation, tripId, tripStore]);
}
