import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme';
import { SettingsPage } from '../settings/SettingsPage';
import { PrivateTripList } from './PrivateTripList';
import { SkippedDocuments } from './SkippedDocuments';
import { StatusAction } from './StatusAction';
import { STATUS_DESCRIPTIONS } from './statusDescriptions';
import { useCloudState } from './useCloudState';

export function CloudSyncScreen() {
  const { status, tripStatuses, skippedDocuments, lastSyncText } = useCloudState();
  const { icon, tone, title, message } = STATUS_DESCRIPTIONS[status];
  useAnnouncement(title);

  return (
    <SettingsPage title="iCloud sync">
      <Card>
        <EmptyState icon={icon} tone={tone} title={title} message={message}>
          {status !== 'unsupported' && (
            <>
              <StatusAction status={status} />
              <Text variant="metadata" color="textSecondary" align="center">
                {lastSyncText}
              </Text>
            </>
          )}
        </EmptyState>
      </Card>
      {skippedDocuments.length > 0 && <SkippedDocuments skippedDocuments={skippedDocuments} />}
      <PrivateTripList tripStatuses={tripStatuses} />
      <Text variant="secondary" color="textSecondary" style={styles.footnote}>
        Private trips are never sent to Daystack's server. A trip moves there only when you share
        it.
      </Text>
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.xs },
});
