import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { BlockBody } from './BlockBody';

interface ActionRowProps {
  title: string;
  detail: string;
  icon: LucideIcon;
  accessibilityHint: string;
  onPress: () => void;
  onLongPress: () => void;
}

/** The content of a card that does one thing when tapped, which `icon` shows. */
export function ActionRow({ title, detail, icon, ...props }: ActionRowProps) {
  return (
    <BlockBody style={styles.row} {...props}>
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="metadata" color="textSecondary" numberOfLines={2}>
          {detail}
        </Text>
      </View>
      <IconTile icon={icon} />
    </BlockBody>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -2,
  },
  text: { flex: 1 },
});
