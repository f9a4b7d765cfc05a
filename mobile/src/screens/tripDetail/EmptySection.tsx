import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

interface EmptySectionProps {
  icon: LucideIcon;
  message: string;
  /** The next action. */
  children?: ReactNode;
}

export function EmptySection({ icon, message, children }: EmptySectionProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconTile icon={icon} tone="neutral" />
        <Text variant="secondary" color="textSecondary" style={styles.message}>
          {message}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginBottom: 10, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: { flex: 1 },
});
