import Cloud from 'lucide-react-native/icons/cloud';

import { Badge } from '../../components/Badge';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { useAppNavigation } from '../../navigation/routes';
import { STATUS_DESCRIPTIONS } from './statusDescriptions';
import { useCloudState } from './useCloudState';

export function CloudSyncRow() {
  const navigation = useAppNavigation();
  const { status, skippedDocuments, lastSyncText } = useCloudState();
  const { badge, tone, summary = lastSyncText } = STATUS_DESCRIPTIONS[status];
  const skippedCount = skippedDocuments.length;
  return (
    <Row
      title="iCloud sync"
      subtitle={summary}
      leading={<IconTile icon={Cloud} />}
      trailing={
        status === 'upToDate' && skippedCount > 0 ? (
          <Badge label={`${skippedCount} skipped`} tone="warning" />
        ) : (
          <Badge label={badge} tone={tone} />
        )
      }
      onPress={() => navigation.navigate('CloudSync')}
    />
  );
}
