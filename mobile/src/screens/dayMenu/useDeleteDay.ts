import { useCallback } from 'react';

import { useDialog } from '../../components/Dialog';
import type { DialogOptions } from '../../components/Dialog/Dialog';
import { showToast } from '../../components/Toast';
import { formatDayTitle, type NumberedDay } from '../../domain/dayDescriptions';
import { deleteDay } from '../../domain/edits/dayEdits';
import { formatCount } from '../../domain/formatting';
import { listBlocks } from '../../domain/ordering';
import { useRuntime } from '../../hooks/useRuntime';
import { useTripEditor } from '../../hooks/useTripEditor';

function buildDialog(
  day: NumberedDay,
  blockCount: number,
): DialogOptions<'delete' | 'moveToTripInfo'> {
  const title = `Delete “${formatDayTitle(day)}”?`;
  if (blockCount === 0) {
    return {
      title,
      message: 'Nothing is planned on this day.',
      choices: [{ label: 'Delete day', value: 'delete', tone: 'danger' }],
    };
  }
  const blocks = formatCount(blockCount, 'block');
  return {
    title,
    message: `Its ${blocks} can move to Trip Info, or be deleted with the day.`,
    choices: [
      { label: `Move ${blocks} to Trip Info`, value: 'moveToTripInfo', tone: 'accent' },
      { label: `Delete day and ${blocks}`, value: 'delete', tone: 'danger' },
    ],
  };
}

/** Returns a function that asks what happens to a day's blocks, and then deletes the day. */
export function useDeleteDay(
  tripId: string,
): (day: NumberedDay, onDeleted?: () => void) => Promise<void> {
  const { tripStore } = useRuntime();
  const showDialog = useDialog();
  const editTrip = useTripEditor(tripId);

  return useCallback(
    async function requestDeletion(day, onDeleted): Promise<void> {
      function listBlockIds(): string[] {
        const document = tripStore.getDocument(tripId);
        return document ? listBlocks(document, day.id).map(block => block.id) : [];
      }

      const blockIds = listBlockIds();
      const blockAction = await showDialog(buildDialog(day, blockIds.length));
      // A block that arrived while the dialog was open is not covered by the answer.
      if (blockAction === 'delete' && listBlockIds().some(id => !blockIds.includes(id))) {
        return requestDeletion(day, onDeleted);
      }
      if (blockAction && editTrip(deleteDay(day.id, blockAction))) {
        onDeleted?.();
        showToast(
          blockAction === 'delete' ? 'Day deleted' : 'Day deleted. Its plan is in Trip Info.',
        );
      }
    },
    [editTrip, showDialog, tripId, tripStore],
  );
}
