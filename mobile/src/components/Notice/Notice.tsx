import type { LucideIcon } from 'lucide-react-native';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { MIN_TOUCH_SIZE, radii, spacing, type Tone, tones, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const MAX_SHORT_MESSAGE_LENGTH = 70;

interface NoticeProps {
  icon: LucideIcon;
  message: string;
  tone?: Tone;
  /** They sit below the message. A single one sits beside a short message of regular size. */
  actions?: { label: string; onPress: () => void }[];
  style?: StyleProp<ViewStyle>;
}

/** An inline message about a lasting condition, with what the user can do about it. */
export function Notice({ icon, message, tone = 'warning', actions = [], style }: NoticeProps) {
  const { colors } = useTheme();
  const { background, foreground } = tones[tone];
  const isActionInline =
    !useIsTextLarge() && actions.length === 1 && message.length <= MAX_SHORT_MESSAGE_LENGTH;
  useAnnouncement(message);

  const buttons = actions.map(({ label, onPress }) => (
    <Touchable key={label} onPress={() => onPress()} style={styles.action}>
      <Text variant="secondaryStrong" color={foreground} style={styles.actionLabel}>
        {label}
      </Text>
    </Touchable>
  ));

  return (
    <View role="alert" style={[styles.notice, { backgroundColor: colors[background] }, style]}>
      <View style={styles.row}>
        <Icon icon={icon} color={foreground} size={18} />
        <Text variant="secondary" color={foreground} style={styles.message}>
          {message}
        </Text>
        {isActionInline && buttons}
      </View>
      {!isActionInline && buttons.length > 0 && <View style={styles.actions}>{buttons}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 14, borderRadius: radii.input },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: { flex: 1, paddingVertical: spacing.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginTop: -spacing.md,
    marginLeft: 30,
  },
  // The padding widens a short label's touch target without widening the gap after it.
  action: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: -spacing.md,
    padding: spacing.md,
    maxWidth: '100%',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
