import UserX from 'lucide-react-native/icons/user-x';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { formatCount } from '../../domain/formatting';
import { useRuntime } from '../../hooks/useRuntime';
import { useTripDocument } from '../../hooks/useTripDocument';
import type { LostTrip } from '../../sync/server/lostTrips';
import { spacing } from '../../theme';
import { useConfirm } from '../Dialog';
import { Notice } from '../Notice';
import { showToast } from '../Toast';

/** The shared trips that have left this device, each with what can be kept of it. */
export function LostTripNotices({ style }: { style?: StyleProp<ViewStyle> }) {
  const { trips } = useStore(useRuntime().lostTrips.state);
  if (trips.length === 0) {
    return null;
  }
  return (
    <View style={[styles.notices, style]}>
      {trips.map(lostTrip => (
        <LostTripNotice key={lostTrip.copy.trip.id} lostTrip={lostTrip} />
      ))}
    </View>
  );
}

function LostTripNotice({ lostTrip }: { lostTrip: LostTrip }) {
  const { lostTrips } = useRuntime();
  const confirm = useConfirm();
  const hasReturned = useTripDocument(lostTrip.tripId) !== undefined;
  const { title } = lostTrip.copy.trip;

  async function keepCopy(): Promise<void> {
    await lostTrips.acceptOffer(lostTrip);
    showToast(`Saved as the private trip “${title}”`);
  }

  async function discardCopy(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Discard your copy?',
      message: `What this device still holds of “${title}” will be gone for good.`,
      confirmLabel: 'Discard my copy',
    });
    if (isConfirmed) {
      await lostTrips.dismissOffer(lostTrip);
    }
  }

  const actions =
    lostTrip.offer === 'nothing'
      ? [{ label: 'Dismiss', onPress: () => lostTrips.dismissOffer(lostTrip) }]
      : [
          { label: 'Keep as a private trip', onPress: keepCopy },
          { label: 'Discard', onPress: discardCopy },
        ];
  return (
    <Notice icon={UserX} message={describeLostTrip(lostTrip, hasReturned)} actions={actions} />
  );
}

function describeLostTrip({ offer, copy }: LostTrip, hasReturned: boolean): string {
  if (hasReturned && offer !== 'nothing') {
    return `“${copy.trip.title}” is back, without the changes that hadn't synced. You can keep them.`;
  }
  const lostAccess = `“${copy.trip.title}” was deleted, or is no longer shared with you.`;
  switch (offer) {
    case 'nothing':
      return lostAccess;
    case 'unsentBlocks':
      return `${lostAccess} You can keep ${formatCount(copy.blocks.length, 'block')} that hadn't synced.`;
    case 'wholeTrip':
      return `“${copy.trip.title}” is no longer on Daystack's server. This device still has a copy.`;
  }
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm },
});
