import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useStore } from 'zustand';

import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import type { SyncState } from '../../domain/syncState';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppNavigation } from '../../navigation/routes';
import { getCloudSyncState, type PassReport } from '../../sync/icloud/cloudStatus';
import type { Tone } from '../../theme';
import { SettingsSection } from '../settings/SettingsSection';

const SYNC_STATE_DESCRIPTIONS: Record<
  SyncState['status'],
  { label: string; icon: LucideIcon; tone: Tone }
> = {
  synced: { label: 'In iCloud', icon: Check, tone: 'accent' },
  pending: { label: 'Waiting to sync', icon: RefreshCw, tone: 'neutral' },
  conflict: { label: 'Has an edit to review', icon: TriangleAlert, tone: 'warning' },
  failed: { label: 'Not synced', icon: TriangleAlert, tone: 'warning' },
};

/** Lists the private trips that `tripStatuses` covers, each with its sync state. */
export function PrivateTripList({ tripStatuses }: Pick<PassReport, 'tripStatuses'>) {
  const navigation = useAppNavigation();
  const { documents } = useStore(useRuntime().tripStore.state);
  const listedDocuments = Object.values(documents)
    .filter(({ trip }) => trip.id in tripStatuses && !trip.isShared && trip.deletedAt === null)
    .sort((left, right) => left.trip.title.localeCompare(right.trip.title));

  if (listedDocuments.length === 0) {
    return null;
  }
  return (
    <SettingsSection title="Private trips">
      <RowGroup>
        {listedDocuments.map(document => {
          const { id: tripId, title } = document.trip;
          const { status, lastError } = getCloudSyncState(document, tripStatuses);
          const { label, icon, tone } = SYNC_STATE_DESCRIPTIONS[status];
          return (
            <Row
              key={tripId}
              title={title}
              subtitle={lastError ?? label}
              leading={<IconTile icon={icon} tone={tone} />}
              onPress={() => navigation.navigate('TripDetail', { tripId })}
            />
          );
        })}
      </RowGroup>
    </SettingsSection>
  );
}
