import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useTripDocument } from '../../hooks/useTripDocument';
import { spacing } from '../../theme';
import { ConflictCard } from './ConflictCard';

interface SyncNoticesProps {
  tripId: string;
  /** Leaves out the conflicts and failures of other days. */
  dayId?: string;
  style?: StyleProp<ViewStyle>;
}

/** Every sync problem of a trip that needs the user's decision. Renders nothing without one. */
export function SyncNotices({ tripId, dayId, style }: SyncNoticesProps) {
  const document = useTripDocument(tripId);
  const conflicts = document?.sync.conflicts.filter(block => !dayId || block.dayId === dayId);
  if (!document || !conflicts?.length) {
    return null;
  }
  return (
    <View style={[styles.notices, style]}>
      {conflicts.map(version => (
        <ConflictCard key={version.id + version.updatedAt} document={document} version={version} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm },
});
