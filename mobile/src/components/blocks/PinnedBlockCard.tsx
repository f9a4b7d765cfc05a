import Pin from 'lucide-react-native/icons/pin';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { formatDayReference, type NumberedDay } from '../../domain/dayDescriptions';
import type { Block } from '../../domain/records';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppNavigation } from '../../navigation/routes';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { BlockCard } from './BlockCard';

interface PinnedBlockCardProps {
  block: Block;
  /** The day that `block` belongs to. */
  day: NumberedDay;
}

/** A pinned block in Trip Info. Its label opens its day. */
export const PinnedBlockCard = memo(function PinnedBlockCard({ block, day }: PinnedBlockCardProps) {
  const navigation = useAppNavigation();
  const dayReference = formatDayReference(day, useRuntime().formatter);
  const dayParams = { tripId: block.tripId, dayId: day.id, blockId: block.id };

  const heading = (
    <Touchable
      aria-label={`Pinned from ${dayReference}`}
      accessibilityHint="Opens that day"
      onPress={() => navigation.navigate('DayDetail', dayParams)}
      style={styles.heading}>
      <Icon icon={Pin} color="accentText" size={16} />
      <Text variant="label" color="accentText" numberOfLines={1} style={styles.label}>
        {dayReference}
      </Text>
    </Touchable>
  );

  return <BlockCard block={block} heading={heading} hasTimeRange />;
});

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 14,
  },
  label: { flexShrink: 1 },
});
