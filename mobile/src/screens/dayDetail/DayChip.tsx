import { View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDayReference, type NumberedDay } from '../../domain/dayDescriptions';
import { getDayOfMonth, joinMetadata } from '../../domain/formatting';
import { useRuntime } from '../../hooks/useRuntime';
import { createThemedStyles, radii, shadows, spacing } from '../../theme';

export const MAX_CHIP_FONT_SCALE = 1.5;

interface DayChipProps {
  day: NumberedDay;
  width: number;
  isSelected: boolean;
  isToday: boolean;
  onPress: () => void;
}

export function DayChip({ day, width, isSelected, isToday, onPress }: DayChipProps) {
  const styles = useStyles();
  const { formatter } = useRuntime();
  const label = day.date
    ? `${formatter.formatWeekday(day.date)} ${getDayOfMonth(day.date)}`
    : `Day ${day.number}`;

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={joinMetadata(formatDayReference(day, formatter), isToday && 'Today')}
      onPress={onPress}
      style={[styles.target, { width }]}>
      <View style={[styles.chip, isToday && styles.today, isSelected && styles.selected]}>
        <Text
          variant="secondaryStrong"
          color={isSelected ? 'onAccent' : 'textPrimary'}
          maxFontSizeMultiplier={MAX_CHIP_FONT_SCALE}
          numberOfLines={1}
          adjustsFontSizeToFit>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  chip: {
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 7,
    borderWidth: 1.5,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  today: { borderColor: colors.accent },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
