import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactNode, useCallback } from 'react';
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { formatBlockTitle } from '../../domain/blockDescriptions';
import type { BlockKind } from '../../domain/payloads';
import type { Block } from '../../domain/records';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { BlockSyncBadge } from '../sync';
import { BlockView } from './BlockView';
import { CARD_BOTTOM_PADDING } from './cardLayout';
import { useBlockActions } from './useBlockActions';
import { useBlockMenu } from './useBlockMenu';

/** A tap anywhere on these cards, outside their controls, opens the editor. */
const TAP_TO_EDIT_KINDS: BlockKind[] = ['text', 'checklist', 'time'];

interface BlockCardProps {
  block: Block;
  /** The start of the top row. */
  heading: ReactNode;
  badges?: ReactNode;
  /** For a `heading` that does not show a time block's time. */
  hasTimeRange?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A block's card: a top row with its menu button, above content that takes the full width. */
export function BlockCard({ block, heading, badges, hasTimeRange = false, style }: BlockCardProps) {
  const { openEditor } = useBlockActions(block.tripId);
  const showBlockMenu = useBlockMenu(block.tripId);
  const showMenu = useCallback(() => showBlockMenu(block.id), [showBlockMenu, block.id]);
  const editBlock = () => openEditor(block);

  return (
    <Card testID="block-card" style={[styles.card, style]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={TAP_TO_EDIT_KINDS.includes(block.kind) ? editBlock : undefined}
        onLongPress={showMenu}>
        <View style={styles.topRow}>
          <View style={styles.labels}>
            {heading}
            <View style={styles.badges}>
              {badges}
              <BlockSyncBadge block={block} />
            </View>
          </View>
          <IconButton
            icon={Ellipsis}
            label={`Options for ${formatBlockTitle(block)}`}
            tone="plain"
            onPress={showMenu}
          />
        </View>
        <View style={styles.content}>
          <BlockView
            block={block}
            hasTimeRange={hasTimeRange}
            onEdit={editBlock}
            onLongPress={showMenu}
          />
        </View>
      </Pressable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, marginBottom: 10 },
  // The top row's controls lie above the part of `textTargetStyle` that overlaps them.
  topRow: { zIndex: 1, flexDirection: 'row', paddingRight: 2, pointerEvents: 'box-none' },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  badges: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.md,
    paddingVertical: spacing.xs,
  },
  content: { paddingHorizontal: spacing.lg, paddingBottom: CARD_BOTTOM_PADDING },
});
