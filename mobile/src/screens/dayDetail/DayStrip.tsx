import { memo, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { CalendarDate } from '../../domain/dates';
import type { NumberedDay } from '../../domain/dayDescriptions';
import { spacing } from '../../theme';
import { DayChip, MAX_CHIP_FONT_SCALE } from './DayChip';

/** Chips have one width, so that the strip can open at any day without measuring the others. */
const CHIP_WIDTH = 80;
const EDGE_PADDING = spacing.md;

interface DayStripProps {
  days: NumberedDay[];
  selectedIndex: number;
  today: CalendarDate;
  onSelect: (dayId: string) => void;
}

/** The days of the trip in a row, which keeps the selected one centred. */
export const DayStrip = memo(function DayStrip({
  days,
  selectedIndex,
  today,
  onSelect,
}: DayStripProps) {
  const list = useRef<FlatList<NumberedDay>>(null);
  const stripWidth = useSafeAreaFrame().width;
  const isMotionReduced = useReducedMotion();
  const chipWidth = CHIP_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_CHIP_FONT_SCALE);
  const getChipOffset = (index: number): number => EDGE_PADDING + index * chipWidth;

  const offset = Math.max(0, getChipOffset(selectedIndex) - (stripWidth - chipWidth) / 2);

  // In a `memo` component, React 19.2's `useEffectEvent` would keep the first render's `offset`.
  useEffect(() => {
    list.current?.scrollToOffset({ offset, animated: !isMotionReduced });
  }, [offset, isMotionReduced]);

  return (
    <FlatList
      ref={list}
      role="tablist"
      aria-label="Days"
      horizontal
      showsHorizontalScrollIndicator={false}
      data={days}
      renderItem={({ item: day, index }) => (
        <DayChip
          day={day}
          width={chipWidth}
          isSelected={index === selectedIndex}
          isToday={day.date === today}
          onPress={() => onSelect(day.id)}
        />
      )}
      getItemLayout={(_days, index) => ({ index, length: chipWidth, offset: getChipOffset(index) })}
      initialNumToRender={Math.ceil(stripWidth / chipWidth)}
      windowSize={3}
      onContentSizeChange={() => list.current?.scrollToOffset({ offset, animated: false })}
      style={styles.strip}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: EDGE_PADDING },
});
