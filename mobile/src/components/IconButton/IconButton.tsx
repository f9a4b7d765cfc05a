import type { LucideIcon } from 'lucide-react-native';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, radii, shadows, type Tone, tones, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  /** `plain` has no background. */
  tone?: Tone | 'plain';
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon, label, tone = 'surface', onPress, style }: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[
        styles.button,
        tone === 'surface' && styles.raised,
        tone !== 'plain' && { backgroundColor: colors[tones[tone].background] },
        style,
      ]}>
      <Icon icon={icon} color={tone === 'plain' ? 'textSecondary' : tones[tone].foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.pill,
  },
  raised: { boxShadow: shadows.card },
});
