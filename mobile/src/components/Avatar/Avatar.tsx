import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';

import { truncateText } from '../../domain/text';
import { getCoverColorName, radii, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface AvatarProps {
  userId: string;
  displayName: string;
  size?: 'medium' | 'large';
}

/** A user's initial, on a colour that is the same on every device. */
export function Avatar({ userId, displayName, size = 'medium' }: AvatarProps) {
  const { colors } = useTheme();
  const initial = truncateText(displayName.trim().toUpperCase(), 1);
  const backgroundColor = colors[getCoverColorName(userId)];
  return (
    <View aria-hidden style={[styles.avatar, styles[size], { backgroundColor }]}>
      {initial ? (
        <Text variant={size === 'large' ? 'section' : 'secondaryStrong'} allowFontScaling={false}>
          {initial}
        </Text>
      ) : (
        <Icon icon={UserRound} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  medium: { width: 36, height: 36 },
  large: { width: 52, height: 52 },
});
