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
    async (day, onDeleted) => {
      const document = tripStore.getDocument(tripId);
      const blockCount = document ? listBlocks(document, day.id).length : 0;
      const blockAction = await showDialog(buildDialog(day, blockCount));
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
