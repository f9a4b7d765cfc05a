import type { BlockViewProps } from './blockViewProps';
import { ChecklistBlockView } from './ChecklistBlockView';
import { ImageBlockView } from './ImageBlockView';
import { LinkBlockView } from './LinkBlockView';
import { LocationBlockView } from './LocationBlockView';
import { PhoneBlockView } from './PhoneBlockView';
import { TextBlockView } from './TextBlockView';
import { TimeBlockView } from './TimeBlockView';
import { ViewportObserver } from './ViewportObserver';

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
      return (
        <ViewportObserver>
          {isNearViewport => (
            <LocationBlockView block={block} isNearViewport={isNearViewport} {...handlers} />
          )}
        </ViewportObserver>
      );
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
