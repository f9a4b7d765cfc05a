import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { formatBlockTitle } from '../../domain/blockDescriptions';
import { formatDayTitle, listNumberedDays } from '../../domain/dayDescriptions';
import { enqueueRecords } from '../../domain/syncState';
import { findBlock, type TripDocument } from '../../domain/tripDocument';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppNavigation } from '../../navigation/routes';
import { discardFailedChange } from '../../sync/server/sharedTrips';
import { useConfirm } from '../Dialog';
import { Notice } from '../Notice';

interface FailureNoticeProps {
  document: TripDocument;
  recordId: string;
}

/** A change that the server rejected, with its reason. */
export function FailureNotice({ document, recordId }: FailureNoticeProps) {
  const tripId = document.trip.id;
  const { tripStore } = useRuntime();
  const confirm = useConfirm();
  const record = useEditableRecord(document, recordId);
  const subject = record ? `Your change to “${record.title}”` : 'Your deletion';

  function retryChange(): void {
    tripStore.updateDocument(tripId, current => enqueueRecords(current, [recordId]));
  }

  async function discardChange(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Discard your change?',
      message: `${subject} will be undone, so you'll see what the other members see.`,
      confirmLabel: 'Discard my change',
    });
    if (isConfirmed) {
      tripStore.updateDocument(tripId, current => discardFailedChange(current, recordId));
    }
  }

  return (
    <Notice
      icon={CircleAlert}
      tone="danger"
      message={`${subject} couldn't be synced. ${document.sync.failures[recordId]}`}
      actions={[
        ...(record ? [{ label: 'Edit', onPress: record.openEditor }] : []),
        { label: 'Try again', onPress: retryChange },
        { label: 'Discard', onPress: discardChange },
      ]}
    />
  );
}

/** Returns `null` for a tombstone. */
function useEditableRecord(
  document: TripDocument,
  recordId: string,
): { title: string; openEditor: () => void } | null {
  const { navigate } = useAppNavigation();
  const { id: tripId, title } = document.trip;
  const block = findBlock(document, recordId);
  if (block) {
    return {
      title: formatBlockTitle(block),
      openEditor: () => navigate('BlockEditor', { tripId, mode: 'edit', block }),
    };
  }
  const day = listNumberedDays(document.days).find(({ id }) => id === recordId);
  if (day) {
    return {
      title: formatDayTitle(day),
      openEditor: () => navigate('EditDay', { tripId, dayId: day.id, field: 'label' }),
    };
  }
  return recordId === tripId
    ? { title, openEditor: () => navigate('RenameTrip', { tripId }) }
    : null;
}
