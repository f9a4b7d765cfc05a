import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, radii, shadows, spacing, type Tone, tones, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface ButtonProps {
  label: string;
  accessibilityLabel?: string;
  icon?: LucideIcon;
  tone?: Tone;
  size?: 'medium' | 'large';
  /** Shows a spinner and ignores taps. */
  isBusy?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibilityLabel = label,
  icon,
  tone = 'primary',
  size = 'medium',
  isBusy = false,
  isDisabled = false,
  onPress,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = tones[tone];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        background === 'surface' && styles.raised,
        { backgroundColor: colors[background] },
        style,
      ]}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && icon && <Icon icon={icon} color={foreground} size={18} />}
      <Text
        variant={size === 'large' ? 'bodyStrong' : 'secondaryStrong'}
        color={foreground}
        align="center"
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    // Round ends for one line, without cutting into a label that wraps.
    borderRadius: radii.sheet,
  },
  medium: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
  large: { minHeight: 52, paddingHorizontal: spacing.xl },
  raised: { boxShadow: shadows.card },
  label: { flexShrink: 1 },
});
