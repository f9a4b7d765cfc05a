import { Text } from '../Text';
import { BlockBody } from './BlockBody';
import type { BlockViewProps } from './blockViewProps';
import { textTargetStyle } from './cardLayout';

export function TextBlockView({ block, onEdit, onLongPress }: BlockViewProps<'text'>) {
  return (
    <BlockBody
      accessibilityHint="Edits the text"
      onPress={onEdit}
      onLongPress={onLongPress}
      style={textTargetStyle}>
      <Text>{block.payload.body}</Text>
    </BlockBody>
  );
}
