import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { memo } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAddBlock } from '../../components/blocks';
import { BLOCK_KIND_ICONS } from '../../components/blocks/blockKindIcons';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { Touchable } from '../../components/Touchable';
import { BLOCK_KIND_LABELS } from '../../domain/blockDescriptions';
import { BLOCK_KINDS } from '../../domain/payloads';
import { createThemedStyles, fonts, MIN_TOUCH_SIZE, radii, shadows, spacing } from '../../theme';

interface AddBlockBarProps {
  tripId: string;
  dayId: string;
}

export const AddBlockBar = memo(function AddBlockBar({ tripId, dayId }: AddBlockBarProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { openEmptyEditor, pasteBlock } = useAddBlock(tripId, dayId);

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="label" color="textSecondary">
          Add block
        </Text>
        <TextButton label="Paste" icon={ClipboardPaste} onPress={pasteBlock} />
      </View>
      {/* The kinds fit every phone, and scroll at large text sizes. */}
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.kinds}>
        {BLOCK_KINDS.map(kind => (
          <Touchable
            key={kind}
            aria-label={`Add ${kind}`}
            onPress={() => openEmptyEditor(kind)}
            style={styles.kind}>
            <IconTile icon={BLOCK_KIND_ICONS[kind]} size={40} />
            <Text variant="caption" color="textSecondary" style={styles.kindLabel}>
              {BLOCK_KIND_LABELS[kind]}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  bar: {
    // The list continues behind the rounded corners.
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 1px ${colors.border}, ${shadows.floating}`,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 20,
  },
  kinds: { flexGrow: 1, justifyContent: 'space-evenly' },
  kind: { alignItems: 'center', gap: 2, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: 2 },
  kindLabel: { fontFamily: fonts.medium, fontSize: 11, letterSpacing: -0.2 },
}));
