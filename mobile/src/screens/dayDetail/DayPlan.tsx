import Layers from 'lucide-react-native/icons/layers';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlockList } from '../../components/blocks';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SyncNotices } from '../../components/sync';
import { toCalendarDate } from '../../domain/dates';
import type { NumberedDay } from '../../domain/dayDescriptions';
import { listBlocks } from '../../domain/ordering';
import { findNextTimeBlock } from '../../domain/today';
import { useNow } from '../../hooks/useNow';
import { useTripSelector } from '../../hooks/useTripSelector';
import { useAppNavigation } from '../../navigation/routes';
import { radii, spacing } from '../../theme';
import { AddBlockBar } from './AddBlockBar';
import { DayHeader } from './DayHeader';
import { DayStrip } from './DayStrip';

interface DayPlanProps {
  days: NumberedDay[];
  day: NumberedDay;
  scrollToBlockId?: string;
}

export function DayPlan({ days, day, scrollToBlockId }: DayPlanProps) {
  const navigation = useAppNavigation();
  const now = useNow();
  const upNextBlockId = useTripSelector(
    day.tripId,
    document => findNextTimeBlock(day, listBlocks(document, day.id), now)?.id,
  );
  const selectDay = useCallback(
    (dayId: string) => navigation.setParams({ dayId, blockId: undefined }),
    [navigation],
  );

  return (
    <Screen>
      <DayHeader day={day} />
      {days.length > 1 && (
        <DayStrip
          days={days}
          selectedIndex={days.indexOf(day)}
          today={toCalendarDate(now)}
          onSelect={selectDay}
        />
      )}
      <BlockList
        key={day.id}
        tripId={day.tripId}
        dayId={day.id}
        scrollToBlockId={scrollToBlockId}
        upNextBlockId={upNextBlockId}
        header={
          <View style={styles.listHeader}>
            <SyncNotices tripId={day.tripId} dayId={day.id} style={styles.notices} />
          </View>
        }
        footer={<View style={styles.listFooter} />}
        emptyState={
          <EmptyState
            icon={Layers}
            title="Nothing planned"
            message="Add a time, a place or a note below, or paste something you copied."
          />
        }
      />
      <AddBlockBar tripId={day.tripId} dayId={day.id} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingTop: spacing.xs },
  notices: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  // The Add block bar overlaps the list by its corner radius.
  listFooter: { height: radii.sheet + spacing.sm },
});
