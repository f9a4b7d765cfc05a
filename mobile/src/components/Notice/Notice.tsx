import type { LucideIcon } from 'lucide-react-native';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { MIN_TOUCH_SIZE, radii, spacing, type Tone, tones, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface NoticeProps {
  icon: LucideIcon;
  message: string;
  tone?: Tone;
  /** One action sits beside the message; several sit below it. */
  actions?: { label: string; onPress: () => void }[];
  style?: StyleProp<ViewStyle>;
}

/** An inline message about a lasting condition, with what the user can do about it. */
export function Notice({ icon, message, tone = 'warning', actions = [], style }: NoticeProps) {
  const { colors } = useTheme();
  const { background, foreground } = tones[tone];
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
        {buttons.length === 1 && buttons}
      </View>
      {buttons.length > 1 && <View style={styles.actions}>{buttons}</View>}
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
  action: { justifyContent: 'center', minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  actionLabel: { textDecorationLine: 'underline' },
});
