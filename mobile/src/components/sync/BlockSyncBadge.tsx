import type { Block } from '../../domain/records';
import { getSyncState } from '../../domain/syncState';
import { useTripSelector } from '../../hooks/useTripSelector';
import { SyncStatusBadge } from './SyncStatusBadge';

/** Renders nothing for a synced block. */
export function BlockSyncBadge({ block }: { block: Pick<Block, 'id' | 'tripId'> }) {
  const status = useTripSelector(block.tripId, document => getSyncState(document, block.id).status);
  return status && <SyncStatusBadge status={status} />;
}
