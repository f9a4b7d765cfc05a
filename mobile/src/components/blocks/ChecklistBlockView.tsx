import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { setItemsDone } from '../../domain/edits/checklistEdits';
import type { ChecklistItem } from '../../domain/payloads';
import { useTripEditor } from '../../hooks/useTripEditor';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { Text, useLineHeight } from '../Text';
import { BlockBody } from './BlockBody';
import type { BlockViewProps } from './blockViewProps';
import { ItemCheckbox } from './ItemCheckbox';

export function ChecklistBlockView({ block, onLongPress }: BlockViewProps<'checklist'>) {
  const { title, items } = block.payload;
  return (
    <>
      {title ? <Text variant="bodyStrong">{title}</Text> : null}
      {items.length === 0 ? (
        <Text color="textSecondary">No items yet</Text>
      ) : (
        <View style={styles.items}>
          {items.map(item => (
            <ChecklistItemRow
              key={item.id}
              tripId={block.tripId}
              blockId={block.id}
              item={item}
              onLongPress={onLongPress}
            />
          ))}
        </View>
      )}
    </>
  );
}

interface ChecklistItemRowProps {
  tripId: string;
  blockId: string;
  item: ChecklistItem;
  onLongPress: () => void;
}

const ChecklistItemRow = memo(function ChecklistItemRow({
  tripId,
  blockId,
  item,
  onLongPress,
}: ChecklistItemRowProps) {
  const editTrip = useTripEditor(tripId);
  const lineHeight = useLineHeight('body');
  return (
    <BlockBody
      role="checkbox"
      aria-checked={item.done}
      onPress={() => editTrip(setItemsDone(blockId, [item.id], !item.done))}
      onLongPress={onLongPress}
      style={styles.item}>
      <View style={[styles.checkbox, { height: lineHeight }]}>
        <ItemCheckbox isChecked={item.done} />
      </View>
      <Text
        color={item.done ? 'textSecondary' : 'textPrimary'}
        style={[styles.text, item.done && styles.doneText]}>
        {item.text}
      </Text>
    </BlockBody>
  );
});

const styles = StyleSheet.create({
  items: { marginBottom: -spacing.sm },
  item: {
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 11,
  },
  // Centres the box on the item's first line.
  checkbox: { justifyContent: 'center' },
  text: { flex: 1 },
  doneText: { textDecorationLine: 'line-through' },
});
