import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { type AccessibilityActionEvent, Pressable, StyleSheet } from 'react-native';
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

export function DragHandle({ block }: { block: Block }) {
  const startDrag = useReorderableDrag();
  const { shiftBlock } = useBlockActions(block.tripId);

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
      onPressIn={startDrag}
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
