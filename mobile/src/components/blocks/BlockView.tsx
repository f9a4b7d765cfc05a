import { Text } from '../Text';
import type { BlockViewProps } from './blockViewProps';
import { ChecklistBlockView } from './ChecklistBlockView';
import { ImageBlockView } from './ImageBlockView';
import { LinkBlockView } from './LinkBlockView';
import { PhoneBlockView } from './PhoneBlockView';
import { TextBlockView } from './TextBlockView';
import { TimeBlockView } from './TimeBlockView';

interface AnyBlockViewProps extends BlockViewProps {
  /** Whether a time block shows its time above its text. */
  hasTimeRange: boolean;
}

export function BlockView({ block, hasTimeRange, ...handlers }: AnyBlockViewProps) {
  switch (block.kind) {
    case 'text':
      return <TextBlockView block={block} {...handlers} />;
    case 'checklist':
      return <ChecklistBlockView block={block} {...handlers} />;
    case 'location':
      return <Text variant="bodyStrong">{block.payload.name}</Text>;
    case 'link':
      return <LinkBlockView block={block} {...handlers} />;
    case 'time':
      return <TimeBlockView block={block} hasTimeRange={hasTimeRange} {...handlers} />;
    case 'phone':
      return <PhoneBlockView block={block} {...handlers} />;
    case 'image':
      return <ImageBlockView block={block} {...handlers} />;
  }
}
