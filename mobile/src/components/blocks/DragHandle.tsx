import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { type AccessibilityActionEvent, Pressable, StyleSheet } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { formatBlockTitle } from '../../domain/blockDescriptions';
import type { Block } from '../../domain/records';
import { MIN_TOUCH_SIZE } from '../../theme';
import { Icon } from '../Icon';
import { useBlockActions } from './useBlockActions';

const ACCESSIBILITY_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface DragHandleProps {
  block: Block;
  /** Whether a finger is on the list. */
  isTouchActive: SharedValue<boolean>;
}

export function DragHandle({ block, isTouchActive }: DragHandleProps) {
  const startDrag = useReorderableDrag();
  const { shiftBlock } = useBlockActions(block.tripId);

  function handlePressIn(): void {
    // A quick tap can end before this runs, and nothing would then end the drag.
    if (isTouchActive.get()) {
      startDrag();
    }
  }

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    shiftBlock(block, nativeEvent.actionName === 'moveUp' ? -1 : 1);
  }

  return (
    <Pressable
      testID="drag-handle"
      role="button"
      aria-label={`Reorder ${formatBlockTitle(block)}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAction}
      onPressIn={handlePressIn}
      style={styles.handle}>
      <Icon icon={GripVertical} color="iconMuted" size={18} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  handle: {
    zIndex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginRight: -6,
  },
});
