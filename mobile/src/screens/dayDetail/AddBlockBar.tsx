import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { memo } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAddBlock } from '../../components/blocks';
import { BLOCK_KIND_ICONS } from '../../components/blocks/blockKindIcons';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { Touchable } from '../../components/Touchable';
import { BLOCK_KIND_LABELS } from '../../domain/blockDescriptions';
import { BLOCK_KINDS } from '../../domain/payloads';
import { createThemedStyles, fonts, radii, shadows, spacing } from '../../theme';

/** Below this width, seven full-size tiles would touch each other. */
const MIN_REGULAR_WIDTH = 360;

interface AddBlockBarProps {
  tripId: string;
  dayId: string;
}

export const AddBlockBar = memo(function AddBlockBar({ tripId, dayId }: AddBlockBarProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isNarrow = useSafeAreaFrame().width < MIN_REGULAR_WIDTH;
  const { openEmptyEditor, pasteBlock } = useAddBlock(tripId, dayId);

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="label" color="textSecondary">
          Add block
        </Text>
        <TextButton label="Paste" icon={ClipboardPaste} onPress={pasteBlock} />
      </View>
      <View style={[styles.kinds, isNarrow && styles.narrowKinds]}>
        {BLOCK_KINDS.map(kind => (
          <Touchable
            key={kind}
            aria-label={`Add ${kind}`}
            onPress={() => openEmptyEditor(kind)}
            style={styles.kind}>
            <IconTile icon={BLOCK_KIND_ICONS[kind]} size={isNarrow ? 36 : 40} />
            {/* As in a tab bar, the labels keep their size so that every kind stays in view. */}
            <Text
              variant="caption"
              color="textSecondary"
              allowFontScaling={false}
              style={[styles.kindLabel, isNarrow && styles.narrowKindLabel]}>
              {BLOCK_KIND_LABELS[kind]}
            </Text>
          </Touchable>
        ))}
      </View>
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
  kinds: { flexDirection: 'row', paddingHorizontal: spacing.sm },
  narrowKinds: { paddingHorizontal: spacing.xs },
  kind: { flex: 1, alignItems: 'center', gap: 2 },
  kindLabel: { fontFamily: fonts.medium, fontSize: 11, letterSpacing: -0.2 },
  narrowKindLabel: { fontSize: 10 },
}));
