import type { LucideIcon } from 'lucide-react-native';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing, type Tone } from '../../theme';
import { IconTile } from '../IconTile';
import { Text } from '../Text';

interface ExplanationProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  style?: StyleProp<ViewStyle>;
}

/** A titled paragraph beside an icon. */
export function Explanation({ icon, tone, title, message, style }: ExplanationProps) {
  return (
    <View style={[styles.row, style]}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
