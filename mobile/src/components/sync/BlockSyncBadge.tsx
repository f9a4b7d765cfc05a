import { useStore } from 'zustand';

import type { Block } from '../../domain/records';
import { getSyncState } from '../../domain/syncState';
import { useRuntime } from '../../hooks/useRuntime';
import { SyncStatusBadge } from './SyncStatusBadge';

/** Renders nothing for a synced block. */
export function BlockSyncBadge({ block }: { block: Pick<Block, 'id' | 'tripId'> }) {
  const status = useStore(useRuntime().tripStore.state, ({ documents }) => {
    const document = documents[block.tripId];
    return document ? getSyncState(document, block.id).status : 'synced';
  });
  return <SyncStatusBadge status={status} />;
}
