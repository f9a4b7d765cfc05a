import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { formatCount } from '../../domain/formatting';
import { findBlock, type TripDocument } from '../../domain/tripDocument';
import { useAccountId } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRuntime } from '../../hooks/useRuntime';
import { useTripDocument } from '../../hooks/useTripDocument';
import { needsSignIn } from '../../sync/server/sharedTrips';
import { spacing } from '../../theme';
import { Text } from '../Text';
import { ConflictCard } from './ConflictCard';
import { FailureNotice } from './FailureNotice';
import { SignInNotice } from './SignInNotice';
import { SyncErrorNotice } from './SyncErrorNotice';

/** The rest appear as the user answers these, so that the plan stays within reach. */
const MAX_RECORD_NOTICE_COUNT = 3;

interface SyncNoticesProps {
  tripId: string;
  /** Leaves out the conflicts and failures of other days. */
  dayId?: string;
  style?: StyleProp<ViewStyle>;
}

/** Every sync problem of a trip, with its actions. Renders nothing without one. */
export function SyncNotices({ tripId, dayId, style }: SyncNoticesProps) {
  const document = useTripDocument(tripId);
  const accountId = useAccountId();
  const isOnline = useIsOnline();
  const passError = useStore(useRuntime().serverSync.state, ({ errors }) => errors[tripId]);
  if (!document) {
    return null;
  }

  const isSignInNeeded = needsSignIn(document, accountId);
  // Working offline is normal, and the "Not synced" badge covers it.
  const uploadError =
    !isSignInNeeded && isOnline && document.sync.queue.length > 0 ? passError : undefined;
  const recordNotices = renderRecordNotices(document, dayId);
  const hiddenCount = recordNotices.length - MAX_RECORD_NOTICE_COUNT;
  if (!isSignInNeeded && !uploadError && recordNotices.length === 0) {
    return null;
  }
  return (
    <View style={[styles.notices, style]}>
      {isSignInNeeded && <SignInNotice trip={document.trip} />}
      {uploadError ? <SyncErrorNotice tripId={tripId} reason={uploadError} /> : null}
      {recordNotices.slice(0, MAX_RECORD_NOTICE_COUNT)}
      {hiddenCount > 0 && (
        <Text variant="metadata" color="textSecondary" align="center">
          {formatCount(hiddenCount, 'more change')} to review
        </Text>
      )}
    </View>
  );
}

function renderRecordNotices(document: TripDocument, dayId?: string): ReactElement[] {
  const conflicts = document.sync.conflicts.filter(version => !dayId || version.dayId === dayId);
  const failedIds = Object.keys(document.sync.failures).filter(
    id => !dayId || id === dayId || findBlock(document, id)?.dayId === dayId,
  );
  return [
    ...conflicts.map(version => (
      <ConflictCard key={version.id + version.updatedAt} document={document} version={version} />
    )),
    ...failedIds.map(id => <FailureNotice key={id} document={document} recordId={id} />),
  ];
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm },
});
