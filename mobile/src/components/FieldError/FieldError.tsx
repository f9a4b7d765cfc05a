import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** Renders nothing without a `message`. */
export function FieldError({ message }: { message?: string | null }) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View role="alert" style={styles.row}>
      <Icon icon={CircleAlert} color="danger" size={16} />
      <Text variant="secondary" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.sm },
  message: { flexShrink: 1 },
});
