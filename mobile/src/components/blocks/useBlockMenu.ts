import Calendar from 'lucide-react-native/icons/calendar';
import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import Copy from 'lucide-react-native/icons/copy';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback } from 'react';

import {
  formatBlockSummary,
  formatBlockTitle,
  formatLastEdit,
} from '../../domain/blockDescriptions';
import { formatDaySubtitle, formatDayTitle, listNumberedDays } from '../../domain/dayDescriptions';
import { getDisplayedDayId } from '../../domain/ordering';
import type { Block } from '../../domain/records';
import { findBlock, type TripDocument } from '../../domain/tripDocument';
import { useRuntime } from '../../hooks/useRuntime';
import { useMenu } from '../Menu';
import { BLOCK_KIND_ICONS } from './blockKindIcons';
import { useBlockActions } from './useBlockActions';
import { useKindMenuItems } from './useKindMenuItems';

/** Returns a stable function that opens the menu of a block. */
export function useBlockMenu(tripId: string): (blockId: string) => void {
  const { tripStore, formatter } = useRuntime();
  const showMenu = useMenu();
  const showMoveMenu = useMoveMenu(tripId);
  const listKindItems = useKindMenuItems(tripId);
  const actions = useBlockActions(tripId);

  return useCallback(
    blockId => {
      const document = tripStore.getDocument(tripId);
      const block = document && findBlock(document, blockId);
      if (!block) {
        return;
      }
      const summary = formatBlockSummary(block, formatter);
      const lastEdit = formatLastEdit(document, block, formatter);
      showMenu({
        icon: BLOCK_KIND_ICONS[block.kind],
        title: formatBlockTitle(block),
        subtitle: lastEdit ? `${summary}\n${lastEdit}` : summary,
        sections: [
          listKindItems(block),
          [
            { label: 'Edit', icon: Pencil, onPress: () => actions.openEditor(block) },
            { label: 'Duplicate', icon: Copy, onPress: () => actions.insertDuplicate(block) },
            getDisplayedDayId(document, block) !== null && {
              label: block.pinned ? 'Unpin' : 'Pin to trip',
              icon: block.pinned ? PinOff : Pin,
              onPress: () => actions.togglePin(block),
            },
            document.days.length > 0 && {
              label: 'Move to…',
              icon: CalendarArrowDown,
              onPress: () => showMoveMenu(document, block),
            },
          ],
          [
            {
              label: 'Delete',
              icon: Trash,
              isDestructive: true,
              onPress: () => actions.requestDeletion(block),
            },
          ],
        ],
      });
    },
    [actions, formatter, listKindItems, showMenu, showMoveMenu, tripId, tripStore],
  );
}

function useMoveMenu(tripId: string): (document: TripDocument, block: Block) => void {
  const { formatter } = useRuntime();
  const showMenu = useMenu();
  const { moveToDay } = useBlockActions(tripId);

  return useCallback(
    (document, block) => {
      const currentDayId = getDisplayedDayId(document, block);
      const tripInfoItem = currentDayId !== null && {
        label: 'Trip Info',
        detail: 'For the whole trip',
        icon: Info,
        onPress: () => moveToDay(block, null),
      };
      const dayItems = listNumberedDays(document.days)
        .filter(day => day.id !== currentDayId)
        .map(day => ({
          label: formatDayTitle(day),
          detail: formatDaySubtitle(day, formatter),
          icon: Calendar,
          onPress: () => moveToDay(block, day),
        }));
      showMenu({
        icon: CalendarArrowDown,
        title: 'Move to…',
        subtitle: formatBlockTitle(block),
        sections: [[tripInfoItem], dayItems],
      });
    },
    [formatter, moveToDay, showMenu],
  );
}
