import Cloud from 'lucide-react-native/icons/cloud';

import { Badge } from '../../components/Badge';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { joinMetadata } from '../../domain/formatting';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { useAppNavigation } from '../../navigation/routes';
import { STATUS_DESCRIPTIONS } from './statusDescriptions';
import { useCloudState } from './useCloudState';

export function CloudSyncRow() {
  const navigation = useAppNavigation();
  const hasBadge = !useIsTextLarge();
  const { status, skippedDocuments, lastSyncText } = useCloudState();
  const { badge, tone, summary = lastSyncText } = STATUS_DESCRIPTIONS[status];
  const isIncomplete = status === 'upToDate' && skippedDocuments.length > 0;
  const label = isIncomplete ? `${skippedDocuments.length} skipped` : badge;
  return (
    <Row
      title="iCloud sync"
      subtitle={hasBadge ? summary : joinMetadata(label, summary)}
      leading={<IconTile icon={Cloud} />}
      trailing={
        hasBadge ? <Badge label={label} tone={isIncomplete ? 'warning' : tone} /> : undefined
      }
      onPress={() => navigation.navigate('CloudSync')}
    />
  );
}
