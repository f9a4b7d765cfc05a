import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';

import { getLinkHost } from '../../domain/links';
import { useServices } from '../../hooks/useRuntime';
import { ActionRow } from './ActionRow';
import type { BlockViewProps } from './blockViewProps';
import { openInBrowser } from './externalActions';

export function LinkBlockView({ block, onLongPress }: BlockViewProps<'link'>) {
  const { linkOpener } = useServices();
  const { url, title } = block.payload;
  const host = getLinkHost(url);
  return (
    <ActionRow
      title={title || host}
      detail={title ? host : url}
      icon={ArrowUpRight}
      accessibilityHint="Opens in the browser"
      onPress={() => openInBrowser(linkOpener, url)}
      onLongPress={onLongPress}
    />
  );
}
