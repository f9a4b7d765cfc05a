import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useCallback, useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { SectionHeader } from '../../components/SectionHeader';
import { TextButton } from '../../components/TextButton';
import { showToast } from '../../components/Toast';
import { toCalendarDate } from '../../domain/dates';
import { listNumberedDays } from '../../domain/dayDescriptions';
import { addDay } from '../../domain/edits/dayEdits';
import type { Day } from '../../domain/records';
import type { TripDocument } from '../../domain/tripDocument';
import { useNow } from '../../hooks/useNow';
import { useRuntime } from '../../hooks/useRuntime';
import { useTripEditor } from '../../hooks/useTripEditor';
import { useTripSelector } from '../../hooks/useTripSelector';
import { useAppNavigation } from '../../navigation/routes';
import { spacing } from '../../theme';
import { useDayMenu } from '../dayMenu/useDayMenu';
import { DayRow } from './DayRow';
import { EmptySection } from './EmptySection';

interface DayListProps {
  tripId: string;
  days: Day[];
}

function countBlocksByDay({ blocks }: TripDocument): Map<string | null, number> {
  const counts = new Map<string | null, number>();
  for (const { dayId } of blocks) {
    counts.set(dayId, (counts.get(dayId) ?? 0) + 1);
  }
  return counts;
}

/** A nested list: it scrolls with the list around it, and renders the rows near its viewport. */
export const DayList = memo(function DayList({ tripId, days }: DayListProps) {
  const insets = useSafeAreaInsets();
  const { formatter } = useRuntime();
  const navigation = useAppNavigation();
  const editTrip = useTripEditor(tripId);
  const showDayMenu = useDayMenu(tripId);
  const today = toCalendarDate(useNow());
  const blockCounts = useTripSelector(tripId, countBlocksByDay);
  const numberedDays = useMemo(() => listNumberedDays(days), [days]);

  const openDay = useCallback(
    (dayId: string) => navigation.navigate('DayDetail', { tripId, dayId }),
    [navigation, tripId],
  );

  function appendDay(): void {
    const day = editTrip(addDay())?.days?.[0];
    if (day) {
      showToast(`${day.date ? formatter.formatWeekdayDate(day.date) : 'Day'} added`);
    }
  }

  return (
    <View style={[styles.section, { paddingBottom: insets.bottom + spacing.xl }]}>
      <SectionHeader
        title="Days"
        trailing={<TextButton label="Add day" icon={Plus} onPress={appendDay} />}
      />
      <FlatList
        data={numberedDays}
        initialNumToRender={8}
        windowSize={3}
        renderItem={({ item: day }) => (
          <DayRow
            day={day}
            blockCount={blockCounts?.get(day.id) ?? 0}
            isToday={day.date === today}
            isLast={day.number === days.length}
            onOpen={openDay}
            onShowMenu={showDayMenu}
          />
        )}
        ListEmptyComponent={
          <EmptySection
            icon={CalendarDays}
            message="No days yet. Set the dates to get one for each, or add days one by one.">
            <Button
              label="Set dates"
              tone="accent"
              onPress={() => navigation.navigate('EditDates', { tripId })}
            />
          </EmptySection>
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.lg },
});
