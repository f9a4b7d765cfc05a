import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { type ColorName, MIN_TOUCH_SIZE, spacing } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface TextButtonProps {
  label: string;
  icon?: LucideIcon;
  color?: ColorName;
  onPress: () => void;
}

export function TextButton({ label, icon, color = 'accentText', onPress }: TextButtonProps) {
  return (
    <Touchable onPress={() => onPress()} style={styles.button}>
      {icon && <Icon icon={icon} color={color} size={16} />}
      <Text variant="secondaryStrong" color={color}>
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
    gap: spacing.xs,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.sm,
  },
});
