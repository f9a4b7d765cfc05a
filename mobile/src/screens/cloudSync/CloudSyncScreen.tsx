import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme';
import { PrivateTripList } from './PrivateTripList';
import { SkippedDocuments } from './SkippedDocuments';
import { StatusAction } from './StatusAction';
import { STATUS_DESCRIPTIONS } from './statusDescriptions';
import { useCloudState } from './useCloudState';

export function CloudSyncScreen() {
  const insets = useSafeAreaInsets();
  const { status, tripStatuses, skippedDocuments, lastSyncedAt, lastSyncText } = useCloudState();
  const { icon, tone, title, message } = STATUS_DESCRIPTIONS[status];
  useAnnouncement(title);

  return (
    <Screen>
      <ScreenHeader title="iCloud sync" subtitle={lastSyncedAt ? lastSyncText : undefined} />
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
        <Card>
          <EmptyState icon={icon} tone={tone} title={title} message={message}>
            {status !== 'offline' && status !== 'unsupported' && <StatusAction status={status} />}
          </EmptyState>
        </Card>
        {skippedDocuments.length > 0 && <SkippedDocuments skippedDocuments={skippedDocuments} />}
        <PrivateTripList tripStatuses={tripStatuses} />
        <Text variant="secondary" color="textSecondary" style={styles.footnote}>
          Private trips are never sent to Daystack's server. A trip moves there only when you share
          it.
        </Text>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  footnote: { paddingHorizontal: spacing.xs },
});
