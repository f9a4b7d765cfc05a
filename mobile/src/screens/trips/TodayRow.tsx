import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { formatCount, type Formatter, joinMetadata } from '../../domain/formatting';
import { findTodayPlan, type TodayPlan } from '../../domain/today';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { useRuntime } from '../../hooks/useRuntime';
import { useTripSelector } from '../../hooks/useTripSelector';
import { useAppNavigation } from '../../navigation/routes';
import { spacing } from '../../theme';

interface TodayRowProps {
  tripId: string;
  now: Date;
}

function describePlan(
  { day, blockCount, nextBlock }: TodayPlan,
  formatter: Formatter,
): { caption: string; title: string } {
  const blocks = blockCount > 0 && formatCount(blockCount, 'block');
  const dayTitle = joinMetadata(day.label, blocks) || 'Nothing planned yet';
  return nextBlock
    ? {
        caption: joinMetadata('up next', formatter.formatTime(nextBlock.payload.start)),
        title: nextBlock.payload.text.trim() || dayTitle,
      }
    : { caption: 'today', title: dayTitle };
}

/** A trip's next time block, with a button that opens today. Empty if today has no day. */
export function TodayRow({ tripId, now }: TodayRowProps) {
  const { formatter } = useRuntime();
  const navigation = useAppNavigation();
  const isTextLarge = useIsTextLarge();
  const plan = useTripSelector(tripId, document => findTodayPlan(document, now));
  if (!plan) {
    return null;
  }
  const { caption, title } = describePlan(plan, formatter);
  const params = { tripId, dayId: plan.day.id, blockId: plan.nextBlock?.id };

  return (
    <View style={styles.row}>
      <View style={[styles.text, isTextLarge && styles.fullWidth]}>
        <Text variant="label" color="accentText">
          {caption}
        </Text>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
      </View>
      <Button
        label="Today"
        icon={ArrowRight}
        tone="accent"
        onPress={() => navigation.navigate('DayDetail', params)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  text: { flexGrow: 1, flexBasis: 130 },
  fullWidth: { flexBasis: '100%' },
});
