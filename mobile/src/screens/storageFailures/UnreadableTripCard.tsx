import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useConfirm } from '../../components/Dialog';
import { Explanation } from '../../components/Explanation';
import { showToast } from '../../components/Toast';
import type { UnreadableReason } from '../../domain/documentParsing';
import { useRuntime } from '../../hooks/useRuntime';
import { getTripKey } from '../../store/tripStorage';
import { spacing } from '../../theme';

const DESCRIPTIONS: Record<UnreadableReason, { title: string; message: string }> = {
  damaged: {
    title: "A trip couldn't be opened",
    message: 'Its saved data looks damaged. Daystack has left it untouched.',
  },
  newerFormat: {
    title: 'A trip needs a newer Daystack',
    message: 'It was saved by a later version. Update the app to open it.',
  },
};

const COPY_FILE = { fileName: 'Daystack trip.json', mimeType: 'application/json' };

interface UnreadableTripCardProps {
  tripId: string;
  reason: UnreadableReason;
}

export function UnreadableTripCard({ tripId, reason }: UnreadableTripCardProps) {
  const { tripStore, services, crashLog } = useRuntime();
  const confirm = useConfirm();
  const [isLoading, setIsLoading] = useState(false);

  async function reloadTrip(): Promise<void> {
    setIsLoading(true);
    await tripStore.loadTrips().catch(crashLog.recordError);
    setIsLoading(false);
    showToast(tripStore.isUnreadable(tripId) ? "It still can't be opened" : 'Your trip is back');
  }

  async function shareStoredValue(): Promise<void> {
    try {
      const text = await services.storage.getItem(getTripKey(tripId));
      await services.shareSheet.shareTextAsFile(text ?? '', COPY_FILE);
    } catch (error) {
      showToast("The copy couldn't be saved. Try again.");
      await crashLog.recordError(error);
    }
  }

  async function requestRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: "Remove the trip that can't be opened?",
      message:
        'Its data is erased from this device for good. Save a copy first if you may need it.',
      confirmLabel: 'Remove trip',
    });
    if (isConfirmed) {
      tripStore.removeTrip(tripId);
    }
  }

  return (
    <Card style={styles.card}>
      <Explanation icon={FileExclamationPoint} tone="warning" {...DESCRIPTIONS[reason]} />
      <View style={styles.actions}>
        <Button
          label="Try again"
          tone="accent"
          isBusy={isLoading}
          onPress={reloadTrip}
          style={styles.action}
        />
        <Button label="Save a copy" tone="muted" onPress={shareStoredValue} style={styles.action} />
        <Button label="Remove" tone="danger" onPress={requestRemoval} style={styles.action} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
