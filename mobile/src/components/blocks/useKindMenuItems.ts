import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ListRestart from 'lucide-react-native/icons/list-restart';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import { useCallback } from 'react';

import type { Block } from '../../domain/records';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useAppNavigation } from '../../navigation/routes';
import type { MenuItem } from '../Menu';
import { useBlockActions } from './useBlockActions';

/** Returns a function that lists the menu items that depend on a block's kind. */
export function useKindMenuItems(tripId: string): (block: Block) => MenuItem[] {
  const { callNumber, openInBrowser, openInMapsApp } = useExternalApps();
  const navigation = useAppNavigation();
  const { uncheckItems } = useBlockActions(tripId);

  return useCallback(
    block => {
      const viewerParams = { tripId, blockId: block.id };
      switch (block.kind) {
        case 'checklist':
          return [{ label: 'Uncheck all', icon: ListRestart, onPress: () => uncheckItems(block) }];
        case 'location':
          return [
            {
              label: 'Open map full screen',
              icon: Maximize2,
              onPress: () => navigation.navigate('MapViewer', viewerParams),
            },
            {
              label: 'Open in maps app',
              icon: Navigation,
              onPress: () => openInMapsApp(block.payload),
            },
          ];
        case 'link':
          return [
            {
              label: 'Open in browser',
              icon: ArrowUpRight,
              onPress: () => openInBrowser(block.payload.url),
            },
          ];
        case 'phone':
          return [
            {
              label: 'Call',
              icon: Phone,
              onPress: () => callNumber(block.payload.number),
            },
          ];
        case 'image':
          return [
            {
              label: 'View full screen',
              icon: Maximize2,
              onPress: () => navigation.navigate('ImageViewer', viewerParams),
            },
          ];
        case 'text':
        case 'time':
          return [];
      }
    },
    [callNumber, navigation, openInBrowser, openInMapsApp, tripId, uncheckItems],
  );
}
