import CircleAlert from 'lucide-react-native/icons/circle-alert';
import GitCompare from 'lucide-react-native/icons/git-compare';

import type { SyncState } from '../../domain/syncState';
import { Badge } from '../Badge';
import { PendingBadge } from './PendingBadge';

export function SyncStatusBadge({ status }: Pick<SyncState, 'status'>) {
  switch (status) {
    case 'synced':
      return null;
    case 'pending':
      return <PendingBadge />;
    case 'conflict':
      return <Badge label="Conflict" icon={GitCompare} tone="warning" />;
    case 'failed':
      return <Badge label="Sync failed" icon={CircleAlert} tone="danger" />;
  }
}
