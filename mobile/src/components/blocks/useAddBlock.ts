import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';

import { BLOCK_KIND_LABELS } from '../../domain/blockDescriptions';
import { BLOCK_KINDS, type BlockKind } from '../../domain/payloads';
import { usePaste } from '../../hooks/usePaste';
import { useAppNavigation } from '../../navigation/routes';
import { useMenu } from '../Menu';
import { showToast } from '../Toast';
import { BLOCK_KIND_ICONS } from './blockKindIcons';

interface AddBlockActions {
  openEmptyEditor: (kind: BlockKind) => void;
  /** Reads the clipboard and opens the editor that fits its content. */
  pasteBlock: () => Promise<void>;
  /** Offers the kinds and Paste in a menu. */
  showAddMenu: () => void;
}

/** The ways to start a new block in a day, or in Trip Info if `dayId` is `null`. */
export function useAddBlock(tripId: string, dayId: string | null): AddBlockActions {
  const navigation = useAppNavigation();
  const showMenu = useMenu();

  function openEmptyEditor(kind: BlockKind): void {
    navigation.navigate('BlockEditor', { tripId, mode: 'add', dayId, kind });
  }

  const pasteBlock = usePaste(content => {
    if (content) {
      navigation.navigate('BlockEditor', { tripId, mode: 'paste', dayId, content });
    } else {
      showToast('Nothing to paste. Copy some text, a link or an image first.');
    }
  });

  function showAddMenu(): void {
    const kindItems = BLOCK_KINDS.map(kind => ({
      label: BLOCK_KIND_LABELS[kind],
      icon: BLOCK_KIND_ICONS[kind],
      onPress: () => openEmptyEditor(kind),
    }));
    showMenu({
      icon: Plus,
      title: 'Add block',
      sections: [kindItems, [{ label: 'Paste', icon: ClipboardPaste, onPress: pasteBlock }]],
    });
  }

  return { openEmptyEditor, pasteBlock, showAddMenu };
}
