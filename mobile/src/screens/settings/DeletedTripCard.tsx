import { useMutation } from '@tanstack/react-query';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useConfirm } from '../../components/Dialog';
import { showRequestError } from '../../components/RequestErrorNotice';
import { Row } from '../../components/Row';
import { showToast } from '../../components/Toast';
import { TripCover } from '../../components/TripCover';
import { setTripDeleted } from '../../domain/edits/tripEdits';
import { formatCount, joinMetadata } from '../../domain/formatting';
import type { Trip } from '../../domain/records';
import { formatTripDates } from '../../domain/tripDescriptions';
import { useRuntime } from '../../hooks/useRuntime';
import { useTripEditor } from '../../hooks/useTripEditor';
import { purgeTrip } from '../../runtime/cleanup';
import { spacing } from '../../theme';

interface DeletedTripCardProps {
  trip: Trip;
  remainingDayCount: number;
}

export function DeletedTripCard({ trip, remainingDayCount }: DeletedTripCardProps) {
  const runtime = useRuntime();
  const confirm = useConfirm();
  const editTrip = useTripEditor(trip.id);
  const purge = useMutation({
    mutationFn: () => purgeTrip(runtime, trip.id),
    onError: showRequestError,
  });
  const subtitle = joinMetadata(
    remainingDayCount > 0 ? `${formatCount(remainingDayCount, 'day')} left` : 'Erased soon',
    trip.startDate && formatTripDates(trip, runtime.formatter),
  );

  function restoreTrip(): void {
    if (editTrip(setTripDeleted(false))) {
      showToast('Trip restored');
    }
  }

  async function requestPurge(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete “${trip.title}” for good?`,
      message:
        "Its days, blocks and images are erased from all your devices. This can't be undone.",
      confirmLabel: 'Delete for good',
    });
    if (isConfirmed) {
      purge.mutate();
    }
  }

  return (
    <Card style={styles.card}>
      <Row title={trip.title} subtitle={subtitle} leading={<TripCover trip={trip} size={48} />} />
      <View style={styles.actions}>
        <Button
          label="Restore"
          accessibilityLabel={`Restore ${trip.title}`}
          icon={ArchiveRestore}
          tone="accent"
          isDisabled={purge.isPending}
          onPress={restoreTrip}
          style={styles.action}
        />
        <Button
          label="Delete now"
          accessibilityLabel={`Delete now: ${trip.title}`}
          tone="danger"
          isBusy={purge.isPending}
          onPress={requestPurge}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, paddingBottom: spacing.lg },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  action: { flexGrow: 1 },
});
