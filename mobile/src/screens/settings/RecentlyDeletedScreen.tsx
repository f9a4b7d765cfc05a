import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Text } from '../../components/Text';
import { countRetentionDaysLeft, RETENTION_DAY_COUNT } from '../../domain/retention';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme';
import { DeletedTripCard } from './DeletedTripCard';
import { SettingsPage } from './SettingsPage';
import { useDeletedTrips } from './useDeletedTrips';

const EXPLANATION = `A deleted trip stays here for ${RETENTION_DAY_COUNT} days, and is then erased for good.`;

export function RecentlyDeletedScreen() {
  const documents = useDeletedTrips();
  const now = useNow();
  return (
    <SettingsPage title="Recently deleted">
      {documents.length === 0 ? (
        <EmptyState icon={ArchiveRestore} title="Nothing to restore" message={EXPLANATION} />
      ) : (
        <Text variant="secondary" color="textSecondary" style={styles.explanation}>
          {EXPLANATION}
        </Text>
      )}
      {documents.map(document => (
        <DeletedTripCard
          key={document.trip.id}
          trip={document.trip}
          remainingDayCount={countRetentionDaysLeft(document, now)}
        />
      ))}
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: spacing.xs },
});
