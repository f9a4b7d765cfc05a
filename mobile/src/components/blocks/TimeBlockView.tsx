import { useRuntime } from '../../hooks/useRuntime';
import { Text } from '../Text';
import { BlockBody } from './BlockBody';
import type { BlockViewProps } from './blockViewProps';
import { textTargetStyle } from './cardLayout';

interface TimeBlockViewProps extends BlockViewProps<'time'> {
  /** For a card whose top row does not show the time. */
  hasTimeRange: boolean;
}

export function TimeBlockView({ block, hasTimeRange, onEdit, onLongPress }: TimeBlockViewProps) {
  const { formatter } = useRuntime();
  const { text } = block.payload;
  return (
    <BlockBody
      accessibilityHint="Edits the time and text"
      onPress={onEdit}
      onLongPress={onLongPress}
      style={textTargetStyle}>
      {hasTimeRange && (
        <Text variant="time" color="accentText">
          {formatter.formatTimeRange(block.payload)}
        </Text>
      )}
      {text ? <Text>{text}</Text> : <Text color="textSecondary">Add what's happening</Text>}
    </BlockBody>
  );
}
