import Users from 'lucide-react-native/icons/users';
import { useStore } from 'zustand';

import type { SyncState } from '../../domain/syncState';
import type { TripDocument } from '../../domain/tripDocument';
import { useRuntime } from '../../hooks/useRuntime';
import { Badge } from '../Badge';
import { SyncStatusBadge } from './SyncStatusBadge';

interface TripBadgesProps {
  tripId: string;
  isOnCover?: boolean;
}

/** "Shared" and the trip's sync status, as siblings that the parent lays out. */
export function TripBadges({ tripId, isOnCover = false }: TripBadgesProps) {
  const { state } = useRuntime().tripStore;
  const isShared = useStore(state, ({ documents }) => documents[tripId]?.trip.isShared);
  const status = useStore(state, ({ documents }) => getTripStatus(documents[tripId]));
  return (
    <>
      {isShared && (
        <Badge label="Shared" icon={Users} tone={isOnCover ? 'surfaceAccent' : 'accent'} />
      )}
      <SyncStatusBadge status={status} />
    </>
  );
}

function getTripStatus(document: TripDocument | undefined): SyncState['status'] {
  if (!document) {
    return 'synced';
  }
  const { queue, failures, conflicts } = document.sync;
  if (queue.length > 0) {
    return 'pending';
  }
  if (Object.keys(failures).length > 0) {
    return 'failed';
  }
  return conflicts.length > 0 ? 'conflict' : 'synced';
}
