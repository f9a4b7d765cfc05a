import Users from 'lucide-react-native/icons/users';

import type { SyncState } from '../../domain/syncState';
import type { TripDocument } from '../../domain/tripDocument';
import { useTripSelector } from '../../hooks/useTripSelector';
import { Badge } from '../Badge';
import { SyncStatusBadge } from './SyncStatusBadge';

interface TripBadgesProps {
  tripId: string;
  isOnCover?: boolean;
}

/** "Shared" and the trip's sync status, as siblings that the parent lays out. */
export function TripBadges({ tripId, isOnCover = false }: TripBadgesProps) {
  const isShared = useTripSelector(tripId, ({ trip }) => trip.isShared);
  const status = useTripSelector(tripId, getTripStatus);
  return (
    <>
      {isShared && (
        <Badge label="Shared" icon={Users} tone={isOnCover ? 'surfaceAccent' : 'accent'} />
      )}
      {status && <SyncStatusBadge status={status} />}
    </>
  );
}

function getTripStatus(document: TripDocument): SyncState['status'] {
  const { queue, failures, conflicts } = document.sync;
  if (queue.length > 0) {
    return 'pending';
  }
  if (Object.keys(failures).length > 0) {
    return 'failed';
  }
  return conflicts.length > 0 ? 'conflict' : 'synced';
}
