import Pin from 'lucide-react-native/icons/pin';
import { memo, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useIsActive } from 'react-native-reorderable-list';

import { formatChecklistProgress } from '../../domain/blockDescriptions';
import { joinMetadata } from '../../domain/formatting';
import type { Block } from '../../domain/records';
import { useRuntime } from '../../hooks/useRuntime';
import { createThemedStyles, durations, shadows } from '../../theme';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { BlockCard } from './BlockCard';
import { DragHandle } from './DragHandle';
import { useDisplayedBlock } from './useDisplayedBlocks';

interface BlockRowProps {
  tripId: string;
  blockId: string;
  isEntering: boolean;
  isExiting: boolean;
  isUpNext: boolean;
  isHighlighted: boolean;
  isTouchActive: SharedValue<boolean>;
}

/** A draggable card in `BlockList`. */
export const BlockRow = memo(function BlockRow({
  tripId,
  blockId,
  isEntering,
  isExiting,
  isUpNext,
  isHighlighted,
  isTouchActive,
}: BlockRowProps) {
  const styles = useStyles();
  const isDragged = useIsActive();
  const transitionStyle = useTransitionStyle(isEntering, isExiting);
  const block = useDisplayedBlock(tripId, blockId);
  if (!block) {
    return null;
  }

  return (
    <Animated.View style={[transitionStyle, isExiting && styles.exiting]}>
      <BlockCard
        block={block}
        heading={
          <View style={styles.heading}>
            <DragHandle block={block} isTouchActive={isTouchActive} />
            <KindLabel block={block} />
          </View>
        }
        badges={
          <>
            {isUpNext && <Badge label="Up next" />}
            {block.pinned && (
              <View accessible role="img" aria-label="Pinned to trip">
                <Icon icon={Pin} color="accentText" size={16} />
              </View>
            )}
          </>
        }
        style={[isHighlighted && styles.highlighted, isDragged && styles.dragged]}
      />
    </Animated.View>
  );
});

function KindLabel({ block }: { block: Block }) {
  const { formatter } = useRuntime();
  const styles = useStyles();
  if (block.kind === 'time') {
    return (
      <Text variant="time" color="accentText" style={styles.label}>
        {formatter.formatTimeRange(block.payload)}
      </Text>
    );
  }
  const hasItems = block.kind === 'checklist' && block.payload.items.length > 0;
  return (
    <Text variant="label" color="textSecondary" style={styles.label}>
      {joinMetadata(block.kind, hasItems && formatChecklistProgress(block.payload.items))}
    </Text>
  );
}

/** Mount and unmount animations would also run on each scroll and drop, which remount rows. */
function useTransitionStyle(isEntering: boolean, isExiting: boolean) {
  const visibility = useSharedValue(isEntering ? 0 : 1);
  const targetVisibility = isExiting ? 0 : 1;

  useEffect(() => {
    visibility.set(withTiming(targetVisibility, { duration: durations.normal }));
  }, [visibility, targetVisibility]);

  return useAnimatedStyle(() => ({
    opacity: visibility.get(),
    transform: [{ scale: 0.96 + 0.04 * visibility.get() }],
  }));
}

const useStyles = createThemedStyles(colors => ({
  heading: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', pointerEvents: 'box-none' },
  label: { flexShrink: 1 },
  exiting: { pointerEvents: 'none' },
  highlighted: { boxShadow: `0 0 0 2px ${colors.accent}` },
  dragged: { boxShadow: `0 0 0 1px ${colors.border}, ${shadows.floating}` },
}));
