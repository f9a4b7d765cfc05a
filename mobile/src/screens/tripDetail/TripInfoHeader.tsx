import Pin from 'lucide-react-native/icons/pin';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAddBlock } from '../../components/blocks';
import { SectionHeader } from '../../components/SectionHeader';
import { SyncNotices } from '../../components/sync';
import { TextButton } from '../../components/TextButton';
import { listBlocks } from '../../domain/ordering';
import type { TripDocument } from '../../domain/tripDocument';
import { useTripSelector } from '../../hooks/useTripSelector';
import { spacing } from '../../theme';
import { EmptySection } from './EmptySection';

function isTripInfoEmpty(document: TripDocument): boolean {
  return !document.blocks.some(block => block.pinned) && listBlocks(document, null).length === 0;
}

export const TripInfoHeader = memo(function TripInfoHeader({ tripId }: { tripId: string }) {
  const { showAddMenu } = useAddBlock(tripId, null);
  const isEmpty = useTripSelector(tripId, isTripInfoEmpty);
  return (
    <View style={styles.header}>
      <SyncNotices tripId={tripId} style={styles.notices} />
      <SectionHeader
        title="Trip Info"
        trailing={<TextButton label="Add block" icon={Plus} onPress={showAddMenu} />}
      />
      {isEmpty && (
        <EmptySection
          icon={Pin}
          message="Keep bookings and contacts here. Blocks that you pin from a day show up too."
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  notices: { marginTop: spacing.md },
});
