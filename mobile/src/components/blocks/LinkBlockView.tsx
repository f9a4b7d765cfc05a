import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';

import { getLinkHost } from '../../domain/links';
import { useExternalApps } from '../../hooks/useExternalApps';
import { ActionRow } from './ActionRow';
import type { BlockViewProps } from './blockViewProps';

export function LinkBlockView({ block, onLongPress }: BlockViewProps<'link'>) {
  const { openInBrowser } = useExternalApps();
  const { url, title } = block.payload;
  const host = getLinkHost(url);
  return (
    <ActionRow
      title={title || host}
      detail={title ? host : url}
      icon={ArrowUpRight}
      accessibilityHint="Opens in the browser"
      onPress={() => openInBrowser(url)}
      onLongPress={onLongPress}
    />
  );
}
